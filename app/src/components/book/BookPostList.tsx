import Quote from 'lucide-react-native/icons/quote';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { usePushScreen } from '../../hooks/navigation/usePushScreen';
import { useBookPostsQuery } from '../../hooks/posts/usePostQueries';
import { useListPendingPosts } from '../post/PendingPostList';
import { Button } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';
import { DetailPostList, type DetailListProps } from './DetailPostList';

interface BookPostListProps extends DetailListProps {
  bookId: string;
  kind: 'review' | 'quotation';
}

/** The reviews or the quotations of every edition of a book. */
export function BookPostList({
  bookId,
  kind,
  header,
  ...listProps
}: BookPostListProps): ReactElement {
  const { t } = useTranslation();
  const pushScreen = usePushScreen();
  const query = useBookPostsQuery(bookId, kind);
  const pendingPosts = useListPendingPosts({ kind, bookId });
  const hasPosts = query.items.length + pendingPosts.length > 0;
  const openComposer = (): void => pushScreen('Composer', { bookId, kind });
  const quoteAction = { label: t('quotation.add'), icon: Quote, onPress: openComposer };
  return (
    <DetailPostList
      {...listProps}
      header={
        <>
          {header}
          {kind === 'quotation' && hasPosts && (
            <Button variant="secondary" {...quoteAction} style={styles.quoteButton} />
          )}
        </>
      }
      query={query}
      pendingPosts={pendingPosts}
      hidesBook
      empty={
        kind === 'review' ? (
          <EmptyState
            illustration="comments"
            title={t('book.reviews.emptyTitle')}
            message={t('book.reviews.emptyMessage')}
            action={{ label: t('book.reviews.emptyAction'), onPress: openComposer }}
          />
        ) : (
          <EmptyState
            illustration="feed"
            title={t('quotation.empty.title')}
            message={t('quotation.empty.message')}
            action={quoteAction}
          />
        )
      }
    />
  );
}

const styles = StyleSheet.create({ quoteButton: { marginHorizontal: 16, marginBottom: 12 } });
