import type { Photo } from '@derkenar/contract';
import { sql, type RawBuilder } from 'kysely';
import { jsonBuildObject } from 'kysely/helpers/postgres';
import { getMediaUrl } from '../../core/mediaUrl';
import type { Fields } from '../../core/query';
import type { MediaParentType } from '../../policy/mediaVisibility';
import type { IdExpression } from '../../policy/visibility';

const mediaId = sql<string>`media.id`;

export const photoFields: Fields<Photo> = {
  id: sql`${mediaId}::text`,
  url: getMediaUrl(mediaId, 'full'),
  thumbnailUrl: getMediaUrl(mediaId, 'thumbnail'),
  width: sql`media.width`,
  height: sql`media.height`,
  placeholder: sql`media.placeholder`,
  altText: sql`media.alt_text`,
};

/** The photos of an item that the viewer may see, in order. */
export function getAttachedPhotos(
  parentType: MediaParentType,
  parentId: IdExpression,
): RawBuilder<Photo[]> {
  return sql`to_json(array(
    select ${jsonBuildObject(photoFields)} from media
    where media.parent_type = ${parentType} and media.parent_id = ${parentId}
    order by media.position
  ))`;
}
