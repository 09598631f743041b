import { useTranslation } from 'react-i18next';
import type { Quote } from '../../services/chat/history';
import { formatPreview } from '../../services/chat/messageText';
import { useSpoilerMask } from '../spoiler/useSpoilerMask';

/** Returns `message` as one line, without its content while it is masked for the viewer. */
export function useMessageExcerpt(message: Quote): string {
  const { t } = useTranslation();
  const { isMasked } = useSpoilerMask('message', message);
  // A quote that an earlier app version stored has `isSpoiler`, but neither `spoiler` nor a text.
  return formatPreview(message.spoiler ? { ...message, isSpoiler: isMasked } : message, t);
}
