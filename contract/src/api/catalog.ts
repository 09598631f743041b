import { z } from 'zod';
import { bookSchema, catalogNameSchema, contributorRoleSchema } from './books';
import {
  createPageSchema,
  idParamsSchema,
  idSchema,
  pageQuerySchema,
  searchQuerySchema,
} from './common';
import { defineRoutes } from './route';

/** The edition counts of contributors and publishers stop here. Show this value as "1,000+". */
export const MAX_COUNTED_EDITIONS = 1000;

const contributorSchema = catalogNameSchema.extend({
  /** Listed editions in each role. */
  editionCounts: z.object({ author: z.number(), translator: z.number() }),
});
export type Contributor = z.infer<typeof contributorSchema>;

const publisherSchema = catalogNameSchema.extend({ editionCount: z.number() });
export type Publisher = z.infer<typeof publisherSchema>;

const nameQuerySchema = z.object({ q: searchQuerySchema });

const mergeInputSchema = z.object({
  /** The ids of `work` are books' `workId`; those of `edition` are books' `id`. */
  kind: z.enum(['work', 'edition', 'contributor', 'publisher']),
  /** The duplicate. Its id keeps working, and gives the target from then on. */
  sourceId: idSchema,
  /** The one that stays. An edition must be listed. */
  targetId: idSchema,
});
export type MergeInput = z.infer<typeof mergeInputSchema>;

export const catalogRoutes = defineRoutes({
  searchContributors: {
    method: 'GET',
    path: '/contributors',
    summary: 'Find up to 20 authors and translators by name',
    query: nameQuerySchema,
    response: z.object({ contributors: z.array(contributorSchema) }),
  },
  getContributor: {
    method: 'GET',
    path: '/contributors/:id',
    summary: 'Get an author or translator',
    params: idParamsSchema,
    response: contributorSchema,
  },
  listContributorBooks: {
    method: 'GET',
    path: '/contributors/:id/books',
    summary: 'List one edition of each work that a contributor wrote or translated',
    params: idParamsSchema,
    query: pageQuerySchema.extend({ role: contributorRoleSchema.default('author') }),
    response: createPageSchema(bookSchema),
  },
  searchPublishers: {
    method: 'GET',
    path: '/publishers',
    summary: 'Find up to 20 publishers by name',
    query: nameQuerySchema,
    response: z.object({ publishers: z.array(publisherSchema) }),
  },
  getPublisher: {
    method: 'GET',
    path: '/publishers/:id',
    summary: 'Get a publisher',
    params: idParamsSchema,
    response: publisherSchema,
  },
  listPublisherBooks: {
    method: 'GET',
    path: '/publishers/:id/books',
    summary: 'List a publisher’s editions, newest first',
    params: idParamsSchema,
    query: pageQuerySchema,
    response: createPageSchema(bookSchema),
  },
  /** A repeat changes nothing. Only a merge of works can be undone, by `splitWork`. */
  mergeDuplicates: {
    method: 'POST',
    path: '/moderation/merges',
    summary: 'Merge a work, edition, contributor or publisher into another',
    body: mergeInputSchema,
  },
  splitWork: {
    method: 'POST',
    path: '/moderation/works/:id/split',
    summary: 'Move some of a work’s editions, not all, to a new work',
    params: idParamsSchema,
    body: z.object({ bookIds: z.array(idSchema).min(1).max(1000) }),
    response: z.object({ workId: z.string() }),
  },
});
