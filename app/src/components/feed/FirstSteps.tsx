import { useNavigation } from '@react-navigation/native';
import FileUp from 'lucide-react-native/icons/file-up';
import LibraryBig from 'lucide-react-native/icons/library-big';
import PenLine from 'lucide-react-native/icons/pen-line';
import Share2 from 'lucide-react-native/icons/share-2';
import UsersRound from 'lucide-react-native/icons/users-round';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useInviteFriends } from '../../hooks/users/useInviteFriends';
import { ListGroup } from '../ui/ListGroup';
import { ListRow } from '../ui/ListRow';

/** What a reader can do while there is nobody to follow. */
export function FirstSteps(): ReactElement {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const inviteFriends = useInviteFriends();
  const steps = [
    { name: 'findBook', icon: LibraryBig, onPress: () => navigate('Tabs', { screen: 'Library' }) },
    { name: 'writePost', icon: PenLine, onPress: () => navigate('Composer') },
    { name: 'importBooks', icon: FileUp, onPress: () => navigate('ShelfImport') },
    { name: 'createClub', icon: UsersRound, onPress: () => navigate('ClubForm') },
    { name: 'invite', icon: Share2, onPress: inviteFriends },
  ] as const;

  return (
    <ListGroup title={t('feed.nextSteps.title')}>
      {steps.map(({ name, ...rowProps }) => (
        <ListRow
          key={name}
          label={t(`feed.nextSteps.${name}`)}
          description={t(`feed.nextSteps.${name}Description`)}
          {...rowProps}
        />
      ))}
    </ListGroup>
  );
}
