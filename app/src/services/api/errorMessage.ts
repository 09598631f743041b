import { i18n } from '../../i18n';
import { ApiError } from './errors';

/** Returns the text to show the reader for any thrown value. */
export function formatErrorMessage(error: unknown): string {
  if (!(error instanceof ApiError)) return i18n.t('post.outbox.unexpectedError');
  if (error.isFromServer) return error.detailMessage;
  return i18n.t(error.code === 'timeout' ? 'post.outbox.timeout' : 'post.outbox.networkError');
}
