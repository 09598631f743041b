import type { Locale } from '@derkenar/contract';
import type { ServerContext } from '../../core/context';
import type { Job } from '../../core/jobs';
import { postToClubChannel } from '../messages/sendMessage';
import { claimDueSection, findAnnouncer } from './queries';

const ANNOUNCEMENTS: Record<Locale, (pageRange: string) => string> = {
  tr: pageRange => `📖 Okuma takvimi: bugünün bölümü ${pageRange}. sayfalar.`,
  en: pageRange => `📖 Reading schedule: pages ${pageRange} are due today.`,
};

/** Announces one due section. Resolves to false when none is left. */
function announceNextSection(context: ServerContext): Promise<boolean> {
  return context.database.runTransaction(async transaction => {
    const section = await claimDueSection(transaction);
    const announcer = section?.isCurrentBook
      ? await findAnnouncer(transaction, section)
      : undefined;
    if (section && announcer) {
      const text = ANNOUNCEMENTS[announcer.locale](`${section.firstPage}–${section.lastPage}`);
      await postToClubChannel(context, transaction, announcer, {
        ...section,
        text,
        sharedBookId: section.bookId,
      });
    }
    return section !== undefined;
  });
}

export const announceSectionsJob: Job = {
  name: 'announce_due_sections',
  schedule: '0 * * * *',
  async run(context) {
    while (await announceNextSection(context));
  },
};
