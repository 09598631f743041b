import type { Poll } from '@derkenar/contract';
import { sql, type SelectQueryBuilder } from 'kysely';
import type { DB } from '../../core/databaseTypes.generated';
import { PAGE_QUERY_LIMIT } from '../../core/pagination';
import {
  db,
  defineOptionalRowQuery,
  defineQuery,
  defineRowQuery,
  selectFields,
  type Fields,
  type Params,
} from '../../core/query';
import { isPollPublished, pollMessageKey } from '../../policy/pollVisibility';
import type { ValidatedText } from '../../policy/textValidation';
import { isClubAdmin, isClubMember, type IdExpression } from '../../policy/visibility';
import { selectBookSummary } from '../books/fields';

const isClosed = sql<boolean>`(polls.closes_at <= statement_timestamp()) is true`;

function selectVisiblePolls(viewerId: IdExpression): SelectQueryBuilder<DB, 'polls', Poll> {
  const fields: Fields<Poll> = {
    id: sql`polls.id`,
    clubId: sql`polls.club_id`,
    question: sql`polls.question`,
    options: sql`to_json(array(
      select json_build_object(
        'id', choice.id::text, 'text', choice.text, 'startsAt', choice.starts_at,
        'book', ${selectBookSummary(sql`choice.book_id`)},
        'voteCount', choice.vote_count,
        'eventId', case when choice.event_id is not null
          then (select id::text from events where events.id = choice.event_id and not is_cancelled) end
      )
      from poll_options as choice where choice.poll_id = polls.id order by choice.id
    ))`,
    closesAt: sql`polls.closes_at`,
    isClosed,
    viewerOptionId: sql`(select option_id from poll_votes where user_id = ${viewerId} and poll_id = polls.id)`,
    isClubAdmin: isClubAdmin(viewerId, sql`polls.club_id`),
    createdAt: sql`polls.created_at`,
  };
  return db
    .selectFrom('polls')
    .select(selectFields(fields))
    .where(isClubMember(viewerId, sql`polls.club_id`))
    .where(isPollPublished);
}

export const findPoll = defineOptionalRowQuery(
  ({ viewerId, pollId }: Params<{ viewerId: string; pollId: string }>) =>
    selectVisiblePolls(viewerId).where('polls.id', '=', pollId),
);

/** Like `findPoll`, without the options. */
export const findPollClub = defineOptionalRowQuery(
  ({ viewerId, pollId }: Params<{ viewerId: string; pollId: string }>) =>
    selectVisiblePolls(viewerId)
      .clearSelect()
      .select('club_id as clubId')
      .where('polls.id', '=', pollId),
);

export const findOpenPoll = defineOptionalRowQuery(({ pollId }: Params<{ pollId: string }>) =>
  db
    .selectFrom('polls')
    .select('id')
    .where('id', '=', pollId)
    .where(sql<boolean>`${isPollPublished} and not ${isClosed}`),
);

export const findCreatedPoll = defineOptionalRowQuery(
  ({ viewerId, idempotencyKey }: Params<{ viewerId: string; idempotencyKey: string }>) =>
    selectVisiblePolls(viewerId)
      .where('created_by', '=', viewerId)
      .where('idempotency_key', '=', idempotencyKey),
);

export const selectPollPage = defineQuery(
  ({
    viewerId,
    clubId,
    beforeId,
  }: Params<{ viewerId: string; clubId: string; beforeId: string }>) =>
    selectVisiblePolls(viewerId)
      .select('polls.id as cursorId')
      .where('club_id', '=', clubId)
      .where('polls.id', '<', beforeId)
      .orderBy('polls.id', 'desc')
      .limit(PAGE_QUERY_LIMIT),
);

interface PollValues {
  clubId: string;
  createdBy: string;
  idempotencyKey: string;
  question: ValidatedText;
  closesAt?: string | null;
}

export const insertPoll = defineRowQuery((params: Params<PollValues>) =>
  db
    .insertInto('polls')
    .values({
      club_id: params.clubId,
      created_by: params.createdBy,
      idempotency_key: params.idempotencyKey,
      question: params.question,
      closes_at: params.closesAt,
    })
    .returning(['id', isClosed.as('isClosed'), pollMessageKey.as('messageKey')]),
);

export interface OptionValues {
  text: ValidatedText;
  bookId?: string;
  startsAt?: string | null;
}

/** The arrays have one element for each option, in the order of display. */
export const insertOptions = defineQuery(
  (
    params: Params<{
      pollId: string;
      texts: OptionValues['text'][];
      bookIds: OptionValues['bookId'][];
      startTimes: OptionValues['startsAt'][];
    }>,
  ) => sql`
    insert into poll_options (poll_id, text, book_id, starts_at)
    select ${params.pollId}, nullif(text, ''), book_id, starts_at
    from unnest(${params.texts}::text[], ${params.bookIds}::bigint[], ${params.startTimes}::timestamptz[])
      with ordinality as choice (text, book_id, starts_at, position)
    order by position`,
);

/** Stores a vote and moves its count from `previousOptionId`, which was read under the club's lock. */
export const upsertVote = defineQuery(
  ({
    userId,
    pollId,
    optionId,
    previousOptionId,
  }: Params<{
    userId: string;
    pollId: string;
    optionId: string;
    previousOptionId: string | null;
  }>) => sql`
    with saved as (
      insert into poll_votes (user_id, poll_id, option_id) values (${userId}, ${pollId}, ${optionId})
      on conflict (user_id, poll_id) do update set option_id = excluded.option_id
    )
    update poll_options
    set vote_count = vote_count + (id = ${optionId})::integer - (id is not distinct from ${previousOptionId})::integer
    where id in (${optionId}, ${previousOptionId})`,
);

export const updateOptionEvent = defineQuery(
  ({ optionId, eventId }: Params<{ optionId: string; eventId: string }>) =>
    db.updateTable('poll_options').set({ event_id: eventId }).where('id', '=', optionId),
);

export const markPollClosed = defineQuery(({ pollId }: Params<{ pollId: string }>) =>
  db
    .updateTable('polls')
    .set({ closes_at: sql`least(closes_at, now())` })
    .where('id', '=', pollId),
);

/** For a reader whose membership ends. A closed poll keeps its result. */
export const deleteOpenVotes = defineQuery(
  ({ clubId, userId }: Params<{ clubId: string; userId: string }>) => sql`
    with deleted as (
      delete from poll_votes
      where user_id = ${userId} and poll_id in (select id from polls where club_id = ${clubId} and not ${isClosed})
      returning option_id
    )
    update poll_options set vote_count = vote_count - 1 where id = any(array(select option_id from deleted))`,
);
