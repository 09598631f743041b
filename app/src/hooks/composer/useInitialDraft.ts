import type { UseQueryResult } from '@tanstack/react-query';
import { useState } from 'react';
import { useAccount } from '../../context/AccountContext';
import type { RootStackParamList } from '../../navigation/types';
import { isNotFoundError } from '../../services/api/errors';
import { EMPTY_QUOTATION, type PostDraft } from '../../services/drafts/postDraft';
import { getSpoilerMark } from '../../services/spoilerMark';
import { useBookQuery } from '../books/useBookQueries';
import { useClubQuery } from '../clubs/useClubQueries';
import { usePendingPosts } from '../posts/usePendingPosts';
import { usePostQuery } from '../posts/usePostQueries';

export type ComposerParams = NonNullable<RootStackParamList['Composer']>;

const EMPTY_DRAFT: PostDraft = {
  text: '',
  photos: [],
  book: null,
  rating: null,
  club: null,
  quotation: null,
  spoilerMark: null,
};

interface InitialDraft {
  /** Undefined until its source has loaded, and constant from then on. */
  draft: PostDraft | undefined;
  /** True when the post, queued post, draft or book no longer exists. */
  isMissing: boolean;
  sourceQuery: UseQueryResult;
}

/** Returns what the Composer starts with: a post, a queued post, a draft, a club, a book or nothing. */
export function useInitialDraft({
  bookId,
  clubId,
  postId,
  outboxEntryId,
  draftId,
  kind = bookId ? 'review' : 'text',
}: ComposerParams): InitialDraft {
  const { draftStore } = useAccount();
  const bookQuery = useBookQuery(bookId);
  const clubQuery = useClubQuery(clubId);
  const postQuery = usePostQuery(postId);
  const pendingPosts = usePendingPosts();

  function buildDraft(): PostDraft | undefined {
    const { data: post } = postQuery;
    const { data: book } = bookQuery;
    const { data: club } = clubQuery;
    if (outboxEntryId) return pendingPosts.find(({ entryId }) => entryId === outboxEntryId);
    if (draftId) return draftStore.getDrafts().find(({ id }) => id === draftId)?.draft;
    if (clubId) return club && { ...EMPTY_DRAFT, club: { id: club.id, name: club.name } };
    if ((bookId && !book) || (postId && !post)) return undefined;
    if (!post) {
      const isReview = kind === 'review';
      return {
        ...EMPTY_DRAFT,
        book: book ?? null,
        rating: isReview ? (book?.shelfEntry?.rating ?? null) : null,
        requiresRating: isReview,
        quotation: kind === 'quotation' ? EMPTY_QUOTATION : null,
      };
    }
    const photos = post.photos.map(({ url, width, height, altText }) => ({
      uri: url,
      width,
      height,
      altText: altText ?? '',
    }));
    return {
      text: post.text,
      photos,
      book: post.book,
      rating: post.rating,
      club: post.club,
      quotation: post.quotation,
      spoilerMark: getSpoilerMark(post),
    };
  }

  const [draft, setDraft] = useState(buildDraft);
  const loadedDraft = draft ?? buildDraft();
  if (loadedDraft !== draft) setDraft(loadedDraft);

  const sourceQuery = postId ? postQuery : clubId ? clubQuery : bookQuery;
  const isMissing = !draft && (!!(outboxEntryId ?? draftId) || isNotFoundError(sourceQuery.error));
  return { draft, isMissing, sourceQuery };
}
