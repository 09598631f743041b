import type { Message } from '@derkenar/contract';
import { useMemo, useSyncExternalStore } from 'react';
import { useAccount } from '../../context/AccountContext';
import type { ChatMessage } from '../../services/chat/messageRows';
import { toSpoilerFields } from '../../services/spoilerMark';
import { useIsOffline } from '../network/useIsOffline';
import { useReconnect } from '../network/useReconnect';
import { useDraftActions } from '../outbox/useDraftActions';
import { useDrafts } from '../outbox/useDrafts';
import { useCurrentUser } from '../users/useCurrentUser';

const UNSENT_FIELDS = {
  clubId: null,
  pollId: null,
  status: 'visible',
  photoUrl: null,
  reactions: [],
  isPinned: false,
  isBlocked: false,
  editedAt: null,
  sequence: 0,
} satisfies Partial<Message>;

function getSharedKind({
  sharedPostId,
  sharedBook,
}: Pick<Message, 'sharedPostId' | 'sharedBook'>): Message['attachment'] {
  return sharedPostId ? 'post' : sharedBook && 'book';
}

/** Returns the conversation's queued and refused messages, oldest first. */
export function usePendingMessages(conversationId: string): ChatMessage[] {
  const { outbox } = useAccount();
  const sender = useCurrentUser();
  const drafts = useDrafts('sendMessage');
  return useMemo(
    () =>
      drafts
        .filter(({ payload }) => payload.conversationId === conversationId)
        .map(
          ({
            entryId,
            errorMessage,
            createdAt,
            payload: {
              photos: [photo],
              spoilerMark,
              ...content
            },
          }) => {
            const url = (photo && outbox.files.getUri(photo.path)) ?? '';
            return {
              ...UNSENT_FIELDS,
              ...content,
              ...toSpoilerFields(spoilerMark),
              isSpoiler: !!spoilerMark,
              id: entryId,
              attachment: photo ? 'photo' : getSharedKind(content),
              idempotencyKey: entryId,
              sender,
              senderId: sender.id,
              sentAt: createdAt,
              replyToId: content.replyTo?.id ?? null,
              photo: photo
                ? { ...photo, id: photo.path, url, thumbnailUrl: url, placeholder: '' }
                : null,
              pending: { errorMessage },
            };
          },
        ),
    [conversationId, drafts, outbox, sender],
  );
}

/** True when a pending message was refused, had a failed attempt, or waits for a connection. */
export function useHasSendFailed({ id, pending }: Pick<ChatMessage, 'id' | 'pending'>): boolean {
  const { outboxSender } = useAccount();
  const isOffline = useIsOffline();
  const isInBackoff = useSyncExternalStore(outboxSender.subscribe, () =>
    Boolean(pending && outboxSender.isInBackoff(id)),
  );
  return pending !== undefined && (pending.errorMessage !== null || isOffline || isInBackoff);
}

/** Returns a function that attempts a pending message again now. */
export function useRetryMessage(): (message: ChatMessage) => void {
  const { connectivity, outboxSender, realtime } = useAccount();
  const { retryDraft } = useDraftActions();
  const reconnect = useReconnect();
  return ({ id, pending }) => {
    realtime?.reconnect();
    if (pending?.errorMessage) retryDraft(id);
    if (connectivity.isOffline()) void reconnect();
    else outboxSender.setOnline(true);
  };
}
