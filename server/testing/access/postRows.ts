import { commentRoutes, postRoutes } from '@derkenar/contract';
import { randomUUID } from 'node:crypto';
import { createComment, createPost } from '../content';
import { whenBlocked, whenContentHidden, type AccessRow, type Scenario } from './scenario';

async function createReview({ owner, bookId }: Scenario) {
  return { params: await createPost(owner, { bookId, rating: 4 }) };
}

async function markReview(scenario: Scenario) {
  return { marker: (await createReview(scenario)).params.id };
}

async function createOwnComment({ owner }: Scenario) {
  return { params: await createComment(owner, (await createPost(owner)).id) };
}

function withText(prepare: NonNullable<AccessRow['prepare']>): AccessRow['prepare'] {
  return async scenario => ({
    ...(await prepare(scenario)),
    body: { idempotencyKey: randomUUID(), text: 'Yeni metin' },
  });
}

const notFoundWhenHidden = whenContentHidden(404);
const authorOnly: Partial<AccessRow> = {
  otherwise: 403,
  outcomes: { ...notFoundWhenHidden, owner: 'ok' },
};

export const rows: AccessRow[] = [
  {
    route: postRoutes.createPost,
    prepare: withText(async () => ({})),
    outcomes: { suspended: 403 },
  },
  { route: postRoutes.getPost, prepare: createReview, outcomes: notFoundWhenHidden },
  { route: postRoutes.editPost, prepare: withText(createReview), ...authorOnly },
  { route: postRoutes.retractPost, prepare: withText(createReview) },
  { route: commentRoutes.retractComment, prepare: withText(createReview) },
  { route: postRoutes.deletePost, prepare: createReview, ...authorOnly },
  {
    route: postRoutes.getFeed,
    prepare: markReview,
    otherwise: 'filtered',
    outcomes: { owner: 'ok', followerOfPrivateOwner: 'ok' },
  },
  {
    route: postRoutes.getExploreFeed,
    prepare: markReview,
    outcomes: { ...whenContentHidden('filtered'), followerOfPrivateOwner: 'filtered' },
  },
  {
    route: postRoutes.listUserPosts,
    prepare: async scenario => ({
      ...(await markReview(scenario)),
      params: { id: scenario.owner.id },
    }),
    outcomes: { ...whenContentHidden('filtered'), ...whenBlocked(404) },
  },
  {
    route: postRoutes.listBookReviews,
    prepare: async scenario => ({
      ...(await markReview(scenario)),
      params: { id: scenario.bookId },
    }),
    outcomes: whenContentHidden('filtered'),
  },
  {
    route: postRoutes.likePost,
    prepare: createReview,
    outcomes: { ...notFoundWhenHidden, suspended: 403 },
  },
  { route: postRoutes.unlikePost, prepare: createReview, outcomes: notFoundWhenHidden },
  { route: postRoutes.listPostLikes, prepare: createReview, outcomes: notFoundWhenHidden },
  {
    route: commentRoutes.createComment,
    prepare: withText(createReview),
    outcomes: { ...notFoundWhenHidden, suspended: 403 },
  },
  { route: commentRoutes.listComments, prepare: createReview, outcomes: notFoundWhenHidden },
  { route: commentRoutes.editComment, prepare: withText(createOwnComment), ...authorOnly },
  { route: commentRoutes.deleteComment, prepare: createOwnComment, ...authorOnly },
];
