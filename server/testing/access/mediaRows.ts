import { mediaRoutes } from '@derkenar/contract';
import { createPost } from '../content';
import { buildPhotoForm, createImage, uploadPhoto } from '../photos';
import { whenContentHidden, type AccessRow, type Scenario } from './scenario';

async function createPostPhoto({ owner }: Scenario) {
  const photo = await uploadPhoto(owner);
  await createPost(owner, { mediaIds: [photo.id] });
  return { params: photo };
}

export const rows: AccessRow[] = [
  {
    route: mediaRoutes.uploadPhoto,
    prepare: async () => ({ body: buildPhotoForm(await createImage().jpeg().toBuffer()) }),
    outcomes: { noProfile: 'ok', suspended: 403 },
  },
  { route: mediaRoutes.getPhoto, prepare: createPostPhoto, outcomes: whenContentHidden(404) },
  {
    route: mediaRoutes.getCover,
    prepare: createPostPhoto,
    otherwise: 404,
    outcomes: { signedOut: 404, noProfile: 404 },
  },
];
