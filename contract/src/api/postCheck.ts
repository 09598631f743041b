import { z } from 'zod';
import { idSchema } from './common';
import { postTextSchema } from './posts';
import { defineRoutes } from './route';

export const postCheckRoutes = defineRoutes({
  checkPostText: {
    method: 'POST',
    path: '/post-check',
    summary: 'Give the slur check’s refusal for a post’s text, without storing anything',
    body: z.object({ text: postTextSchema, bookId: idSchema.nullish() }),
  },
});
