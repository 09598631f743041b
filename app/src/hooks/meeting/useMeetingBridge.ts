import {
  meetingPageMessageSchema,
  parseMeetingMessage,
  type MeetingCommand,
  type MeetingState,
} from '@derkenar/contract';
import { useIsFocused } from '@react-navigation/native';
import { useCallback, useEffect, useEffectEvent, useRef, useState, type RefObject } from 'react';
import { useAccount } from '../../context/AccountContext';
import { usePreferences } from '../../context/PreferencesContext';
import { startTokenRenewal } from '../../services/meeting/meetingToken';
import type { EntryChoices, MeetingEnding } from '../../services/meeting/types';
import type { MeetingViewHandle } from '../../services/platform/types';
import { useIsForeground } from '../ui/useIsForeground';

const PAGE_LOAD_TIMEOUT_MS = 30_000;

/** The page's state while the member is in the meeting. */
export type RoomState = MeetingState & { status: Exclude<MeetingState['status'], 'ended'> };

interface MeetingBridgeOptions {
  eventId: string;
  choices: EntryChoices;
  onEnd: (ending: MeetingEnding) => void;
  onLeft: () => void;
}

interface MeetingBridge {
  /** Null until the page has loaded. */
  state: RoomState | null;
  viewRef: RefObject<MeetingViewHandle | null>;
  sendCommand: (command: MeetingCommand) => void;
  receiveMessage: (data: unknown) => void;
}

/** Talks to the meeting page: joins, mirrors its state, renews its token and reports the foreground. */
export function useMeetingBridge({
  eventId,
  choices,
  onEnd,
  onLeft,
}: MeetingBridgeOptions): MeetingBridge {
  const { apiClient } = useAccount();
  const { locale } = usePreferences();
  const viewRef = useRef<MeetingViewHandle>(null);
  const [state, setState] = useState<RoomState | null>(null);
  const [tokenExpiryCount, setTokenExpiryCount] = useState(0);
  const isLoaded = state !== null;
  // The camera and microphone also stop under another screen, where their controls are not visible.
  const isFocused = useIsFocused();
  const isForeground = useIsForeground() && isFocused;
  const endMeeting = useEffectEvent(onEnd);

  const sendCommand = useCallback(
    (command: MeetingCommand) => viewRef.current?.postMessage(JSON.stringify(command)),
    [],
  );

  function receiveMessage(data: unknown): void {
    const message = parseMeetingMessage(meetingPageMessageSchema, data);
    if (message?.type === 'ready') {
      // A page that the system reloaded must not turn on a device that the member has turned off.
      const devices = state && {
        isMicrophoneOn: state.microphone === 'on',
        isCameraOn: state.camera === 'on',
      };
      sendCommand({ type: 'join', locale, ...choices, ...devices });
    } else if (message?.type === 'tokenExpired') {
      setTokenExpiryCount(count => count + 1);
    } else if (message) {
      const { status, endReason } = message.state;
      if (status !== 'ended') setState({ ...message.state, status });
      else if (endReason === 'left') onLeft();
      else onEnd({ reason: endReason ?? 'closed' });
    }
  }

  useEffect(() => {
    if (isLoaded) return undefined;
    const timer = setTimeout(() => endMeeting({ reason: 'page_failed' }), PAGE_LOAD_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, [isLoaded]);

  useEffect(() => {
    if (isLoaded) sendCommand({ type: 'setForeground', isForeground });
  }, [isForeground, isLoaded, sendCommand]);

  useEffect(() => {
    if (tokenExpiryCount === 0) return undefined;
    return startTokenRenewal(apiClient, eventId, {
      onToken: token => sendCommand({ type: 'setToken', token }),
      onRefusal: error => endMeeting({ reason: 'token_failed', error }),
    });
  }, [apiClient, eventId, sendCommand, tokenExpiryCount]);

  return { state, viewRef, sendCommand, receiveMessage };
}
