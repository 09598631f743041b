import {
  countCharacters,
  DEFAULT_EVENT_MINUTES,
  TEXT_LIMITS,
  type BookSummary,
  type EventInput,
  type Locale,
  type Poll,
} from '@derkenar/contract';
import { awaitInOrder } from '../../core/awaitInOrder';
import type { ServerContext } from '../../core/context';
import type { Executor } from '../../core/database';
import { createFieldError } from '../../core/errors';
import type { Viewer } from '../../core/session';
import { assertClubAdmin } from '../../policy/authorization';
import { beginClubChange } from '../clubs/access';
import { selectEventDefaults } from '../events/queries';
import { storeEvent } from '../events/service';
import { updateOptionEvent } from './queries';
import { changePoll } from './service';

// The admin has not seen the defaults yet, and gets this long to edit or cancel the event unannounced.
const NOTICE_DELAY_SECONDS = 5 * 60;
const MIN_DELAYED_LEAD_TIME_MS = 60 * 60 * 1000;

const TITLES: Record<Locale, { generic: string; formatForBook: (title: string) => string }> = {
  tr: { generic: 'Kulüp buluşması', formatForBook: title => `${title} buluşması` },
  en: { generic: 'Club meeting', formatForBook: title => `Club meeting: ${title}` },
};

function formatTitle(book: BookSummary | null, locale: Locale): string {
  const title = book && TITLES[locale].formatForBook(book.title);
  return title && countCharacters(title) <= TEXT_LIMITS.eventTitle ? title : TITLES[locale].generic;
}

async function buildEventInput(
  executor: Executor,
  clubId: string,
  option: { startsAt: string; book: BookSummary | null },
  locale: Locale,
): Promise<EventInput> {
  const { mode, place, minuteCount, currentBook } = await selectEventDefaults(executor, { clubId });
  const { startsAt } = option;
  const book = option.book ?? currentBook;
  const durationMs = (minuteCount ?? DEFAULT_EVENT_MINUTES) * 60_000;
  return {
    title: formatTitle(book, locale),
    startsAt,
    endsAt: new Date(Date.parse(startsAt) + durationMs).toISOString(),
    mode: mode ?? 'online',
    place,
    description: '',
    bookId: book?.id,
  };
}

/** Creates the event of the date option `optionId`, unless the option has one that is not cancelled. */
export function createPollEvent(
  context: ServerContext,
  viewer: Viewer,
  { pollId, optionId }: { pollId: string; optionId: string },
  locale: Locale,
): Promise<Poll> {
  return changePoll(context, viewer, pollId, async (transaction, { clubId, options }, club) => {
    assertClubAdmin(club);
    const option = options.find(({ id }) => id === optionId);
    if (!option?.startsAt) throw createFieldError('optionId', { code: 'invalid_value' });
    const { eventId, startsAt, book } = option;
    if (eventId) return;
    const leadTimeMs = Date.parse(startsAt) - Date.now();
    if (leadTimeMs < 0) throw createFieldError('optionId', { code: 'past_time' });
    const [, input] = await awaitInOrder([
      beginClubChange(context, transaction, viewer, clubId),
      buildEventInput(transaction, clubId, { startsAt, book }, locale),
    ]);
    const delaySeconds = leadTimeMs < MIN_DELAYED_LEAD_TIME_MS ? 0 : NOTICE_DELAY_SECONDS;
    const event = await storeEvent(context, transaction, viewer, clubId, input, delaySeconds);
    transaction.deferResult(updateOptionEvent(transaction, { optionId, eventId: event.id }));
  });
}
