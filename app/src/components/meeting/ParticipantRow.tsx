import type { MeetingParticipant } from '@derkenar/contract';
import Flag from 'lucide-react-native/icons/flag';
import Hand from 'lucide-react-native/icons/hand';
import UserX from 'lucide-react-native/icons/user-x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useConfirm } from '../../context/ConfirmDialogContext';
import { useParticipantMutation } from '../../hooks/meeting/useMeetingModeration';
import { useReport } from '../../hooks/moderation/useReport';
import { useImageSource } from '../../hooks/photos/useImageSource';
import { useIsLargeText } from '../../hooks/ui/useIsLargeText';
import { joinDetails } from '../../utils/joinDetails';
import { Avatar } from '../ui/Avatar';
import { Button } from '../ui/Button';
import { Icon } from '../ui/Icon';
import { IconButton } from '../ui/IconButton';
import { Text } from '../ui/Text';
import { getDeviceIcon } from './deviceIcons';

const AVATAR_SIZE = 40;

interface ParticipantProps {
  eventId: string;
  participant: MeetingParticipant;
}

function ModerationButtons({ eventId, participant }: ParticipantProps): ReactElement {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const { mutate, isPending } = useParticipantMutation(eventId, participant.id);
  const { isMutedByAdmin, displayName } = participant;

  async function removeParticipant(): Promise<void> {
    const isConfirmed = await confirm({
      title: t('meeting.participants.removeTitle', { name: displayName }),
      message: t('meeting.participants.removeMessage'),
      confirmLabel: t('meeting.participants.remove'),
      destructive: true,
    });
    if (isConfirmed) mutate('removeParticipant');
  }

  return (
    <View style={styles.actions}>
      <Button
        size="small"
        variant="tonal"
        label={t(`meeting.participants.${isMutedByAdmin ? 'allowMicrophone' : 'mute'}`)}
        disabled={isPending}
        onPress={() => mutate(isMutedByAdmin ? 'allowParticipantMicrophone' : 'muteParticipant')}
      />
      <Button
        size="small"
        variant="tonal"
        icon={UserX}
        label={t('meeting.participants.remove')}
        disabled={isPending}
        onPress={() => void removeParticipant()}
      />
    </View>
  );
}

export function ParticipantRow({
  canModerate,
  ...props
}: ParticipantProps & { canModerate: boolean }): ReactElement {
  const { t } = useTranslation();
  const {
    id,
    displayName,
    avatarUrl,
    role,
    isSelf,
    isListenOnly,
    isMutedByAdmin,
    isHandRaised,
    isMicrophoneOn,
  } = props.participant;
  const { openReport } = useReport();
  const isLargeText = useIsLargeText();
  const avatarSource = useImageSource(avatarUrl);
  const labelKeys = [
    isSelf && 'self',
    role === 'admin' && 'admin',
    isListenOnly && 'listener',
    isMutedByAdmin && 'mutedByAdmin',
    isHandRaised && 'handRaised',
  ] as const;
  const description = joinDetails(
    ...labelKeys.map(key => (key ? t(`meeting.participants.${key}`) : null)),
  );
  return (
    <View role="group" aria-label={displayName}>
      <View style={styles.row}>
        <Avatar name={displayName} size={AVATAR_SIZE} source={avatarSource} />
        <View style={styles.labels}>
          <Text variant="bodyStrong" numberOfLines={1}>
            {displayName}
          </Text>
          {description !== '' && (
            <Text variant="caption" tone={isHandRaised ? 'primary' : 'secondary'}>
              {description}
            </Text>
          )}
        </View>
        {isHandRaised && !isLargeText && <Icon icon={Hand} tone="primary" />}
        <View
          accessible
          role="img"
          aria-label={t(
            `meeting.participants.${isMicrophoneOn ? 'microphoneOn' : 'microphoneOff'}`,
          )}
        >
          <Icon
            icon={getDeviceIcon('microphone', isMicrophoneOn)}
            tone={isMicrophoneOn ? 'secondary' : 'error'}
          />
        </View>
        {!isSelf && (
          <IconButton
            icon={Flag}
            tone="secondary"
            label={t('common.labelWithValue', {
              label: t('report.action'),
              value: displayName,
            })}
            onPress={() =>
              openReport({ targetType: 'user', targetId: id, author: { id, displayName } })
            }
          />
        )}
      </View>
      {canModerate && !isSelf && <ModerationButtons {...props} />}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 8, paddingVertical: 8 },
  labels: { flex: 1, marginLeft: 4 },
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: 8,
    marginTop: -6,
    marginLeft: AVATAR_SIZE + 12,
  },
});
