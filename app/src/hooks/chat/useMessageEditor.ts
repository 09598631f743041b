import { messageTextSchema, type BookSummary } from '@derkenar/contract';
import { useState } from 'react';
import { useAccount } from '../../context/AccountContext';
import { createQuote } from '../../services/chat/history';
import type { ChatMessage } from '../../services/chat/messageRows';
import type { LocalPhoto } from '../../services/photos/preparePhoto';
import {
  getSpoilerMark,
  toSpoilerEdit,
  WHOLE_BOOK_MARK,
  type SpoilerMark,
} from '../../services/spoilerMark';
import { validateText } from '../../services/validation/validateText';
import { useErrorToast } from '../network/useErrorToast';
import { useDraftPause } from '../outbox/useDraftActions';
import { useSpoilerControl, type SpoilerControl } from '../spoiler/useSpoilerControl';
import { useChangeMessageMutation } from './useChatMutations';
import { useDraftMark, useDraftText } from './useDraftText';
import { useMessageBook } from './useMessageBook';
import { useSendMessage } from './useSendMessage';
import { useTypingEmitter } from './useTyping';

export interface EditorTarget {
  mode: 'reply' | 'edit';
  message: ChatMessage;
}

/** Each is sent as its own message. The first carries the text. */
export type Attachment = { photo: LocalPhoto } | { book: BookSummary };

export interface MessageEditorOptions {
  conversationId: string;
  target: EditorTarget | null;
  onClearTarget: () => void;
  onSent: () => void;
}

interface MessageEditor {
  text: string;
  setText: (text: string) => void;
  attachments: Attachment[];
  setAttachments: (attachments: Attachment[]) => void;
  spoiler: SpoilerControl;
  errorMessage: string | undefined;
  canSubmit: boolean;
  submitMessage: () => Promise<void>;
}

interface Edit {
  target: EditorTarget;
  text: string;
  mark: SpoilerMark | null;
}

function getCurrentEdit(target: EditorTarget | null, lastEdit?: Edit): Edit | undefined {
  if (target?.mode !== 'edit') return undefined;
  if (lastEdit?.target === target) return lastEdit;
  return { target, text: target.message.text, mark: getSpoilerMark(target.message) };
}

function getSharedBook([attachment]: Attachment[]): BookSummary | undefined {
  return attachment && 'book' in attachment ? attachment.book : undefined;
}

/** The state of the input bar. An edit has its own text and mark, so the unsent draft returns after it. */
export function useMessageEditor(
  { conversationId, target, onClearTarget, onSent }: MessageEditorOptions,
  clubBook: BookSummary | null,
): MessageEditor {
  const { outbox } = useAccount();
  const showError = useErrorToast();
  const sendMessage = useSendMessage();
  const changeMessage = useChangeMessageMutation();
  const emitTyping = useTypingEmitter(conversationId);
  const [draftText, setDraftText] = useDraftText(conversationId);
  const [attachments, setAttachments] = useState<Attachment[]>([]);
  const [lastEdit, setLastEdit] = useState<Edit>();
  const [spoilerMark, setSpoilerMark] = useDraftMark(conversationId);
  const sharedBook = getSharedBook(attachments);
  const edit = getCurrentEdit(target, lastEdit);
  const editedMessage = edit?.target.message;
  const draftSpoiler = useSpoilerControl(sharedBook ?? clubBook, spoilerMark, setSpoilerMark);
  const editSpoiler = useSpoilerControl(
    useMessageBook(editedMessage, clubBook),
    edit?.mark ?? null,
    mark => setLastEdit(edit && { ...edit, mark }),
  );
  const spoiler = edit ? editSpoiler : draftSpoiler;
  useDraftPause(editedMessage?.pending && editedMessage.id);

  const text = edit?.text ?? draftText ?? '';
  const { isValid, errorMessage } = validateText(messageTextSchema, text);
  const canOmitText = editedMessage ? editedMessage.text === '' : attachments.length > 0;
  const isAttachmentOnly = canOmitText && text.trim() === '';

  function setText(nextText: string): void {
    if (edit) return setLastEdit({ ...edit, text: nextText });
    setDraftText(nextText);
    emitTyping(nextText);
  }

  function changeAttachments(nextAttachments: Attachment[]): void {
    // The marked page belongs to the previous book.
    if (spoilerMark && getSharedBook(nextAttachments) !== sharedBook)
      setSpoilerMark(WHOLE_BOOK_MARK);
    setAttachments(nextAttachments);
  }

  async function saveEdit({ target: { message }, mark }: Edit): Promise<void> {
    if (!message.pending) {
      const changes = {
        ...(isValid && text !== message.text && { text }),
        ...toSpoilerEdit(getSpoilerMark(message), mark),
      };
      if (Object.keys(changes).length === 0) return onClearTarget();
      return changeMessage.mutate(
        { type: 'edit', message, edit: changes },
        { onSuccess: onClearTarget },
      );
    }
    await outbox
      .editEntry('sendMessage', message.id, payload => ({ ...payload, text, spoilerMark: mark }))
      .then(onClearTarget, showError);
  }

  async function sendDraft(): Promise<void> {
    const [firstAttachment, ...otherAttachments] = attachments;
    const replyTo = target && createQuote(target.message);
    const contents = [
      { ...firstAttachment, text, replyTo, spoilerMark },
      // Each photo is marked too, and names the same book.
      ...otherAttachments.map(attachment =>
        spoilerMark && 'photo' in attachment
          ? { ...attachment, spoilerMark, book: sharedBook }
          : attachment,
      ),
    ];
    setText('');
    setAttachments([]);
    setSpoilerMark(null);
    onClearTarget();
    let queuedCount = 0;
    try {
      for (const content of contents) {
        await sendMessage(conversationId, content);
        queuedCount += 1;
      }
      onSent();
    } catch (error) {
      showError(error);
      if (spoilerMark) setSpoilerMark(spoilerMark);
      if (queuedCount === 0) setDraftText(typed => [text, typed].filter(Boolean).join('\n'));
      setAttachments(added => [...attachments.slice(queuedCount), ...added]);
    }
  }

  return {
    text,
    setText,
    attachments,
    setAttachments: changeAttachments,
    spoiler,
    errorMessage,
    canSubmit: (isValid || isAttachmentOnly) && !changeMessage.isPending && !spoiler.errorMessage,
    submitMessage: () => (edit ? saveEdit(edit) : sendDraft()),
  };
}
