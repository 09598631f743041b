import { formatFieldErrors, getFieldErrors } from '@derkenar/contract';
import { ZodError } from 'zod';
import { getLocale, i18n } from '../../i18n';
import { OutboxError } from '../outbox/errors';
import { ApiError } from './errors';

/** Returns the text to show the reader for any thrown value. */
export function formatErrorMessage(error: unknown): string {
  if (error instanceof ApiError) {
    if (error.isFromServer) return error.detailMessage;
    return i18n.t(error.code === 'timeout' ? 'post.outbox.timeout' : 'post.outbox.networkError');
  }
  if (error instanceof OutboxError) {
    const isStorageError = error.code === 'storage_failed';
    return i18n.t(isStorageError ? 'post.outbox.storageError' : 'post.outbox.alreadyPublished');
  }
  const fieldErrors = error instanceof ZodError ? getFieldErrors(error) : {};
  const [fieldMessage] = Object.values(formatFieldErrors(fieldErrors, getLocale()));
  return fieldMessage ?? i18n.t('post.outbox.unexpectedError');
}
