import { useNavigation } from '@react-navigation/native';
import Menu from 'lucide-react-native/icons/menu';
import UserRoundSearch from 'lucide-react-native/icons/user-round-search';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSideMenu } from '../../context/SideMenuContext';
import { createStyles } from '../../hooks/ui/createStyles';
import { useIsNarrow } from '../../hooks/ui/useIsNarrow';
import { NotificationBell } from '../notification/NotificationBell';
import { IconButton } from '../ui/IconButton';
import { Wordmark } from '../ui/Wordmark';

export function FeedHeader(): ReactElement {
  const { t } = useTranslation();
  const { openSideMenu } = useSideMenu();
  const navigation = useNavigation();
  const styles = useStyles();
  const isNarrow = useIsNarrow();
  return (
    <View style={styles.bar}>
      <View style={isNarrow ? styles.compactSide : styles.side}>
        <IconButton icon={Menu} label={t('navigation.openMenu')} onPress={openSideMenu} />
      </View>
      <Wordmark size={isNarrow ? 24 : undefined} />
      <View style={[styles.side, styles.actions]}>
        <IconButton
          icon={UserRoundSearch}
          label={t('feed.searchReaders')}
          onPress={() => navigation.navigate('ReaderSearch')}
        />
        <NotificationBell />
      </View>
    </View>
  );
}

const useStyles = createStyles(({ sizes }) => ({
  bar: { flexDirection: 'row', alignItems: 'center', height: sizes.header, paddingHorizontal: 10 },
  side: { flex: 1, flexDirection: 'row' },
  compactSide: { marginRight: 4 },
  actions: { justifyContent: 'flex-end' },
}));
