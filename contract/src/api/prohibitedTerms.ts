import { z } from 'zod';
import {
  createPageSchema,
  createTextSchema,
  pageQuerySchema,
  searchQuerySchema,
  withError,
} from './common';
import { defineRoutes } from './route';

/** The result for a text. A term of level `allow` is an exception. */
const termLevelSchema = z.enum(['refuse', 'flag', 'allow']);
export type TermLevel = z.infer<typeof termLevelSchema>;

const termTextSchema = createTextSchema('prohibitedTerm', { isSingleLine: true })
  .regex(/^[\p{L}\p{M}\d '’-]*$/u, withError('invalid_characters'))
  .regex(/\p{L}\P{L}*\p{L}/u, withError('invalid_value'));

const prohibitedTermSchema = z.object({
  text: z.string(),
  level: termLevelSchema,
  /** The word alone; with Turkish noun suffixes; with an English plural; with any ending; anywhere in a word. */
  matchMode: z.enum(['word', 'turkish', 'english', 'prefix', 'substring']),
  source: z.enum(['starting_list', 'moderator']),
});
export type ProhibitedTerm = z.infer<typeof prohibitedTermSchema>;

const termInputSchema = z.object({
  text: termTextSchema,
  level: termLevelSchema,
  matchMode: prohibitedTermSchema.shape.matchMode.default('turkish'),
});
export type ProhibitedTermInput = z.output<typeof termInputSchema>;

const termMatchSchema = z.object({
  level: termLevelSchema.exclude(['allow']),
  /** The text of the listed term. */
  term: z.string(),
  /** The matched text as its author wrote it. */
  word: z.string(),
  /** UTF-16 offsets in the normalized text. `end` is exclusive. */
  start: z.int(),
  end: z.int(),
});
export type TermMatch = z.infer<typeof termMatchSchema>;

const sentenceCheckSchema = z.object({
  /** The result after the rule for catalogue titles, which `matches` does not reflect. */
  level: termLevelSchema,
  matches: z.array(termMatchSchema),
});
export type SentenceCheck = z.infer<typeof sentenceCheckSchema>;

export const prohibitedTermRoutes = defineRoutes({
  listTerms: {
    method: 'GET',
    path: '/moderation/terms',
    summary: 'List or search prohibited terms and exceptions, in alphabetical order',
    query: pageQuerySchema.extend({
      q: searchQuerySchema.optional(),
      level: termLevelSchema.optional(),
    }),
    response: createPageSchema(prohibitedTermSchema),
  },
  saveTerm: {
    method: 'PUT',
    path: '/moderation/terms',
    summary: 'Add a term or an exception, or replace the one with the same text',
    body: termInputSchema,
    response: prohibitedTermSchema,
  },
  removeTerm: {
    method: 'DELETE',
    path: '/moderation/terms',
    summary: 'Remove a term or an exception by its listed text',
    query: z.object({ text: termTextSchema }),
  },
  checkSentence: {
    method: 'POST',
    path: '/moderation/terms/check',
    summary: 'Try a sentence against the list',
    body: z.object({ text: createTextSchema('post') }),
    response: sentenceCheckSchema,
  },
});
