import { useCallback, useMemo } from 'react';
import { useAccount } from '../../context/AccountContext';
import { findShelfEntry } from '../../services/cache/shelfLookup';
import type { PostDraft } from '../../services/drafts/postDraft';
import type { PayloadOf } from '../../services/outbox/registry';
import { useDrafts, type DraftState } from '../outbox/useDrafts';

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
        .map(
          ({
            payload: {
              text,
              photos,
              book,
              rating,
              club = null,
              quotation = null,
              spoilerMark = null,
            },
            ...state
          }) => ({
            ...state,
            quotation,
            spoilerMark,
            club,
            text,
            book,
            rating,
            photos: outbox.files.resolvePhotos(photos),
          }),
        )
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
    async ({ photos, book, ...fields }, entryId) => {
      const { outbox } = account;
      const payload: PostPayload = {
        ...fields,
        book,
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
