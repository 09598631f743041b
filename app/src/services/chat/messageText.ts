import type { MessagePreview, UserSummary } from '@derkenar/contract';
import type { TFunction } from 'i18next';
import { joinDetails } from '../../utils/joinDetails';

export function formatUserName(user: UserSummary | null, t: TFunction): string {
  return user?.displayName ?? t('post.deletedAuthor');
}

/** Returns a message as one line, for a list or a quote. It omits a marked message's content. */
export function formatPreview(
  { status, text, attachment, isSpoiler }: MessagePreview,
  t: TFunction,
): string {
  if (status !== 'visible') return t(`chat.placeholder.${status}`);
  if (isSpoiler) return t('spoiler.name');
  if (text === '' && attachment) return t(`chat.attachment.${attachment}`);
  if (attachment === 'poll') return joinDetails(t('chat.attachment.poll'), text);
  return text.replace(/\s+/g, ' ');
}
