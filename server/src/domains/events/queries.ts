import { EVENT_REMINDER_MINUTES, type BookSummary, type ClubEvent } from '@derkenar/contract';
import { sql, type Expression, type RawBuilder } from 'kysely';
import {
  db,
  defineOptionalRowQuery,
  defineQuery,
  defineRowQuery,
  selectFields,
  type Params,
} from '../../core/query';
import { isBookRestricted } from '../../policy/bookVisibility';
import type { ValidatedText } from '../../policy/textValidation';
import { isClubMember } from '../../policy/visibility';
import { selectBookSummary } from '../books/fields';
import { eventStatus, getEventFields } from './fields';

/** Returns no row unless the viewer is an active member of the event's club. */
export const findEvent = defineOptionalRowQuery(
  ({ viewerId, eventId }: Params<{ viewerId: string; eventId: string }>) =>
    db
      .selectFrom('events')
      .select(selectFields(getEventFields(viewerId)))
      .where('events.id', '=', eventId)
      .where(isClubMember(viewerId, sql`events.club_id`)),
);

/** Like `findEvent`, without the fields that count RSVPs. */
export const findEventClub = defineOptionalRowQuery(
  ({ viewerId, eventId }: Params<{ viewerId: string; eventId: string }>) =>
    db
      .selectFrom('events')
      .select('club_id as clubId')
      .where('id', '=', eventId)
      .where(isClubMember(viewerId, sql`events.club_id`)),
);

export type EventState = Pick<
  ClubEvent,
  'id' | 'clubId' | 'status' | 'startsAt' | 'endsAt' | 'mode' | 'place'
>;

/** Checks no viewer, and counts no RSVPs. */
export const findEventState = defineOptionalRowQuery(
  ({ eventId }: Params<{ eventId: string }>) => sql<EventState>`
    select id, club_id as "clubId", ${eventStatus} as status, starts_at as "startsAt", ends_at as "endsAt", mode, place
    from events where id = ${eventId}`,
);

export const findCreatedEvent = defineOptionalRowQuery(
  ({ viewerId, idempotencyKey }: Params<{ viewerId: string; idempotencyKey: string }>) =>
    db
      .selectFrom('events')
      .select(selectFields(getEventFields(viewerId)))
      .where('created_by', '=', viewerId)
      .where('idempotency_key', '=', idempotencyKey),
);

interface EventDefaults {
  mode: ClubEvent['mode'];
  place: string | null;
  minuteCount: number | null;
  currentBook: BookSummary | null;
}

/**
 * The club's current book, and the settings of the last event that was created before its start, which
 * excludes instant meetings. Ending a meeting overwrites `ends_at`, so such an event gives no length.
 * A club's first event takes its mode from the club's profile.
 */
export const selectEventDefaults = defineRowQuery(
  ({ clubId }: Params<{ clubId: string }>) => sql<EventDefaults>`
    select coalesce(mode, case when meets_online then 'online' else 'in_person' end) as mode, place, "minuteCount", (
      select ${selectBookSummary(sql`books.id`)} from books
      where books.id = current_book_id and not ${isBookRestricted('books')}
    ) as "currentBook"
    from clubs left join lateral (
      select mode, place,
        case when not is_meeting_ended then ceil(extract(epoch from ends_at - starts_at) / 60)::integer end as "minuteCount"
      from events
      where club_id = clubs.id and not is_cancelled and events.id < create_time_ordered_id(starts_at - interval '1 second')
      order by ends_at desc limit 1
    ) as previous on true
    where clubs.id = ${clubId}`,
);

function getNextReminderTime(startsAt: Expression<string>): RawBuilder<string | null> {
  return sql`(
    select min(reminder.due_at) from (
      select ${startsAt}::timestamptz - make_interval(mins => unnest(array[${sql.join(EVENT_REMINDER_MINUTES)}])) as due_at
    ) as reminder where reminder.due_at > now()
  )`;
}

export interface EventValues extends Pick<ClubEvent, 'startsAt' | 'endsAt' | 'mode'> {
  title: ValidatedText;
  place: ValidatedText | null;
  description: ValidatedText;
  bookId?: string | null;
}

type EventColumns = Record<
  'title' | 'description' | 'mode' | 'starts_at' | 'ends_at',
  Expression<string>
> &
  Record<'place' | 'book_id' | 'next_reminder_at', Expression<string | null>>;

function getEventColumns(params: Params<EventValues>): EventColumns {
  return {
    title: params.title,
    description: params.description,
    place: params.place,
    mode: params.mode,
    starts_at: params.startsAt,
    ends_at: params.endsAt,
    book_id: params.bookId,
    next_reminder_at: getNextReminderTime(params.startsAt),
  };
}

export const insertEvent = defineRowQuery(
  (params: Params<EventValues & { clubId: string; createdBy: string; idempotencyKey: string }>) =>
    db
      .insertInto('events')
      .values({
        ...getEventColumns(params),
        club_id: params.clubId,
        created_by: params.createdBy,
        idempotency_key: params.idempotencyKey,
      })
      .returning(selectFields(getEventFields(params.createdBy))),
);

export const updateEventRow = defineQuery((params: Params<EventValues & { eventId: string }>) =>
  db.updateTable('events').set(getEventColumns(params)).where('id', '=', params.eventId),
);

export const markEventCancelled = defineQuery(({ eventId }: Params<{ eventId: string }>) =>
  db
    .updateTable('events')
    .set({ is_cancelled: true, next_reminder_at: null })
    .where('id', '=', eventId),
);

/** Changes no row unless the club is archived. */
export const markArchivedClubEventsCancelled = defineQuery(
  ({ clubId }: Params<{ clubId: string }>) =>
    db
      .updateTable('events')
      .set({ is_cancelled: true, next_reminder_at: null })
      .where(
        'club_id',
        '=',
        sql<string>`(select id from clubs where id = ${clubId} and is_archived)`,
      )
      .where(sql<boolean>`ends_at > now() and not is_cancelled`)
      .returning(['id', 'club_id as clubId']),
);

export const markMeetingEnded = defineQuery(({ eventId }: Params<{ eventId: string }>) =>
  db
    .updateTable('events')
    .set({
      is_meeting_ended: true,
      next_reminder_at: null,
      // A meeting opens before starts_at, which must stay before ends_at.
      starts_at: sql`least(starts_at, now() - interval '1 second')`,
      ends_at: sql`least(ends_at, now())`,
    })
    .where('id', '=', eventId),
);

/** Takes one event whose reminder is due, and moves it on to its next reminder. */
export const claimDueReminder = defineOptionalRowQuery(() =>
  db
    .updateTable('events')
    .set({ next_reminder_at: getNextReminderTime(sql`starts_at`) })
    .where(
      'id',
      '=',
      sql<string>`(select id from events where next_reminder_at <= now() limit 1 for no key update skip locked)`,
    )
    .returning(['id', 'club_id as clubId', sql<boolean>`starts_at > now()`.as('isUpcoming')]),
);

export const selectServerTime = defineRowQuery(() => sql<{ now: string }>`select now()`);
