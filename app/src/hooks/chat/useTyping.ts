import { clientEvents, TYPING_INTERVAL_MS } from '@derkenar/contract';
import { useEffect, useMemo, useRef, useState } from 'react';
import { useAccount } from '../../context/AccountContext';
import { useRealtimeEvent } from '../network/useRealtimeEvent';

const TYPING_TIMEOUT_MS = TYPING_INTERVAL_MS + 2000;

interface TypingUser {
  channelId: string;
  userId: string;
  displayName: string;
  expiresAt: number;
}

/** Returns the names of the other readers who are typing in a conversation. */
export function useTypingNames(conversationId: string): string[] {
  const [users, setUsers] = useState<TypingUser[]>([]);

  useRealtimeEvent('typing', event => {
    if (event.channelId !== conversationId) return;
    const user = { ...event, expiresAt: Date.now() + TYPING_TIMEOUT_MS };
    setUsers(current => [...current.filter(({ userId }) => userId !== user.userId), user]);
  });
  useRealtimeEvent('message:new', message => {
    if (message.conversationId !== conversationId) return;
    setUsers(current => current.filter(({ userId }) => userId !== message.senderId));
  });
  useEffect(() => {
    const [oldest] = users;
    if (!oldest) return undefined;
    const timer = setTimeout(
      () => setUsers(current => current.filter(user => user !== oldest)),
      oldest.expiresAt - Date.now(),
    );
    return () => clearTimeout(timer);
  }, [users]);

  // A recycled row still holds the state of its previous conversation.
  return useMemo(
    () => users.filter(user => user.channelId === conversationId).map(user => user.displayName),
    [conversationId, users],
  );
}

/** Returns a function to call with the text after each change. It emits at a limited rate. */
export function useTypingEmitter(channelId: string): (text: string) => void {
  const { realtime } = useAccount();
  const emittedAtRef = useRef(0);
  return text => {
    if (text === '') emittedAtRef.current = 0;
    if (text === '' || Date.now() - emittedAtRef.current < TYPING_INTERVAL_MS) return;
    emittedAtRef.current = Date.now();
    void Promise.allSettled([realtime?.emitEvent(clientEvents.typing, { channelId })]);
  };
}
