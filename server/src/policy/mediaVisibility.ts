// A photo is as visible as the item that holds it.
import { sql } from 'kysely';
import { isMessageVisible } from './chatVisibility';
import { isClubMasked } from './clubVisibility';
import { canOpenPost, type Condition, type IdExpression, isUserVisible } from './visibility';

function isActiveModerator(viewerId: IdExpression): Condition {
  return sql`(select role = 'moderator' and status = 'active' from users where id = ${viewerId})`;
}

const PARENT_CONDITIONS = {
  avatar: (viewerId, parentId) => sql`exists (
    select from users as owner where owner.id = ${parentId} and ${isUserVisible(viewerId, 'owner')}
      and (not owner.is_hidden or owner.id = ${viewerId})
  )`,
  post: (viewerId, parentId) => sql`exists (
    select from posts as post join users as author on author.id = post.author_id
    where post.id = ${parentId} 
      and ${canOpenPost(viewerId, 'post', 'author')}
  )`,
  book_cover: () => sql`true`,
  book_suggestion: (viewerId, parentId) => sql`(
    (select user_id = ${viewerId} from book_suggestions where id = ${parentId})
    or ${isActiveModerator(viewerId)}
  )`,
  message: (viewerId, parentId) => isMessageVisible(viewerId, parentId, { includesManaged: true }),
  club_cover: (viewerId, parentId) =>
    sql`(select not ${isClubMasked(viewerId, 'clubs')} from clubs where clubs.id = ${parentId})`,
} satisfies Record<string, (viewerId: IdExpression, parentId: IdExpression) => Condition>;

export type MediaParentType = keyof typeof PARENT_CONDITIONS;

/** A report's snapshot holds the photo, which is then kept, and shown to moderators. */
export function isMediaInSnapshot(mediaAlias: string): Condition {
  return sql`exists (select from report_snapshots where media_ids @> array[${sql.table(mediaAlias)}.id])`;
}

/** Apart from snapshots, an unattached photo is visible to its uploader only, and a discarded one to nobody. */
export function isMediaVisible(viewerId: IdExpression, mediaAlias: string): Condition {
  const media = sql.table(mediaAlias);
  const parentCases = Object.entries(PARENT_CONDITIONS).map(
    ([parentType, isParentVisible]) =>
      sql`when ${parentType} then ${isParentVisible(viewerId, sql`${media}.parent_id`)}`,
  );
  return sql`(case ${media}.parent_type ${sql.join(parentCases, sql` `)}
    else ${media}.state = 'uploaded' and ${media}.uploader_id = ${viewerId}
  end or (
    ${isActiveModerator(viewerId)}
    and ${isMediaInSnapshot(mediaAlias)}
  ))`;
}

/** A book's cover and a listed club's can be fetched without a token. */
export function isMediaPublic(mediaAlias: string): Condition {
  const media = sql.table(mediaAlias);
  return sql`(${media}.parent_type = 'book_cover' or ${media}.parent_type = 'club_cover' and  (select clubs.is_listed and not clubs.is_hidden from clubs where clubs.id = ${media}.parent_id))`;
}
