import { HANDLE_MAX_LENGTH, type ExistingUserSummary } from '@derkenar/contract';
import { useState, type RefObject } from 'react';
import type { TextInput, TextInputProps } from 'react-native';
import { useAccount } from '../../context/AccountContext';
import { useClubMemberSearchQuery, useClubMembersQuery } from '../clubs/useClubQueries';
import { useUserSearchQuery } from '../users/useUserQueries';

// Any letter is allowed, so that a reader can be found by display name too.
const PARTIAL_MENTION = new RegExp(
  `(?:^|[\\s("“])@([\\p{L}\\p{N}_]{0,${HANDLE_MAX_LENGTH}})$`,
  'u',
);
const WORD_REMAINDER = /^[\p{L}\p{N}_]* ?/u;

interface MentionInput {
  inputProps: Pick<TextInputProps, 'value' | 'selection' | 'onChangeText' | 'onSelectionChange'>;
  /** The readers who match the `@name` before the caret. In a club, a bare `@` matches every member. */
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
  const { accountId } = useAccount();
  const textBeforeCaret = text.slice(0, caret.index);
  const match = PARTIAL_MENTION.exec(textBeforeCaret);
  const searchText = match?.[1] ?? '';
  const listsMembers = Boolean(clubId && match) && searchText === '';
  const members = useClubMembersQuery(clubId ?? '', 'active', '', listsMembers);
  const userSearch = useUserSearchQuery(clubId ? '' : searchText);
  const memberSearch = useClubMemberSearchQuery(searchText, clubId);

  function listSuggestions(): ExistingUserSummary[] {
    if (listsMembers) return members.items.filter(({ id }) => id !== accountId);
    if (searchText === '') return [];
    return (clubId ? memberSearch : userSearch).items;
  }

  function insertMention(handle: string): void {
    const prefix = `${textBeforeCaret.slice(0, textBeforeCaret.length - searchText.length)}${handle} `;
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
    suggestions: listSuggestions(),
    insertMention,
  };
}
