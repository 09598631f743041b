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

const clubPreviews = db
  .selectFrom('clubs')
  .where('is_hidden', '=', false)
  .select(['name as title', sql<string>`concat_ws(', ', district, city)`.as('byline')]);

/** An unlisted club is named only on its invite links. */
export const findClubPreview = defineOptionalRowQuery(({ id }: Params<{ id: string }>) =>
  clubPreviews.where('id', '=', id).where('is_listed', '=', true),
);

export const findInvitePreview = defineOptionalRowQuery(({ id }: Params<{ id: string }>) =>
  clubPreviews.where(
    'id',
    '=',
    db.selectFrom('club_invites').select('club_id').where('token', '=', id),
  ),
);
