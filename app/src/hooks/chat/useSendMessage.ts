import type { BookSummary } from '@derkenar/contract';
import { useAccount } from '../../context/AccountContext';
import type { Quote } from '../../services/chat/history';
import type { LocalPhoto } from '../../services/photos/preparePhoto';
import type { SpoilerMark } from '../../services/spoilerMark';

interface MessageContent {
  text?: string;
  photo?: LocalPhoto;
  postId?: string;
  book?: BookSummary | null;
  replyTo?: Quote | null;
  spoilerMark?: SpoilerMark | null;
}

/** Returns a function that queues a message. It rejects if the device could not store it. */
export function useSendMessage(): (
  conversationId: string,
  content: MessageContent,
) => Promise<void> {
  const { outbox } = useAccount();
  return async (conversationId, { text = '', photo, postId, book, replyTo, spoilerMark }) => {
    const photos = photo
      ? [{ ...photo, path: await outbox.files.importFile(photo.uri), altText: '', mediaId: null }]
      : [];
    await outbox.addEntry('sendMessage', {
      conversationId,
      text,
      photos,
      sharedPostId: postId ?? null,
      sharedBook: book ?? null,
      replyTo: replyTo ?? null,
      spoilerMark,
    });
  };
}
