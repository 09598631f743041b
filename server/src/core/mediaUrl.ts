import { sql, type Expression, type RawBuilder } from 'kysely';
import { PUBLIC_URL_SETTING } from './database';

/** The absolute URL of a photo, in SQL. Null when `mediaId` is null. */
export function getMediaUrl<Id extends string | null>(
  mediaId: Expression<Id>,
  size: 'full' | 'thumbnail',
): RawBuilder<Id> {
  const query = size === 'full' ? '' : `?size=${size}`;
  return sql`(current_setting(${PUBLIC_URL_SETTING}) || '/media/' || ${mediaId} || ${query})`;
}

/** The absolute URL of a public cover, which needs no token. Null without `mediaId`, and in commands. */
export function getCoverUrl(mediaId: Expression<string | null>): RawBuilder<string | null> {
  return sql`(current_setting(${PUBLIC_URL_SETTING}, true) || '/covers/' || ${mediaId})`;
}
