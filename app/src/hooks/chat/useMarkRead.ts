import { clientEvents, compareIds, type ConversationDetail } from '@derkenar/contract';
import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import { AppState } from 'react-native';
import { useAccount } from '../../context/AccountContext';

/** Reports `messageId` as read, but only while the screen is focused and the app is active. */
export function useMarkRead(
  { id: channelId, lastReadId }: ConversationDetail,
  messageId: string | undefined,
): void {
  const { realtime } = useAccount();
  const isFocused = useIsFocused();
  const unreadId = messageId && compareIds(messageId, lastReadId) > 0 ? messageId : null;

  useEffect(() => {
    if (!realtime || !isFocused || !unreadId) return undefined;
    const emitRead = (): void => {
      if (AppState.currentState !== 'active') return;
      void Promise.allSettled([
        realtime.emitEvent(clientEvents.read, { channelId, messageId: unreadId }),
      ]);
    };
    emitRead();
    const subscription = AppState.addEventListener('change', emitRead);
    const unsubscribe = realtime.subscribe('connect', emitRead);
    return () => {
      subscription.remove();
      unsubscribe();
    };
  }, [channelId, isFocused, realtime, unreadId]);
}
