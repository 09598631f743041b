import { randomUUID } from 'node:crypto';
import { createSession, revokeSession } from '@derkenar/server/domains/auth/sessions';
import { authenticateToken } from '@derkenar/server/policy/authentication';
import { createComment } from '@derkenar/server/domains/posts/comments/service';
import { likePost } from '@derkenar/server/domains/posts/likes/service';
import { createPost } from '@derkenar/server/domains/posts/service';
import { rateBook, saveShelfItem } from '@derkenar/server/domains/shelves/service';
import { saveProfile } from '@derkenar/server/domains/users/profiles/service';
import { approveFollower, followUser } from '@derkenar/server/domains/users/relationships/follows';
import type { SamplePost, SampleReader } from './sampleData';
import { getRequired, type SeedState } from './seedState';
import { MINUTES_PER_DAY, type TimelineEvent } from './timeline';

const SIGN_UP_MINUTES_AGO = 730 * MINUTES_PER_DAY;
const FOLLOW_MINUTES_AGO = 60 * MINUTES_PER_DAY;

async function signUp(state: SeedState, reader: SampleReader): Promise<void> {
  const { context, transaction } = state;
  const { token } = await createSession(context, transaction, {
    email: reader.email,
    locale: 'tr',
  });
  const session = await authenticateToken(transaction, token);
  const user = await saveProfile(context, session, { ...reader, acceptsRules: true });
  state.viewersByHandle.set(reader.handle, user);
  await revokeSession(context, session, session.id);
}

function listFollowEvents(
  { context, viewersByHandle }: SeedState,
  reader: SampleReader,
): TimelineEvent[] {
  return reader.follows.map((handle, index) => ({
    minutesAgo: FOLLOW_MINUTES_AGO + index * MINUTES_PER_DAY,
    async run() {
      const follower = getRequired(viewersByHandle, reader.handle);
      const followee = getRequired(viewersByHandle, handle);
      const followState = await followUser(context, follower, followee.id);
      if (followState === 'requested') await approveFollower(context, followee, follower.id);
    },
  }));
}

function listShelfEvents(
  { context, viewersByHandle, bookIdsByIsbn }: SeedState,
  reader: SampleReader,
): TimelineEvent[] {
  return reader.shelf.map(({ isbn13, shelf, rating, readDaysAgo }, index) => {
    const minutesAgo = (readDaysAgo ?? index + 1) * MINUTES_PER_DAY;
    const date = new Date(Date.now() - minutesAgo * 60_000).toISOString().slice(0, 10);
    return {
      minutesAgo,
      async run() {
        const viewer = getRequired(viewersByHandle, reader.handle);
        const bookId = getRequired(bookIdsByIsbn, isbn13);
        const dateRead = readDaysAgo ? date : undefined;
        if (rating) await rateBook(context, viewer, bookId, rating);
        await saveShelfItem(context, viewer, bookId, { shelf, dateRead });
      },
    };
  });
}

export function listPostEvents(
  { context, viewersByHandle, bookIdsByIsbn }: SeedState,
  authorHandle: string,
  { text, quotation, isbn13, rating, minutesAgo, likedBy, comments }: SamplePost,
  clubOptions?: { getClubId(): string; onCreated(postId: string): Promise<unknown> },
): TimelineEvent[] {
  let postId: string;
  let threadId: string;
  const actions = [
    async () => {
      const post = await createPost(context, getRequired(viewersByHandle, authorHandle), {
        clubId: clubOptions?.getClubId(),
        idempotencyKey: randomUUID(),
        text,
        quotation,
        bookId: isbn13 && getRequired(bookIdsByIsbn, isbn13),
        rating,
      });
      postId = post.id;
      await clubOptions?.onCreated(postId);
    },
    ...likedBy.map(handle => () => likePost(context, getRequired(viewersByHandle, handle), postId)),
    ...comments.flatMap(thread =>
      [thread, ...thread.replies].map(comment => async () => {
        const author = getRequired(viewersByHandle, comment.handle);
        const { id } = await createComment(context, author, postId, {
          idempotencyKey: randomUUID(),
          text: comment.text,
          parentId: comment === thread ? null : threadId,
        });
        if (comment === thread) threadId = id;
      }),
    ),
  ];
  // Likes and comments are spread over the first half of the post's age.
  const intervalMinutes = minutesAgo / 2 / actions.length;
  return actions.map((run, index) => ({ minutesAgo: minutesAgo - index * intervalMinutes, run }));
}

export function listReaderEvents(state: SeedState, reader: SampleReader): TimelineEvent[] {
  return [
    { minutesAgo: SIGN_UP_MINUTES_AGO, run: () => signUp(state, reader) },
    ...listFollowEvents(state, reader),
    ...listShelfEvents(state, reader),
    ...reader.posts.flatMap(post => listPostEvents(state, reader.handle, post)),
  ];
}
