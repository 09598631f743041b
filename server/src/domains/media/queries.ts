import { sql } from 'kysely';
import {
  db,
  defineOptionalRowQuery,
  defineQuery,
  defineRowQuery,
  selectFields,
  type Params,
} from '../../core/query';
import { isMediaInSnapshot, isMediaPublic, isMediaVisible } from '../../policy/mediaVisibility';
import { photoFields } from './fields';

export const createMediaId = defineRowQuery(
  () => sql<{ id: string }>`select create_time_ordered_id() as id`,
);

interface NewMedia {
  id: string;
  uploaderId: string | null;
  width: number;
  height: number;
  placeholder: string;
}

export const insertMedia = defineQuery(
  ({ id, uploaderId, width, height, placeholder }: Params<NewMedia>) =>
    db.insertInto('media').values({ id, uploader_id: uploaderId, width, height, placeholder }),
);

export const selectPhoto = defineRowQuery(({ id }: Params<{ id: string }>) =>
  db.selectFrom('media').select(selectFields(photoFields)).where('id', '=', id),
);

export const findMedia = defineOptionalRowQuery(({ id }: Params<{ id: string }>) =>
  db.selectFrom('media').select('id').where('id', '=', id),
);

export const findVisibleMedia = defineOptionalRowQuery(
  ({ id, viewerId }: Params<{ id: string; viewerId: string }>) =>
    db
      .selectFrom('media')
      .select('id')
      .where('id', '=', id)
      .where(isMediaVisible(viewerId, 'media')),
);

/** This and `attachPhotos` both update only `uploaded` rows, so the row lock lets one of them win. */
export const discardExpiredUploads = defineQuery(() =>
  db
    .updateTable('media')
    .set({ state: 'discarded' })
    .where('state', '=', 'uploaded')
    .where('created_at', '<', sql<string>`now() - interval '1 day'`),
);

export const selectDiscardedMedia = defineQuery(() =>
  db
    .selectFrom('media')
    .select('id')
    .where('state', '=', 'discarded')
    .where(sql<boolean>`not ${isMediaInSnapshot('media')}`)
    .orderBy('created_at'),
);

export const deleteMedia = defineQuery(({ id }: Params<{ id: string }>) =>
  db.deleteFrom('media').where('id', '=', id),
);

export const findPublicMedia = defineOptionalRowQuery(({ id }: Params<{ id: string }>) =>
  db.selectFrom('media').select('id').where('id', '=', id).where(isMediaPublic('media')),
);
