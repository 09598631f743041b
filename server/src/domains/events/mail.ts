import type { Locale } from '@derkenar/contract';
import type { Job } from '../../core/jobs';
import { TURKEY_TIME_ZONE } from '../../core/timeZone';
import { sendAccountMail } from '../notifications/accountMail';
import { findEvent } from './queries';

export type EventChange = 'event_cancelled' | 'event_moved';

const MAIL_TEXTS = {
  tr: {
    event_cancelled: { subject: 'Etkinlik iptal edildi', summary: 'Bu etkinlik iptal edildi.' },
    event_moved: {
      subject: 'Etkinlikte değişiklik var',
      summary: 'Bu etkinliğin zamanı ya da yeri değişti. Güncel hâli:',
    },
    timeZone: 'Türkiye saatiyle',
    footer: 'Bu e-postayı “Katılıyorum” ya da “Belki” dediğin için aldın.',
  },
  en: {
    event_cancelled: { subject: 'Event cancelled', summary: 'This event has been cancelled.' },
    event_moved: {
      subject: 'Event changed',
      summary: 'The time or place of this event has changed. It is now:',
    },
    timeZone: 'Turkey time',
    footer: 'You receive this email because you answered Going or Maybe.',
  },
};

function formatEventTime(event: { startsAt: string; endsAt: string }, locale: Locale): string {
  const formatter = new Intl.DateTimeFormat(locale, {
    dateStyle: 'full',
    timeStyle: 'short',
    timeZone: TURKEY_TIME_ZONE,
  });
  return `${formatter.formatRange(new Date(event.startsAt), new Date(event.endsAt))} (${MAIL_TEXTS[locale].timeZone})`;
}

export const eventMailJob: Job<{ eventId: string; userId: string; type: EventChange }> = {
  name: 'send_event_mail',
  async run(context, { eventId, userId, type }) {
    const event = await findEvent(context.database, { viewerId: userId, eventId });
    // The reader has left the club since, or a cancellation has its own mail.
    if (!event || (type === 'event_moved' && event.status === 'cancelled')) return;
    await sendAccountMail(context, userId, locale => {
      const { subject, summary } = MAIL_TEXTS[locale][type];
      const details = [event.title, event.club.name, formatEventTime(event, locale), event.place];
      const url = `${context.config.publicUrl}/open/events/${eventId}`;
      return {
        subject: `${subject}: ${event.title}`,
        text: [summary, details.filter(Boolean).join('\n'), url, MAIL_TEXTS[locale].footer].join(
          '\n\n',
        ),
      };
    });
  },
};
