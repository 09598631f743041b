import type { Page, Poll, PollInput } from '@derkenar/contract';
import { randomUUID } from 'node:crypto';
import { awaitInOrder } from '../../core/awaitInOrder';
import type { ServerContext } from '../../core/context';
import type { Executor, Transaction } from '../../core/database';
import { createFieldError, RequestError, requireFound } from '../../core/errors';
import { enqueueFanout } from '../../core/fanouts';
import { runIdempotentWrite } from '../../core/idempotency';
import { readPage } from '../../core/pagination';
import type { Viewer } from '../../core/session';
import {
  assertCanWriteInClub,
  assertClubAdmin,
  assertClubMember,
  type ClubAccess,
} from '../../policy/authorization';
import { listClubMemberIds } from '../../policy/clubRecipients';
import { createTextValidator } from '../../policy/textValidation';
import { requireBook } from '../books/lookup';
import { announceClubChange, beginClubChange, getClubState, lockClub } from '../clubs/access';
import { postToClubChannel } from '../messages/sendMessage';
import { pollFanout } from './notifications';
import {
  findCreatedPoll,
  findPoll,
  findPollClub,
  insertOptions,
  insertPoll,
  markPollClosed,
  selectPollPage,
  upsertVote,
  type OptionValues,
} from './queries';

export async function getPoll(executor: Executor, viewer: Viewer, pollId: string): Promise<Poll> {
  return requireFound(await findPoll(executor, { viewerId: viewer.id, pollId }));
}

export async function listPolls(
  { database }: ServerContext,
  viewer: Viewer,
  clubId: string,
  cursor: string | undefined,
): Promise<Page<Poll>> {
  assertClubMember(await getClubState(database, viewer, clubId));
  return readPage(cursor, beforeId =>
    selectPollPage(database, { viewerId: viewer.id, clubId, beforeId }),
  );
}

export function createPoll(
  context: ServerContext,
  viewer: Viewer,
  clubId: string,
  input: PollInput,
): Promise<Poll> {
  const { database } = context;
  const idempotencyKey = input.idempotencyKey ?? randomUUID();

  async function storePoll(transaction: Transaction): Promise<Poll> {
    const { validate } = createTextValidator(context, transaction);
    async function validateOption(
      { text, bookId, startsAt }: PollInput['options'][number],
      index: number,
    ): Promise<OptionValues> {
      return {
        startsAt,
        text: await validate(text ?? '', 'pollOption', `options.${index}.text`),
        bookId: bookId ? (await requireBook(transaction, bookId)).id : undefined,
      };
    }
    const [, question, options] = await awaitInOrder([
      beginClubChange(context, transaction, viewer, clubId),
      validate(input.question, 'pollQuestion', 'question'),
      awaitInOrder(input.options.map(validateOption)),
    ]);
    const {
      id: pollId,
      isClosed,
      messageKey,
    } = await insertPoll(transaction, {
      ...input,
      clubId,
      createdBy: viewer.id,
      idempotencyKey,
      question,
    });
    if (isClosed) throw createFieldError('closesAt', { code: 'past_time' });
    if (input.options.some(({ startsAt }) => startsAt && Date.parse(startsAt) < Date.now()))
      throw createFieldError('options', { code: 'past_time' });
    transaction.deferResult(
      insertOptions(transaction, {
        pollId,
        texts: options.map(option => option.text),
        bookIds: options.map(option => option.bookId),
        startTimes: options.map(option => option.startsAt),
      }),
    );

    await postToClubChannel(context, transaction, viewer, {
      clubId,
      channelId: input.channelId,
      idempotencyKey: messageKey,
      text: question,
      pollId,
    });
    announceClubChange(context, transaction, clubId);
    enqueueFanout(context, transaction, pollFanout, {
      subjectId: pollId,
      payload: { clubId, pollId, adminId: viewer.id },
    });
    return getPoll(transaction, viewer, pollId);
  }

  return runIdempotentWrite({
    write: () => database.runTransaction(storePoll),
    findExisting: () => findCreatedPoll(database, { viewerId: viewer.id, idempotencyKey }),
  });
}

/** Applies a member's `change` under the club's lock, and tells the members. */
export function changePoll(
  { database, rateLimiter, realtime }: ServerContext,
  viewer: Viewer,
  pollId: string,
  change: (transaction: Transaction, poll: Poll, club: ClubAccess) => Promise<unknown>,
): Promise<Poll> {
  return database.runTransaction(async transaction => {
    const { clubId } = requireFound(
      await findPollClub(transaction, { viewerId: viewer.id, pollId }),
    );
    const pendingClub = lockClub(transaction, viewer, clubId);
    const [club, , , poll] = await awaitInOrder([
      pendingClub,
      pendingClub.then(access => assertCanWriteInClub(viewer, access)),
      rateLimiter.consume(transaction, 'edits', viewer.id),
      getPoll(transaction, viewer, pollId),
    ]);
    await change(transaction, poll, club);
    transaction.runAfterCommit(() =>
      realtime.deliverInOrder(pollId, async () =>
        realtime.emitToUsers(await listClubMemberIds(database, clubId), 'poll:changed', {
          pollId,
          clubId,
        }),
      ),
    );
    return getPoll(transaction, viewer, pollId);
  });
}

export function castVote(
  context: ServerContext,
  viewer: Viewer,
  pollId: string,
  optionId: string,
): Promise<Poll> {
  return changePoll(context, viewer, pollId, (transaction, poll) => {
    if (poll.isClosed) throw new RequestError('poll_closed');
    if (!poll.options.some(option => option.id === optionId))
      throw createFieldError('optionId', { code: 'invalid_value' });
    return upsertVote(transaction, {
      userId: viewer.id,
      pollId,
      optionId,
      previousOptionId: poll.viewerOptionId,
    });
  });
}

export function closePoll(context: ServerContext, viewer: Viewer, pollId: string): Promise<Poll> {
  return changePoll(context, viewer, pollId, (transaction, _poll, club) => {
    assertClubAdmin(club);
    return markPollClosed(transaction, { pollId });
  });
}
