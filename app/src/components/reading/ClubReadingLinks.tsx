import BookCheck from 'lucide-react-native/icons/book-check';
import BookPlus from 'lucide-react-native/icons/book-plus';
import Vote from 'lucide-react-native/icons/vote';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { usePushScreen } from '../../hooks/navigation/usePushScreen';
import { ListGroup } from '../ui/ListGroup';
import { ListRow } from '../ui/ListRow';

/** Leads from Club home to the nominations, polls and past books. */
export function ClubReadingLinks({ clubId }: { clubId: string }): ReactElement {
  const { t } = useTranslation();
  const pushScreen = usePushScreen();
  return (
    <ListGroup title={t('reading.club.together')}>
      <ListRow
        icon={BookPlus}
        label={t('poll.nominations.title')}
        description={t('poll.nominations.hint')}
        onPress={() => pushScreen('Nominations', { clubId })}
      />
      <ListRow
        icon={Vote}
        label={t('poll.title')}
        onPress={() => pushScreen('ClubPolls', { clubId })}
      />
      <ListRow
        icon={BookCheck}
        label={t('reading.pastBooks.title')}
        onPress={() => pushScreen('PastClubBooks', { clubId })}
      />
    </ListGroup>
  );
}
