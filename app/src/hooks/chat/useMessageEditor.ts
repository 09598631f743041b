import { messageTextSchema, type BookSummary } from '@derkenar/contract';
import { useState } from 'react';
import { useAccount } from '../../context/AccountContext';
import { createQuote } from '../../services/chat/history';
import type { ChatMessage } from '../../services/chat/messageRows';
import type { LocalPhoto } from '../../services/photos/preparePhoto';
import { WHOLE_BOOK_MARK } from '../../services/spoilerMark';
import { validateText } from '../composer/validateText';
import { useErrorToast } from '../network/useErrorToast';
import { useDraftPause } from '../outbox/useDraftActions';
import { useSpoilerControl, type SpoilerControl } from '../spoiler/useSpoilerControl';
import { useChangeMessageMutation } from './useChatMutations';
import { useDraftMark, useDraftText } from './useDraftText';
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

function getSharedBook([attachment]: Attachment[]): BookSummary | undefined {
  return attachment && 'book' in attachment ? attachment.book : undefined;
}

/** The state of the input bar. An edit has its own text, so the unsent draft returns after it. */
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
  const [edit, setEdit] = useState<{ target: EditorTarget | null; text: string }>();
  const [spoilerMark, setSpoilerMark] = useDraftMark(conversationId);
  const sharedBook = getSharedBook(attachments);
  const spoiler = useSpoilerControl(sharedBook ?? clubBook, spoilerMark, setSpoilerMark);
  const editedMessage = target?.mode === 'edit' ? target.message : null;
  useDraftPause(editedMessage?.pending && editedMessage.id);

  const editText = edit?.target === target ? edit.text : editedMessage?.text;
  const text = editText ?? draftText ?? '';
  const { isValid, errorMessage } = validateText(messageTextSchema, text);
  const isAttachmentOnly = !editedMessage && attachments.length > 0 && text.trim() === '';

  function setText(nextText: string): void {
    if (editedMessage) return setEdit({ target, text: nextText });
    setDraftText(nextText);
    emitTyping(nextText);
  }

  function changeAttachments(nextAttachments: Attachment[]): void {
    // The marked page belongs to the previous book.
    if (spoilerMark && getSharedBook(nextAttachments) !== sharedBook)
      setSpoilerMark(WHOLE_BOOK_MARK);
    setAttachments(nextAttachments);
  }

  async function saveEdit(message: ChatMessage): Promise<void> {
    if (!message.pending) {
      if (text === message.text) return onClearTarget();
      return changeMessage.mutate({ type: 'edit', message, text }, { onSuccess: onClearTarget });
    }
    await outbox
      .editEntry('sendMessage', message.id, payload => ({ ...payload, text }))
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
    canSubmit:
      (isValid || isAttachmentOnly) &&
      !changeMessage.isPending &&
      (!!editedMessage || !spoiler.errorMessage),
    submitMessage: () => (editedMessage ? saveEdit(editedMessage) : sendDraft()),
  };
}
