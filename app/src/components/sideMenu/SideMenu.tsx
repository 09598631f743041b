import { useNavigation } from '@react-navigation/native';
import Bell from 'lucide-react-native/icons/bell';
import BookMarked from 'lucide-react-native/icons/book-marked';
import Bookmark from 'lucide-react-native/icons/bookmark';
import FileText from 'lucide-react-native/icons/file-text';
import Moon from 'lucide-react-native/icons/moon';
import Settings from 'lucide-react-native/icons/settings';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import UserRoundSearch from 'lucide-react-native/icons/user-round-search';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { usePreferences } from '../../context/PreferencesContext';
import { useSideMenu } from '../../context/SideMenuContext';
import { useTheme } from '../../context/ThemeContext';
import { useLegalTexts } from '../../hooks/account/useLegalTexts';
import { useSavedDrafts } from '../../hooks/drafts/useSavedDrafts';
import { useUnreadNotificationCount } from '../../hooks/notifications/useUnreadNotificationCount';
import { createStyles } from '../../hooks/ui/createStyles';
import { useFormatters } from '../../hooks/ui/useFormatters';
import { useCurrentUser } from '../../hooks/users/useCurrentUser';
import { SignOutRow } from '../auth/SignOutRow';
import { GoalMenuRow } from '../statistics/GoalMenuRow';
import { Button } from '../ui/Button';
import { CountBadge } from '../ui/CountBadge';
import { Divider } from '../ui/Divider';
import { IconButton } from '../ui/IconButton';
import { ListRow } from '../ui/ListRow';
import { Switch } from '../ui/Switch';
import { Wordmark } from '../ui/Wordmark';
import { SideMenuHeader } from './SideMenuHeader';

export function SideMenu(): ReactElement {
  const { t } = useTranslation();
  const { isDark } = useTheme();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { formatNumber } = useFormatters();
  const { navigate } = useNavigation();
  const { closeSideMenu } = useSideMenu();
  const { setThemePreference } = usePreferences();
  const { read, reading, want } = useCurrentUser().shelfCounts;
  const isModerator = useCurrentUser().role === 'moderator';
  const legalTexts = useLegalTexts();
  const draftCount = useSavedDrafts().length;
  const unreadCount = useUnreadNotificationCount();

  return (
    <View
      role="dialog"
      aria-label={t('navigation.menu.title')}
      onAccessibilityEscape={closeSideMenu}
      style={[styles.menu, { paddingTop: insets.top, paddingBottom: insets.bottom }]}
    >
      <ScrollView contentContainerStyle={styles.content}>
        <SideMenuHeader />
        <IconButton
          icon={X}
          tone="secondary"
          label={t('navigation.menu.close')}
          onPress={closeSideMenu}
          style={styles.closeButton}
        />
        <Divider style={styles.divider} />
        <ListRow
          icon={BookMarked}
          label={t('navigation.menu.myLibrary')}
          value={formatNumber(read + reading + want)}
          trailing={null}
          onPress={() => navigate('MyLibrary')}
        />
        <ListRow
          icon={Bookmark}
          label={t('savedPosts.title')}
          trailing={null}
          onPress={() => navigate('SavedPosts')}
        />
        <ListRow
          icon={FileText}
          label={t('drafts.title')}
          value={draftCount > 0 ? formatNumber(draftCount) : undefined}
          trailing={null}
          onPress={() => navigate('Drafts')}
        />
        <GoalMenuRow />
        <ListRow
          icon={UserRoundSearch}
          label={t('navigation.menu.findReaders')}
          trailing={null}
          onPress={() => navigate('ReaderSearch')}
        />
        <ListRow
          icon={Bell}
          label={t('navigation.menu.notifications')}
          trailing={<CountBadge count={unreadCount} />}
          onPress={() => navigate('Notifications')}
        />
        {isModerator && (
          <ListRow
            icon={ShieldCheck}
            label={t('moderation.title')}
            trailing={null}
            onPress={() => navigate('Moderation')}
          />
        )}
        <ListRow
          icon={Settings}
          label={t('settings.title')}
          trailing={null}
          onPress={() => navigate('Settings')}
        />
        <Divider style={styles.divider} />
        <Switch
          icon={Moon}
          label={t('navigation.menu.darkTheme')}
          checked={isDark}
          onChange={isChecked => setThemePreference(isChecked ? 'dark' : 'light')}
        />
        <View style={styles.spacer} />
        <SignOutRow />
        <Divider style={styles.divider} />
        <View style={styles.footer}>
          <Wordmark size={18} />
          <Button
            label={legalTexts.titles.rules}
            variant="plain"
            size="small"
            onPress={() => navigate('CommunityRules')}
          />
        </View>
      </ScrollView>
    </View>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  menu: { flex: 1 },
  content: { flexGrow: 1, padding: spacing.lg, paddingBottom: spacing.sm },
  closeButton: { position: 'absolute', top: spacing.md, right: 12 },
  divider: { marginVertical: 6 },
  spacer: { flexGrow: 1 },
  footer: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
}));
