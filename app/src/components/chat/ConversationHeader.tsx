import { useNavigation } from '@react-navigation/native';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import EllipsisVertical from 'lucide-react-native/icons/ellipsis-vertical';
import Search from 'lucide-react-native/icons/search';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { FontScaleLimitContext } from '../../context/FontScaleLimitContext';
import { useShowScreen } from '../../hooks/navigation/useShowScreen';
import { createStyles } from '../../hooks/ui/createStyles';
import { formatUserName } from '../../services/chat/messageText';
import { MAX_BAR_FONT_SCALE } from '../../theme/typography';
import { IconButton } from '../ui/IconButton';
import { Pressable } from '../ui/Pressable';
import { Text } from '../ui/Text';
import { UserAvatar } from '../user/UserAvatar';
import { ChannelIcon } from './ChannelIcon';
import { useConversationContext } from './ConversationContext';
import { ConversationOptionsSheet } from './ConversationOptionsSheet';
import { MessageLookupSheet } from './MessageLookupSheet';
import { PinnedMessageBar } from './PinnedMessageBar';
import { UnreadIndicator } from './UnreadIndicator';

/** The rounded top bar, with the newest pinned message and the sheets that its buttons open. */
export function ConversationHeader(): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const showScreen = useShowScreen();
  const { conversation } = useConversationContext();
  const { club, name, otherUser, isAnnouncement, isMuted, writeRestriction } = conversation;
  const [sheet, setSheet] = useState<'options' | 'search' | 'pins' | null>(null);
  const closeSheet = (): void => setSheet(null);
  const subtitle = club
    ? t('chat.channelSubtitle', { club: club.name, count: club.memberCount })
    : otherUser?.handle && `@${otherUser.handle}`;

  function openDetails(): void {
    if (club) showScreen('ClubHome', { clubId: club.id });
    else if (otherUser?.handle) navigation.navigate('Profile', { handle: otherUser.handle });
    else setSheet('options');
  }

  return (
    <View style={[styles.header, { paddingTop: insets.top }]}>
      <FontScaleLimitContext value={MAX_BAR_FONT_SCALE}>
        <View style={styles.bar}>
          <IconButton
            icon={ArrowLeft}
            variant="outlined"
            label={t('common.back')}
            onPress={() => navigation.goBack()}
          />
          <Pressable
            accessibilityHint={t(club ? 'chat.options.viewClub' : 'chat.options.viewProfile')}
            onPress={openDetails}
            style={styles.identity}
          >
            {otherUser && <UserAvatar user={otherUser} size={38} />}
            <View style={styles.labels}>
              <View style={styles.titleLine}>
                {club && (
                  <ChannelIcon
                    isArchived={writeRestriction === 'archived'}
                    isAnnouncement={isAnnouncement}
                  />
                )}
                <Text
                  role="heading"
                  variant={club ? 'heading' : 'subheading'}
                  numberOfLines={1}
                  style={styles.title}
                >
                  {name ?? formatUserName(otherUser, t)}
                </Text>
                <UnreadIndicator unreadCount={0} isMuted={isMuted} />
              </View>
              {subtitle ? (
                <Text variant="small" tone="secondary" numberOfLines={1}>
                  {subtitle}
                </Text>
              ) : null}
            </View>
          </Pressable>
          <IconButton
            icon={Search}
            tone="primary"
            label={t('chat.search.title')}
            onPress={() => setSheet('search')}
          />
          <IconButton
            icon={EllipsisVertical}
            tone="primary"
            label={t('chat.options.title')}
            onPress={() => setSheet('options')}
          />
        </View>
        <PinnedMessageBar onOpenList={() => setSheet('pins')} />
      </FontScaleLimitContext>
      <ConversationOptionsSheet
        title={t('chat.options.title')}
        conversation={conversation}
        visible={sheet === 'options'}
        onClose={closeSheet}
      />
      <MessageLookupSheet kind="search" visible={sheet === 'search'} onClose={closeSheet} />
      <MessageLookupSheet kind="pins" visible={sheet === 'pins'} onClose={closeSheet} />
    </View>
  );
}

const useStyles = createStyles(({ colors, radii, shadows, spacing }) => ({
  header: {
    zIndex: 1,
    borderBottomLeftRadius: radii.xl,
    borderBottomRightRadius: radii.xl,
    backgroundColor: colors.surface,
    boxShadow: `0px 1px 0px ${colors.border}, ${shadows.card}`,
  },
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: 12,
    paddingRight: spacing.sm,
    paddingVertical: 12,
  },
  identity: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    marginLeft: spacing.sm,
  },
  labels: { flex: 1 },
  titleLine: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  title: { flexShrink: 1 },
}));
