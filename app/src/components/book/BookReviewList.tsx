import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useBookReviewsQuery } from '../../hooks/posts/usePostQueries';
import { useListPendingPosts } from '../post/PendingPostList';
import { EmptyState } from '../ui/EmptyState';
import { DetailPostList, type DetailListProps } from './DetailPostList';

interface BookReviewListProps extends DetailListProps {
  bookId: string;
  onWriteReview: () => void;
}

export function BookReviewList({
  bookId,
  onWriteReview,
  ...listProps
}: BookReviewListProps): ReactElement {
  const { t } = useTranslation();
  const query = useBookReviewsQuery(bookId);
  const pendingReviews = useListPendingPosts({ kind: 'review', bookId });
  return (
    <DetailPostList
      {...listProps}
      query={query}
      pendingPosts={pendingReviews}
      hidesBook
      empty={
        <EmptyState
          illustration="comments"
          title={t('book.reviews.emptyTitle')}
          message={t('book.reviews.emptyMessage')}
          action={{ label: t('book.reviews.emptyAction'), onPress: onWriteReview }}
        />
      }
    />
  );
}
