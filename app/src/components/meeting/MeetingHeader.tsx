import type { ClubEvent } from '@derkenar/contract';
import Hand from 'lucide-react-native/icons/hand';
import SwitchCamera from 'lucide-react-native/icons/switch-camera';
import Users from 'lucide-react-native/icons/users';
import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useServerClock } from '../../hooks/events/useServerClock';
import type { RoomState } from '../../hooks/meeting/useMeetingBridge';
import { getMinutesUntilStart } from '../../services/events/eventTiming';
import { playHaptic } from '../../services/haptics';
import { joinDetails } from '../../utils/joinDetails';
import { Button } from '../ui/Button';
import { IconButton } from '../ui/IconButton';
import { Text } from '../ui/Text';

interface MeetingHeaderProps {
  event: ClubEvent;
  state: RoomState | null;
  onFlipCamera: () => void;
  onOpenParticipants: () => void;
}

/** The title, the connection's status, and the participant count, which lights up for a raised hand. */
export function MeetingHeader({
  event,
  state,
  onFlipCamera,
  onOpenParticipants,
}: MeetingHeaderProps): ReactElement {
  const { t } = useTranslation();
  const elapsedMinutes = useServerClock(nowMs => Math.max(-getMinutesUntilStart(event, nowMs), 0));
  const { status = 'connecting', participants = [], camera } = state ?? {};
  const hasRaisedHand = participants.some(({ isHandRaised, isSelf }) => isHandRaised && !isSelf);
  const details = ` · ${joinDetails(elapsedMinutes && t('common.time.minutes', { count: elapsedMinutes }), event.club.name)}`;
  useEffect(() => {
    if (hasRaisedHand) playHaptic('impact');
  }, [hasRaisedHand]);

  return (
    <View style={styles.bar}>
      <View style={styles.labels}>
        <Text role="heading" variant="subheading" numberOfLines={1}>
          {event.title}
        </Text>
        <Text variant="small" tone="secondary" numberOfLines={1}>
          <Text variant="smallStrong" tone={status === 'connected' ? 'error' : 'warning'}>
            {t(`meeting.status.${status}`)}
          </Text>
          {details}
        </Text>
      </View>
      {camera === 'on' && (
        <IconButton
          variant="outlined"
          icon={SwitchCamera}
          label={t('meeting.controls.flipCamera')}
          onPress={onFlipCamera}
        />
      )}
      {participants.length > 0 && (
        <Button
          size="small"
          variant={hasRaisedHand ? 'primary' : 'secondary'}
          icon={hasRaisedHand ? Hand : Users}
          label={String(participants.length)}
          aria-label={t('common.labelWithValue', {
            label: t('meeting.participants.title'),
            value: participants.length,
          })}
          accessibilityHint={hasRaisedHand ? t('meeting.participants.hasRaisedHand') : undefined}
          onPress={onOpenParticipants}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    minHeight: 60,
    paddingLeft: 18,
    paddingRight: 16,
  },
  labels: { flex: 1 },
});
