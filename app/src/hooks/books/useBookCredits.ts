import type { BookDetail, ContributorRole } from '@derkenar/contract';
import { usePushScreen } from '../navigation/usePushScreen';

export type CreditRole = ContributorRole | 'publisher';

interface BookCredit {
  role: CreditRole;
  name: string;
  openPage: () => void;
}

/** Returns the authors, translators and publisher of `book` that have a page. */
export function useBookCredits({ contributors, publisher, publisherId }: BookDetail): BookCredit[] {
  const pushScreen = usePushScreen();
  const credits = contributors.map<BookCredit>(({ id, name, role }) => ({
    role,
    name,
    openPage: () => pushScreen('Contributor', { contributorId: id, role }),
  }));
  if (publisher && publisherId)
    credits.push({
      role: 'publisher',
      name: publisher,
      openPage: () => pushScreen('Publisher', { publisherId }),
    });
  return credits;
}
