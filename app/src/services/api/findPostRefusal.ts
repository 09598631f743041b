import { postCheckRoutes } from '@derkenar/contract';
import type { ApiClient } from './client';
import { ApiError } from './errors';

const TIMEOUT_MS = 2000;

/**
 * Returns the slur check's message for a post that it would refuse. Any other failure, or no answer
 * within `TIMEOUT_MS`, returns undefined: the server checks the queued post again.
 */
export async function findPostRefusal(
  apiClient: ApiClient,
  body: { text: string; bookId?: string },
): Promise<string | undefined> {
  const controller = new AbortController();
  const timer = setTimeout(() => controller.abort(), TIMEOUT_MS);
  try {
    await apiClient.call(postCheckRoutes.checkPostText, { body }, { signal: controller.signal });
    return undefined;
  } catch (error) {
    return error instanceof ApiError && error.code === 'prohibited_term'
      ? error.detailMessage
      : undefined;
  } finally {
    clearTimeout(timer);
  }
}
