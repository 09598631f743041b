import { HANDLE_MAX_LENGTH, type ExistingUserSummary } from '@derkenar/contract';
import { useState, type RefObject } from 'react';
import type { TextInput, TextInputProps } from 'react-native';
import { useClubMemberSearchQuery } from '../clubs/useClubQueries';
import { useUserSearchQuery } from '../users/useUserQueries';

// Any letter is allowed, so that a reader can be found by display name too.
const PARTIAL_MENTION = new RegExp(
  `(?:^|[\\s("“])@([\\p{L}\\p{N}_]{1,${HANDLE_MAX_LENGTH}})$`,
  'u',
);
const WORD_REMAINDER = /^[\p{L}\p{N}_]* ?/u;

interface MentionInput {
  inputProps: Pick<TextInputProps, 'value' | 'selection' | 'onChangeText' | 'onSelectionChange'>;
  /** The readers who match the `@name` before the caret. */
  suggestions: ExistingUserSummary[];
  insertMention: (handle: string) => void;
}

/** Binds a text input, and completes the mention being typed. With `clubId`, it offers only members. */
export function useMentionInput(
  inputRef: RefObject<TextInput | null>,
  text: string,
  onChangeText: (text: string) => void,
  clubId: string | undefined,
): MentionInput {
  // The selection is controlled only just after an insertion: doing so always disturbs keyboards.
  const [caret, setCaret] = useState({ index: 0, isControlled: false });
  const searchText = PARTIAL_MENTION.exec(text.slice(0, caret.index))?.[1] ?? '';
  const userSearch = useUserSearchQuery(clubId ? '' : searchText);
  const memberSearch = useClubMemberSearchQuery(searchText, clubId);
  const { items } = clubId ? memberSearch : userSearch;

  function insertMention(handle: string): void {
    const prefix = `${text.slice(0, caret.index).slice(0, -searchText.length)}${handle} `;
    onChangeText(prefix + text.slice(caret.index).replace(WORD_REMAINDER, ''));
    inputRef.current?.focus();
    setCaret({ index: prefix.length, isControlled: true });
  }

  return {
    inputProps: {
      value: text,
      selection: caret.isControlled ? { start: caret.index, end: caret.index } : undefined,
      onChangeText: nextText => {
        setCaret(({ index }) => ({ index, isControlled: false }));
        onChangeText(nextText);
      },
      onSelectionChange: ({ nativeEvent }) =>
        setCaret({ index: nativeEvent.selection.end, isControlled: false }),
    },
    suggestions: searchText === '' ? [] : items,
    insertMention,
  };
}
