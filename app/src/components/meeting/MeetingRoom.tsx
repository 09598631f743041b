import type { ClubEvent } from '@derkenar/contract';
import { useIsFocused } from '@react-navigation/native';
import { useCallback, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';
import { FontScaleLimitContext } from '../../context/FontScaleLimitContext';
import { usePlatform } from '../../context/PlatformContext';
import { ReportHandlerContext } from '../../context/ReportHandlerContext';
import { useTheme } from '../../context/ThemeContext';
import { useChannelsQuery } from '../../hooks/chat/useChatQueries';
import type { DevicePermissions } from '../../hooks/meeting/useDevicePermissions';
import { useLeaveMeeting } from '../../hooks/meeting/useLeaveMeeting';
import { useMeetingBridge } from '../../hooks/meeting/useMeetingBridge';
import { createStyles } from '../../hooks/ui/createStyles';
import type { ReportParams } from '../../navigation/types';
import type { EntryChoices, MeetingEnding } from '../../services/meeting/types';
import { MAX_BAR_FONT_SCALE } from '../../theme/typography';
import { Screen } from '../layouts/Screen';
import { ReportSheet } from '../report/ReportSheet';
import { MeetingChatSheet } from './MeetingChatSheet';
import { MeetingControls } from './MeetingControls';
import { MeetingHeader } from './MeetingHeader';
import { MeetingNotice } from './MeetingNotice';
import { ParticipantsSheet } from './ParticipantsSheet';

interface MeetingRoomProps {
  event: ClubEvent;
  url: string;
  choices: EntryChoices;
  permissions: DevicePermissions;
  onEnd: (ending: MeetingEnding) => void;
  onLeft: () => void;
}

/** The meeting page's grid between the app's own header and controls. */
export function MeetingRoom({
  event,
  url,
  choices,
  permissions,
  onEnd,
  onLeft,
}: MeetingRoomProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { MeetingView } = usePlatform();
  const styles = useStyles();
  const isFocused = useIsFocused();
  const [openSheet, setOpenSheet] = useState<'participants' | 'chat' | 'report' | null>(null);
  const [reportParams, setReportParams] = useState<ReportParams>();
  const { state, viewRef, sendCommand, receiveMessage } = useMeetingBridge({
    eventId: event.id,
    choices,
    onEnd,
    onLeft,
  });
  const leaveMeeting = useLeaveMeeting(sendCommand, onLeft);
  const channelsQuery = useChannelsQuery(event.clubId);
  const channels = channelsQuery.items.filter(channel => !channel.isArchived);
  const participants = state?.participants ?? [];
  const openReport = useCallback((params: ReportParams) => {
    setReportParams(params);
    setOpenSheet('report');
  }, []);
  return (
    <Screen>
      <FontScaleLimitContext value={MAX_BAR_FONT_SCALE}>
        <MeetingHeader
          event={event}
          state={state}
          onFlipCamera={() => sendCommand({ type: 'flipCamera' })}
          onOpenParticipants={() => setOpenSheet('participants')}
        />
        {state && <MeetingNotice state={state} settingsAction={permissions.settingsAction} />}
        <View style={styles.stage}>
          <MeetingView
            ref={viewRef}
            url={url}
            label={t('meeting.title')}
            backgroundColor={colors.background}
            onMessage={receiveMessage}
            onFailure={() => onEnd({ reason: 'page_failed' })}
          />
          {participants.length === 0 && (
            <ActivityIndicator
              size="large"
              color={colors.primary}
              aria-label={t('meeting.status.connecting')}
              style={styles.cover}
            />
          )}
        </View>
        <MeetingControls
          state={state}
          unreadCount={channels.reduce(
            (sum, channel) => sum + (channel.isMuted ? 0 : channel.unreadCount),
            0,
          )}
          requestDevice={permissions.requestDevice}
          sendCommand={sendCommand}
          onOpenChat={() => setOpenSheet('chat')}
          onLeave={leaveMeeting}
        />
      </FontScaleLimitContext>
      <ReportHandlerContext value={openReport}>
        <ParticipantsSheet
          eventId={event.id}
          participants={participants}
          visible={isFocused && openSheet === 'participants'}
          onClose={() => setOpenSheet(null)}
        />
        <MeetingChatSheet
          query={channelsQuery}
          channels={channels}
          visible={isFocused && openSheet === 'chat'}
          onClose={() => setOpenSheet(null)}
        />
      </ReportHandlerContext>
      {reportParams && (
        <ReportSheet
          key={`${reportParams.targetType}:${reportParams.targetId}`}
          params={reportParams}
          visible={isFocused && openSheet === 'report'}
          onClose={() => setOpenSheet(null)}
        />
      )}
    </Screen>
  );
}

const useStyles = createStyles(({ colors }) => ({
  stage: { flex: 1 },
  cover: { position: 'absolute', inset: 0, backgroundColor: colors.background },
}));
