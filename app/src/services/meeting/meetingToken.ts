import { meetingRoutes, type MeetingToken } from '@derkenar/contract';
import { computeBackoffMs } from '../api/backoff';
import type { ApiClient } from '../api/client';
import { ApiError } from '../api/errors';

const BASE_RETRY_DELAY_MS = 1000;
const MAX_RETRY_DELAY_MS = 10_000;

interface RenewalListener {
  onToken: (token: string) => void;
  onRefusal: (error: ApiError) => void;
}

export function fetchMeetingToken(apiClient: ApiClient, eventId: string): Promise<MeetingToken> {
  return apiClient.call(meetingRoutes.createMeetingToken, { params: { id: eventId } });
}

/** Requests a token until the server grants or refuses one. Returns the function that stops it. */
export function startTokenRenewal(
  apiClient: ApiClient,
  eventId: string,
  { onToken, onRefusal }: RenewalListener,
): () => void {
  let isStopped = false;
  let retryTimer: ReturnType<typeof setTimeout> | undefined;

  async function requestToken(attemptIndex: number): Promise<void> {
    try {
      const { token } = await fetchMeetingToken(apiClient, eventId);
      if (!isStopped) onToken(token);
    } catch (error) {
      if (isStopped) return;
      if (error instanceof ApiError && error.isRefusal) return onRefusal(error);
      const delayMs = computeBackoffMs(attemptIndex, BASE_RETRY_DELAY_MS, MAX_RETRY_DELAY_MS);
      retryTimer = setTimeout(() => void requestToken(attemptIndex + 1), delayMs);
    }
  }

  void requestToken(0);
  return () => {
    isStopped = true;
    clearTimeout(retryTimer);
  };
}
