import AsyncStorage from '@react-native-async-storage/async-storage';
import { useEffect, useState, type Dispatch, type SetStateAction } from 'react';
import { useAccount } from '../../context/AccountContext';
import { reportError } from '../../services/errorReporting';
import type { SpoilerMark } from '../../services/spoilerMark';

/** The unsent text of a conversation, kept on the device. It is null until it has been read. */
export function useDraftText(
  conversationId: string,
): [string | null, Dispatch<SetStateAction<string | null>>] {
  const key = `chat-draft:${useAccount().accountId}:${conversationId}`;
  const [text, setText] = useState<string | null>(null);

  useEffect(() => {
    AsyncStorage.getItem(key).then(stored => setText(typed => typed ?? stored), reportError);
  }, [key]);
  useEffect(() => {
    if (text === null) return;
    (text === '' ? AsyncStorage.removeItem(key) : AsyncStorage.setItem(key, text)).catch(
      reportError,
    );
  }, [key, text]);

  return [text, setText];
}

/** The mark of a conversation's unsent text, kept with it so that the text never returns unmarked. */
export function useDraftMark(
  conversationId: string,
): [SpoilerMark | null, (mark: SpoilerMark | null) => void] {
  const [value, setValue] = useDraftText(`${conversationId}:spoiler`);
  return [
    value ? { page: Number(value) || null } : null,
    mark => setValue(mark ? String(mark.page ?? 'book') : ''),
  ];
}
