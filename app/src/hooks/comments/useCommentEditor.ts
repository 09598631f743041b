import { normalizeText, type BookSummary } from '@derkenar/contract';
import { useCallback, useState, type RefObject } from 'react';
import type { TextInput } from 'react-native';
import {
  getSpoilerMark,
  isSameMark,
  toSpoilerEdit,
  type SpoilerMark,
} from '../../services/spoilerMark';
import { useDiscardGuard } from '../forms/useDiscardGuard';
import { useErrorToast } from '../network/useErrorToast';
import { useDraftPause } from '../outbox/useDraftActions';
import { useSpoilerControl, type SpoilerControl } from '../spoiler/useSpoilerControl';
import { useEditCommentMutation, useSubmitComment } from './useCommentMutations';
import type { ThreadComment } from './useCommentsQuery';

export interface CommentEditor {
  text: string;
  setText: (text: string) => void;
  replyTarget: ThreadComment | null;
  spoiler: SpoilerControl;
  isEditing: boolean;
  isSubmitting: boolean;
  startReply: (comment: ThreadComment) => void;
  startEdit: (comment: ThreadComment) => void;
  /** Ends the edit, or else the reply. */
  clearTarget: () => void;
  submitText: () => Promise<void>;
}

interface NewComment {
  text: string;
  replyTo: ThreadComment | null;
}

interface Edit {
  comment: ThreadComment;
  text: string;
  mark: SpoilerMark | null;
}

const EMPTY_COMMENT: NewComment = { text: '', replyTo: null };

/** Threads are one level deep, so an answer to a reply names the reader that it addresses. */
function getReplyPrefix(replyTo: ThreadComment | null): string {
  return replyTo?.parentId && replyTo.author.handle ? `@${replyTo.author.handle} ` : '';
}

function hasTypedText({ text, replyTo }: NewComment): boolean {
  return text.trim() !== '' && text !== getReplyPrefix(replyTo);
}

function hasChanges({ comment, text, mark }: Edit): boolean {
  return text !== comment.text || !isSameMark(mark, getSpoilerMark(comment));
}

function setReplyTarget(comment: NewComment, replyTo: ThreadComment | null): NewComment {
  return { replyTo, text: hasTypedText(comment) ? comment.text : getReplyPrefix(replyTo) };
}

/** The state of the comment input. A new comment and each edit keep their own text and mark. */
export function useCommentEditor(
  postId: string,
  book: BookSummary | null,
  inputRef: RefObject<TextInput | null>,
): CommentEditor {
  const showError = useErrorToast();
  const submitComment = useSubmitComment();
  const { mutateAsync: editComment } = useEditCommentMutation();
  const [newComment, setNewComment] = useState(EMPTY_COMMENT);
  // The first edit is in the input. Starting another suspends it until that one ends.
  const [edits, setEdits] = useState<Edit[]>([]);
  const [isSubmitting, setIsSubmitting] = useState(false);
  const [spoilerMark, setSpoilerMark] = useState<SpoilerMark | null>(null);
  const [edit, ...suspendedEdits] = edits;
  const spoiler = useSpoilerControl(book, edit ? edit.mark : spoilerMark, mark =>
    edit ? setEdits([{ ...edit, mark }, ...suspendedEdits]) : setSpoilerMark(mark),
  );
  const { text } = edit ?? newComment;

  useDraftPause(edit?.comment.draft?.entryId);
  useDiscardGuard(hasTypedText(newComment) || edits.some(hasChanges));

  const startReply = useCallback(
    (comment: ThreadComment) => {
      setEdits(current => current.filter(hasChanges));
      setNewComment(current => setReplyTarget(current, comment));
      inputRef.current?.focus();
    },
    [inputRef],
  );

  const startEdit = useCallback(
    (comment: ThreadComment) => {
      setEdits(current => [
        current.find(item => item.comment.id === comment.id) ?? {
          comment,
          text: comment.text,
          mark: getSpoilerMark(comment),
        },
        ...current.filter(item => item.comment.id !== comment.id && hasChanges(item)),
      ]);
      inputRef.current?.focus();
    },
    [inputRef],
  );

  async function saveEdit(savedEdit: Edit): Promise<void> {
    const { comment, mark } = savedEdit;
    if (comment.draft) {
      await submitComment({ postId, text, spoilerMark: mark }, comment.draft.entryId);
    } else if (hasChanges(savedEdit)) {
      await editComment({
        commentId: comment.id,
        text: normalizeText(text),
        ...toSpoilerEdit(getSpoilerMark(comment), mark),
      });
    }
    setEdits(current => current.filter(item => item !== edit));
  }

  async function queueComment(): Promise<void> {
    await submitComment({ postId, spoilerMark, ...newComment });
    setSpoilerMark(null);
    // Anything typed while the comment was being stored stays in the input.
    setNewComment(current => ({ replyTo: null, text: current.text.replace(text, '') }));
  }

  async function submitText(): Promise<void> {
    setIsSubmitting(true);
    try {
      await (edit ? saveEdit(edit) : queueComment());
    } catch (error) {
      // The edit mutation shows its own failure.
      if (!edit || edit.comment.draft) showError(error);
    }
    setIsSubmitting(false);
  }

  return {
    text,
    setText: nextText =>
      edit
        ? setEdits([{ ...edit, text: nextText }, ...suspendedEdits])
        : setNewComment({ ...newComment, text: nextText }),
    replyTarget: newComment.replyTo,
    spoiler,
    isEditing: !!edit,
    isSubmitting,
    startReply,
    startEdit,
    clearTarget: () =>
      edit ? setEdits(suspendedEdits) : setNewComment(setReplyTarget(newComment, null)),
    submitText,
  };
}
