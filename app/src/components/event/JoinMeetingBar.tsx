import { MEETING_OPENING_MINUTES, type ClubEvent } from '@derkenar/contract';
import Video from 'lucide-react-native/icons/video';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useIsSuspended } from '../../hooks/account/useAccountStatus';
import { useRejoinRefresh } from '../../hooks/events/useRejoinRefresh';
import { useIsEventOpen, useIsMeetingOpen } from '../../hooks/events/useServerClock';
import { useShowScreen } from '../../hooks/navigation/useShowScreen';
import { useIsOffline } from '../../hooks/network/useIsOffline';
import { createStyles } from '../../hooks/ui/createStyles';
import { SuspensionNotice } from '../account/StatusNotices';
import { Button } from '../ui/Button';
import { Text } from '../ui/Text';

const VERTICAL_PADDING = 10;

/** The footer of an online event, until its meeting ends. Its button turns active when the room opens. */
export function JoinMeetingBar({ event }: { event: ClubEvent }): ReactElement | null {
  const { t } = useTranslation();
  const styles = useStyles();
  const showScreen = useShowScreen();
  const paddingBottom = useSafeAreaInsets().bottom + VERTICAL_PADDING;
  const isSuspended = useIsSuspended();
  const isMeetingOpen = useIsMeetingOpen(event);
  const closedTextKey = useIsOffline() ? 'events.join.offline' : 'events.join.closed';
  const isEventOpen = useIsEventOpen(event);
  useRejoinRefresh(event);
  if (!(isEventOpen || event.canRejoin) || event.meetingRoomId === null) return null;
  if (isSuspended)
    return (
      <View style={[styles.bar, { paddingBottom }]}>
        <SuspensionNotice />
      </View>
    );
  return (
    <View style={[styles.bar, { paddingBottom }]}>
      <View aria-live="polite" style={styles.status}>
        {isMeetingOpen && <View style={styles.dot} />}
        <Text variant="small" tone="secondary" align="center" style={styles.statusText}>
          {isMeetingOpen
            ? t(event.canRejoin ? 'meeting.overrun' : 'events.join.open')
            : t(closedTextKey, { minutes: MEETING_OPENING_MINUTES })}
        </Text>
      </View>
      <Button
        size="large"
        icon={Video}
        label={t('events.join.label')}
        disabled={!isMeetingOpen}
        onPress={() => showScreen('Meeting', { eventId: event.id })}
      />
    </View>
  );
}

const useStyles = createStyles(({ colors, sizes, spacing }) => ({
  bar: {
    alignSelf: 'center',
    width: '100%',
    maxWidth: sizes.column,
    gap: spacing.sm,
    paddingTop: VERTICAL_PADDING,
    paddingHorizontal: spacing.md,
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.surface,
  },
  status: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: 6 },
  statusText: { flexShrink: 1 },
  dot: { width: 7, height: 7, borderRadius: 4, backgroundColor: colors.success },
}));
