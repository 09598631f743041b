// Which unlisted books other readers cannot see. A string argument is the alias of `books`.
import { sql } from 'kysely';
import type { Condition, IdExpression } from './visibility';

/** A moderator hid the book, possibly after it was attached to posts, clubs or messages. */
export function isBookHidden(bookAlias: string): Condition {
  const book = sql.table(bookAlias);
  return sql`(not ${book}.is_listed and (${book}.is_hidden or ${book}.restriction is not distinct from 'rejection'))`;
}

export function isBookRestricted(bookAlias: string): Condition {
  const book = sql.table(bookAlias);
  return sql`(${isBookHidden(bookAlias)} or case ${book}.restriction
    when 'suspension' then (select status <> 'active' from users where users.id = ${book}.created_by)
    else ${book}.restriction is not null end)`;
}

/** A reader who shelved a book before it was restricted keeps it, as a private entry. */
export function isBookVisible(viewerId: IdExpression, bookAlias: string): Condition {
  const book = sql.table(bookAlias);
  return sql`(not ${isBookRestricted(bookAlias)} or ${book}.created_by = ${viewerId}
    or (select true from shelf_items where user_id = ${viewerId} and book_id = ${book}.id))`;
}
