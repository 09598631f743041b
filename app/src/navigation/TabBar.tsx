import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import House from 'lucide-react-native/icons/house';
import LibraryBig from 'lucide-react-native/icons/library-big';
import Mail from 'lucide-react-native/icons/mail';
import UsersRound from 'lucide-react-native/icons/users-round';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { CountBadge } from '../components/ui/CountBadge';
import { Icon } from '../components/ui/Icon';
import { Pressable } from '../components/ui/Pressable';
import { Text } from '../components/ui/Text';
import { useUnreadMessageCounts } from '../hooks/chat/useChatQueries';
import { useConversationPrefetch } from '../hooks/chat/useConversationPrefetch';
import { useMessageAlerts } from '../hooks/chat/useMessageAlerts';
import { createStyles } from '../hooks/ui/createStyles';
import { COMPOSE_BUTTON_SIZE, ComposeButton } from './ComposeButton';
import type { TabParamList } from './types';

const TAB_ICONS = { Feed: House, Library: LibraryBig, Clubs: UsersRound, Messages: Mail };

export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const unreadCounts = useUnreadMessageCounts();
  const badgeCounts: Partial<Record<keyof TabParamList, number>> = {
    Clubs: unreadCounts?.clubs,
    Messages: unreadCounts?.direct,
  };
  useMessageAlerts(unreadCounts);
  useConversationPrefetch();

  const tabs = state.routes.map((route, index) => {
    const name = route.name as keyof TabParamList;
    const isSelected = index === state.index;
    const tone = isSelected ? 'primary' : 'secondary';
    const label = t(`navigation.tabs.${name}`);
    const count = badgeCounts[name] ?? 0;

    function handlePress(): void {
      // A selected tab's screen listens to this event to scroll to its top and refresh.
      const event = navigation.emit({
        type: 'tabPress',
        target: route.key,
        canPreventDefault: true,
      });
      if (!isSelected && !event.defaultPrevented) navigation.navigate(name);
    }

    return (
      <Pressable
        key={route.key}
        role="tab"
        aria-label={count > 0 ? t('common.labelWithBadge', { label, count }) : label}
        aria-selected={isSelected}
        onPress={handlePress}
        style={[styles.tab, index === state.routes.length / 2 && styles.afterComposeButton]}
      >
        <Icon icon={TAB_ICONS[name]} size={24} tone={tone} />
        <Text
          variant="small"
          tone={tone}
          numberOfLines={1}
          adjustsFontSizeToFit
          maxFontSizeMultiplier={1.3}
          style={[styles.label, isSelected && styles.selectedLabel]}
        >
          {label}
        </Text>
        <View aria-hidden style={styles.badge}>
          <CountBadge count={count} />
        </View>
      </Pressable>
    );
  });

  return (
    <View style={[styles.bar, { paddingBottom: insets.bottom }]}>
      <View role="tablist" style={styles.tabs}>
        {tabs}
      </View>
      <ComposeButton onPress={() => navigation.navigate('Composer')} />
    </View>
  );
}

const useStyles = createStyles(({ colors, fonts, sizes }) => ({
  bar: { backgroundColor: colors.surface, borderTopWidth: 1, borderTopColor: colors.border },
  tabs: {
    flexDirection: 'row',
    alignSelf: 'center',
    width: '100%',
    maxWidth: sizes.column,
    height: sizes.tabBar,
  },
  tab: { flex: 1, alignItems: 'center', justifyContent: 'center', gap: 2 },
  afterComposeButton: { marginLeft: COMPOSE_BUTTON_SIZE + 8 },
  badge: { position: 'absolute', top: 3, right: '50%', marginRight: -26 },
  label: { fontSize: 11 },
  selectedLabel: { fontFamily: fonts.bold },
}));
