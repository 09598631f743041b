import {
  bookSuggestionRoutes,
  type BookSuggestion,
  type BookSuggestionInput,
} from '@derkenar/contract';
import { randomUUID } from 'expo-crypto';
import { useRef } from 'react';
import { useAccount } from '../../context/AccountContext';
import type { LocalPhoto } from '../../services/photos/preparePhoto';
import { usePhotoUpload } from '../photos/usePhotoUpload';

type SuggestionDraft = Pick<BookSuggestionInput, 'bookId' | 'fields'> & {
  cover: LocalPhoto | null;
};

/** Returns a function that uploads the cover and sends a suggestion. A retry creates no duplicate. */
export function useSendSuggestion(): (draft: SuggestionDraft) => Promise<BookSuggestion> {
  const { apiClient } = useAccount();
  const { uploadPhoto } = usePhotoUpload(apiClient);
  const attemptRef = useRef<{ json: string; idempotencyKey: string }>(null);

  return async draft => {
    const json = JSON.stringify(draft);
    if (attemptRef.current?.json !== json)
      attemptRef.current = { json, idempotencyKey: randomUUID() };
    const { idempotencyKey } = attemptRef.current;
    const { cover, ...input } = draft;
    const coverMediaId = cover && (await uploadPhoto(cover)).id;
    return apiClient.call(bookSuggestionRoutes.createSuggestion, {
      body: { ...input, coverMediaId, idempotencyKey },
    });
  };
}
