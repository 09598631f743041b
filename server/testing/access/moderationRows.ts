import { moderationRoutes, postRoutes, userRoutes } from '@derkenar/contract';
import { createPost } from '../content';
import { createModerator, reportItem } from '../moderation';
import { whenContentHidden, type AccessRow, type Scenario } from './scenario';

const APPEAL = { text: 'Yanlış anlaşıldım' };

function prepareCaseRequest(stage: 'open' | 'decided' | 'appealed', body?: object) {
  return async ({ server, owner }: Scenario) => {
    const moderator = await createModerator(server);
    await reportItem(moderator, 'post', await createPost(owner));
    const [params] = await server.runSql('SELECT id FROM moderation_cases WHERE author_id = $1', [
      owner.id,
    ]);
    if (stage !== 'open')
      await moderator.call(moderationRoutes.decideCase, { params, body: { action: 'hide' } });
    if (stage === 'appealed')
      await owner.call(moderationRoutes.appealSanction, { params, body: APPEAL });
    return { params, body };
  };
}

const moderatorsOnly: Partial<AccessRow> = { otherwise: 403, outcomes: { moderator: 'ok' } };

export const rows: AccessRow[] = [
  {
    route: moderationRoutes.createReport,
    prepare: async ({ owner }) => ({
      body: { targetType: 'post', targetId: (await createPost(owner)).id, reason: 'spam' },
    }),
    outcomes: { ...whenContentHidden(404), owner: 422 },
  },
  {
    route: moderationRoutes.createReport,
    prepare: async ({ owner }) => ({
      body: { targetType: 'user', targetId: owner.id, reason: 'spam' },
    }),
    outcomes: { owner: 422 },
  },
  { route: moderationRoutes.listSanctions },
  {
    route: moderationRoutes.appealSanction,
    prepare: prepareCaseRequest('decided', APPEAL),
    otherwise: 404,
    outcomes: { owner: 'ok' },
  },
  { route: moderationRoutes.listCases, ...moderatorsOnly },
  { route: moderationRoutes.listAuditLog, ...moderatorsOnly },
  {
    route: moderationRoutes.decideCase,
    prepare: prepareCaseRequest('open', { action: 'dismiss' }),
    ...moderatorsOnly,
  },
  {
    route: moderationRoutes.undoDecision,
    prepare: prepareCaseRequest('decided'),
    ...moderatorsOnly,
  },
  {
    route: moderationRoutes.decideAppeal,
    prepare: prepareCaseRequest('appealed', { isAccepted: true }),
    ...moderatorsOnly,
  },
  {
    route: postRoutes.setCommentPolicy,
    prepare: async ({ owner }) => ({
      params: await createPost(owner),
      body: { commentPolicy: 'closed' },
    }),
    otherwise: 403,
    outcomes: { ...whenContentHidden(404), owner: 'ok' },
  },
  { route: userRoutes.deleteAccount, outcomes: { noProfile: 'ok' } },
  {
    route: userRoutes.exportData,
    prepare: async ({ owner }) => ({ marker: owner.email }),
    otherwise: 'filtered',
    outcomes: { owner: 'ok' },
  },
];
