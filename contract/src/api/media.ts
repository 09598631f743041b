import { z } from 'zod';
import { idParamsSchema } from './common';
import { defineRoutes } from './route';

/** Both URLs are absolute and are fetched with the bearer token. */
export const photoSchema = z.object({
  id: z.string(),
  url: z.string(),
  /** The smaller copy for lists. */
  thumbnailUrl: z.string(),
  width: z.number(),
  height: z.number(),
  /** A base64 ThumbHash to draw while the photo loads. */
  placeholder: z.string(),
  altText: z.string().nullable(),
});
export type Photo = z.infer<typeof photoSchema>;

export const mediaRoutes = defineRoutes({
  uploadPhoto: {
    method: 'POST',
    path: '/media',
    summary: 'Upload a photo, to be attached once',
    access: 'session',
    isUpload: true,
    response: photoSchema,
  },
  getCover: {
    method: 'GET',
    path: '/covers/:id',
    summary: 'Download a public cover',
    access: 'public',
    params: idParamsSchema,
  },
  getPhoto: {
    method: 'GET',
    path: '/media/:id',
    summary: 'Download a photo',
    params: idParamsSchema,
    query: z.object({ size: z.enum(['full', 'thumbnail']).default('full') }),
  },
});
