import type { UseQueryResult } from '@tanstack/react-query';
import { useState } from 'react';
import type { RootStackParamList } from '../../navigation/types';
import { isNotFoundError } from '../../services/api/errors';
import { useBookQuery } from '../books/useBookQueries';
import { useClubQuery } from '../clubs/useClubQueries';
import { usePendingPosts, type PostDraft } from '../posts/usePendingPosts';
import { usePostQuery } from '../posts/usePostQueries';

export type ComposerParams = NonNullable<RootStackParamList['Composer']>;

const EMPTY_DRAFT: PostDraft = { text: '', photos: [], book: null, rating: null, club: null };

interface InitialDraft {
  /** Undefined until its source has loaded, and constant from then on. */
  draft: PostDraft | undefined;
  /** True when the post, queued post or book no longer exists. */
  isMissing: boolean;
  sourceQuery: UseQueryResult;
}

/** Returns what the Composer starts with: a post, a queued post, a club, a rated book or nothing. */
export function useInitialDraft({
  bookId,
  clubId,
  postId,
  outboxEntryId,
}: ComposerParams): InitialDraft {
  const bookQuery = useBookQuery(bookId);
  const clubQuery = useClubQuery(clubId);
  const postQuery = usePostQuery(postId);
  const pendingPosts = usePendingPosts();

  function buildDraft(): PostDraft | undefined {
    const { data: post } = postQuery;
    const { data: book } = bookQuery;
    const { data: club } = clubQuery;
    if (outboxEntryId) return pendingPosts.find(({ entryId }) => entryId === outboxEntryId);
    if (clubId) return club && { ...EMPTY_DRAFT, club: { id: club.id, name: club.name } };
    if (book) return { ...EMPTY_DRAFT, book, rating: book.shelfEntry?.rating ?? null };
    if (!post) return bookId || postId ? undefined : EMPTY_DRAFT;
    const photos = post.photos.map(({ url, width, height, altText }) => ({
      uri: url,
      width,
      height,
      altText: altText ?? '',
    }));
    return { text: post.text, photos, book: post.book, rating: post.rating, club: post.club };
  }

  const [draft, setDraft] = useState(buildDraft);
  const loadedDraft = draft ?? buildDraft();
  if (loadedDraft !== draft) setDraft(loadedDraft);

  const sourceQuery = postId ? postQuery : clubId ? clubQuery : bookQuery;
  const isMissing = !draft && (!!outboxEntryId || isNotFoundError(sourceQuery.error));
  return { draft, isMissing, sourceQuery };
}
