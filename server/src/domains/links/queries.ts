import { sql } from 'kysely';
import { db, defineOptionalRowQuery, type Params } from '../../core/query';

/** An unlisted book holds a reader's own text, so it has no public preview. */
export const findBookPreview = defineOptionalRowQuery(({ id }: Params<{ id: string }>) =>
  db
    .selectFrom('books')
    .select(['title', sql<string>`array_to_string(author_names, ', ')`.as('byline')])
    .where('id', '=', id)
    .where('is_listed', '=', true),
);
