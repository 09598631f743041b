// A photo is as visible as the item that holds it.
import { sql } from 'kysely';
import { isMessageVisible } from './chatVisibility';
import {
  isPostManageable,
  isPostVisible,
  isUserVisible,
  type Condition,
  type IdExpression,
} from './visibility';

const PARENT_CONDITIONS = {
  avatar: (viewerId, parentId) => sql`exists (
    select from users as owner where owner.id = ${parentId} and ${isUserVisible(viewerId, 'owner')}
  )`,
  post: (viewerId, parentId) => sql`exists (
    select from posts as post join users as author on author.id = post.author_id
    where post.id = ${parentId} 
      and (${isPostVisible(viewerId, 'post', 'author')} or ${isPostManageable(viewerId, 'post')})
  )`,
  message: (viewerId, parentId) => isMessageVisible(viewerId, parentId, { includesManaged: true }),
  club_cover: () => sql`true`,
} satisfies Record<string, (viewerId: IdExpression, parentId: IdExpression) => Condition>;

export type MediaParentType = keyof typeof PARENT_CONDITIONS;

/** An unattached photo is visible to its uploader only, and a discarded one to nobody. */
export function isMediaVisible(viewerId: IdExpression, mediaAlias: string): Condition {
  const media = sql.table(mediaAlias);
  const parentCases = Object.entries(PARENT_CONDITIONS).map(
    ([parentType, isParentVisible]) =>
      sql`when ${parentType} then ${isParentVisible(viewerId, sql`${media}.parent_id`)}`,
  );
  return sql`(case ${media}.parent_type ${sql.join(parentCases, sql` `)}
    else ${media}.state = 'uploaded' and ${media}.uploader_id = ${viewerId}
  end)`;
}

/** A listed club's cover can be fetched without a token. */
export function isMediaPublic(mediaAlias: string): Condition {
  const media = sql.table(mediaAlias);
  return sql`(${media}.parent_type = 'club_cover' and (select clubs.is_listed from clubs where clubs.id = ${media}.parent_id))`;
}
