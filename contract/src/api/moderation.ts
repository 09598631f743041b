import { z } from 'zod';
import {
  createPageSchema,
  createTextSchema,
  idParamsSchema,
  idSchema,
  instantSchema,
  pageQuerySchema,
} from './common';
import { photoSchema } from './media';
import { defineRoutes } from './route';
import { userSummarySchema } from './users';

/** Only the slur check queues a `book`, which is an unlisted one. */
export const REPORT_TARGET_TYPES = ['post', 'comment', 'message', 'user', 'club', 'book'] as const;
const targetTypeSchema = z.enum(REPORT_TARGET_TYPES);
export type ReportTargetType = z.infer<typeof targetTypeSchema>;
export const reportableTypeSchema = targetTypeSchema.exclude(['book']);

export const REPORT_REASONS = ['harassment', 'hate', 'spam', 'other'] as const;
const reasonSchema = z.enum(REPORT_REASONS);
export type ReportReason = z.infer<typeof reasonSchema>;

const actionSchema = z.enum(['dismiss', 'hide', 'suspend']);
export type ModerationAction = z.infer<typeof actionSchema>;

const noteSchema = createTextSchema('reportNote', { isRequired: false });

export const reportInputSchema = z.object({
  targetType: reportableTypeSchema,
  targetId: idSchema,
  reason: reasonSchema,
  note: noteSchema.nullish(),
});
export type ReportInput = z.output<typeof reportInputSchema>;
export type ReportTarget = Pick<ReportInput, 'targetType' | 'targetId'>;

/** An item as it was when it was reported or flagged. */
const snapshotSchema = z.object({
  text: z.string(),
  photos: z.array(photoSchema),
  createdAt: instantSchema,
});

const decisionSchema = z.object({
  action: actionSchema,
  /** The moderator's reason. The affected reader sees it. */
  reason: z.string().nullable(),
  /** Null for a suspension without an end. */
  suspendedUntil: instantSchema.nullable(),
  decidedAt: instantSchema,
});

const appealSchema = z.object({
  text: z.string(),
  status: z.enum(['pending', 'accepted', 'rejected']),
});

/** The reports and flags of one item that are decided together. */
const moderationCaseSchema = z.object({
  id: z.string(),
  targetType: targetTypeSchema,
  targetId: z.string(),
  status: z.enum(['open', 'dismissed', 'actioned']),
  createdAt: instantSchema,
  reportCount: z.number(),
  /** The word for which the slur check queued the item. */
  flaggedWord: z.string().nullable(),
  isHidden: z.boolean(),
  snapshot: snapshotSchema,
  /** Edited versions that were reported after the first. */
  laterSnapshots: z.array(snapshotSchema),
  /** What a comment answers, or the messages before a message, as of `snapshot`. Oldest first. */
  context: z.array(z.object({ author: userSummarySchema, text: z.string() })),
  /** For a club, its longest-standing admin. */
  author: userSummarySchema,
  earlierSanctions: z.array(decisionSchema),
  /** The first 20. */
  reports: z.array(
    z.object({
      reporter: userSummarySchema,
      reason: reasonSchema,
      note: z.string().nullable(),
      createdAt: instantSchema,
      reporterCreatedAt: instantSchema,
      reporterDismissedCount: z.number(),
    }),
  ),
  reasonCounts: z.array(z.object({ reason: reasonSchema, count: z.number() })),
  decision: decisionSchema.nullable(),
  handledBy: z.string().nullable(),
  appeal: appealSchema.nullable(),
});
export type ModerationCase = z.infer<typeof moderationCaseSchema>;
export type CaseTarget = Pick<ModerationCase, 'targetType' | 'targetId'>;

export const QUEUE_VIEWS = ['reports', 'flags', 'appeals', 'decided'] as const;
const queueQuerySchema = pageQuerySchema.extend({
  /** `flags` holds items that only the slur check queued. `decided` is latest first; others oldest. */
  view: z.enum(QUEUE_VIEWS).default('reports'),
  reason: reasonSchema.optional(),
  targetType: targetTypeSchema.optional(),
});
export type QueueQuery = z.output<typeof queueQuerySchema>;

export const decisionInputSchema = z.object({
  action: actionSchema,
  reason: noteSchema.nullish(),
  /** Omitted: the suspension has no end. */
  suspensionDays: z.int().min(1).max(3650).nullish(),
});
export type DecisionInput = z.output<typeof decisionInputSchema>;

/** A case as the affected reader sees it. It names no reporter or moderator. */
const sanctionSchema = z.object({
  id: z.string(),
  targetType: targetTypeSchema,
  targetId: z.string(),
  text: z.string(),
  reasons: z.array(reasonSchema),
  isHidden: z.boolean(),
  /** Null while the item is hidden by reports and waits for a moderator. */
  decision: decisionSchema.nullable(),
  appeal: appealSchema.nullable(),
  canAppeal: z.boolean(),
});
export type Sanction = z.infer<typeof sanctionSchema>;

export const appealInputSchema = z.object({ text: createTextSchema('reportNote') });

const auditEntrySchema = z.object({
  id: z.string(),
  moderator: userSummarySchema,
  action: z.enum([
    ...actionSchema.options,
    'undo',
    'accept_appeal',
    'reject_appeal',
    'save_term',
    'remove_term',
    'approve_suggestion',
    'reject_suggestion',
    'save_book',
    'merge_work',
    'merge_edition',
    'merge_contributor',
    'merge_publisher',
    'split_work',
  ]),
  caseId: z.string().nullable(),
  /** The target type of a case, or else the term, titles or names that were changed. */
  subject: z.string(),
  /** The author of the case's item or of the suggestion. */
  affectedUser: userSummarySchema.nullable(),
  reason: z.string().nullable(),
  /** For `suspend`, null means no end. */
  suspensionDays: z.number().nullable(),
  createdAt: instantSchema,
});
export type AuditEntry = z.infer<typeof auditEntrySchema>;

export const moderationRoutes = defineRoutes({
  createReport: {
    method: 'POST',
    path: '/reports',
    summary: 'Report a post, comment, message, reader or club',
    body: reportInputSchema,
  },
  listSanctions: {
    method: 'GET',
    path: '/me/sanctions',
    summary: 'List the own hidden items and suspensions',
    query: pageQuerySchema,
    response: createPageSchema(sanctionSchema),
  },
  appealSanction: {
    method: 'POST',
    path: '/me/sanctions/:id/appeal',
    summary: 'Appeal a decision, once',
    params: idParamsSchema,
    body: appealInputSchema,
  },
  listCases: {
    method: 'GET',
    path: '/moderation/reports',
    summary: 'List the moderation queue, one case for each item',
    query: queueQuerySchema,
    response: createPageSchema(moderationCaseSchema).extend({
      counts: z.object({ reports: z.number(), flags: z.number(), appeals: z.number() }),
    }),
  },
  decideCase: {
    method: 'POST',
    path: '/moderation/reports/:id/decision',
    summary: 'Decide every open report on an item',
    params: idParamsSchema,
    body: decisionInputSchema,
  },
  undoDecision: {
    method: 'DELETE',
    path: '/moderation/reports/:id/decision',
    summary: 'Undo a decision and return its case to the queue',
    params: idParamsSchema,
  },
  decideAppeal: {
    method: 'POST',
    path: '/moderation/reports/:id/appeal-decision',
    summary: 'Accept an appeal, which dismisses the case, or reject it',
    params: idParamsSchema,
    body: z.object({ isAccepted: z.boolean() }),
  },
  listAuditLog: {
    method: 'GET',
    path: '/moderation/audit-log',
    summary: 'List moderators’ actions, newest first',
    query: pageQuerySchema,
    response: createPageSchema(auditEntrySchema),
  },
});
