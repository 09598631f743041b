import type { BookSummary, ClubReference } from '@derkenar/contract';
import { useCallback, useMemo } from 'react';
import { useAccount } from '../../context/AccountContext';
import { findShelfEntry } from '../../services/cache/shelfLookup';
import type { PayloadOf } from '../../services/outbox/registry';
import type { LocalPhoto } from '../../services/photos/preparePhoto';
import { useDrafts, type DraftState } from '../outbox/useDrafts';

/** What the Composer submits. */
export interface PostDraft {
  text: string;
  photos: (LocalPhoto & { altText: string })[];
  book: BookSummary | null;
  rating: number | null;
  /** The audience; null for a public post. */
  club: ClubReference | null;
}

/** A post in the outbox. Lists omit the server's copy of it, so the two never show together. */
export type PendingPost = PostDraft & DraftState & { createdAt: string };

type PostPayload = PayloadOf<'createPost'>;

/** Returns the reader's queued and refused posts, newest first. */
export function usePendingPosts(): PendingPost[] {
  const { outbox } = useAccount();
  const drafts = useDrafts('createPost');
  return useMemo(
    () =>
      drafts
        .map(({ payload: { text, photos, book, rating, club = null }, ...state }) => ({
          ...state,
          club,
          text,
          book,
          rating,
          photos: photos.flatMap(({ path, width, height, altText }) => {
            const uri = outbox.files.getUri(path);
            return uri ? [{ uri, width, height, altText }] : [];
          }),
        }))
        .reverse(),
    [drafts, outbox],
  );
}

/** Keeps the finished uploads, and the shelf entry from before the draft's own rating. */
function mergePayloads(oldPayload: PostPayload, newPayload: PostPayload): PostPayload {
  const isSameBook = oldPayload.book?.id === newPayload.book?.id;
  return {
    ...newPayload,
    previousEntry: (isSameBook ? oldPayload : newPayload).previousEntry,
    photos: newPayload.photos.map(photo => ({
      ...photo,
      mediaId: oldPayload.photos.find(({ path }) => path === photo.path)?.mediaId ?? null,
    })),
  };
}

/**
 * Returns a function that queues a post, or with `entryId` replaces a pending one. It resolves once
 * the post is stored on the device. If it rejects, keep the draft and show `formatErrorMessage`.
 */
export function useSubmitPost(): (draft: PostDraft, entryId?: string) => Promise<void> {
  const account = useAccount();
  return useCallback(
    async ({ text, photos, book, rating, club }, entryId) => {
      const { outbox } = account;
      const payload: PostPayload = {
        club,
        text,
        book,
        rating,
        previousEntry: book && findShelfEntry(account, book),
        photos: await Promise.all(
          photos.map(async ({ uri, ...photo }) => ({
            ...photo,
            path: await outbox.files.importFile(uri),
            mediaId: null,
          })),
        ),
      };
      if (entryId)
        await outbox.editEntry('createPost', entryId, old => mergePayloads(old, payload));
      else await outbox.addEntry('createPost', payload);
    },
    [account],
  );
}
