import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Send from 'lucide-react-native/icons/send';
import Share2 from 'lucide-react-native/icons/share-2';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { BookActions } from '../../components/book/BookActions';
import { BookFacts } from '../../components/book/BookFacts';
import { BookHero } from '../../components/book/BookHero';
import { BookReviewList } from '../../components/book/BookReviewList';
import { EditionList } from '../../components/book/EditionList';
import { RatingSummary } from '../../components/book/RatingSummary';
import { SendToChatSheet } from '../../components/chat/SendToChatSheet';
import { DetailScreenFallback } from '../../components/layouts/DetailScreenFallback';
import { DetailScreenLayout } from '../../components/layouts/DetailScreenLayout';
import { OfflineBanner } from '../../components/network/OfflineBanner';
import { ShelfEditorSheets } from '../../components/shelf/ShelfEditorSheets';
import { Divider } from '../../components/ui/Divider';
import { EmptyState } from '../../components/ui/EmptyState';
import { ExpandableText } from '../../components/ui/ExpandableText';
import { SectionHeader } from '../../components/ui/SectionHeader';
import { useBookQuery } from '../../hooks/books/useBookQueries';
import { useShelfEditor } from '../../hooks/library/useShelfEditor';
import { useShareLink } from '../../hooks/navigation/useShareLink';
import type { RootStackScreenProps } from '../../navigation/types';

export function BookDetailScreen({
  navigation,
  route,
}: RootStackScreenProps<'BookDetail'>): ReactElement {
  const { t } = useTranslation();
  const { bookId } = route.params;
  const query = useBookQuery(bookId);
  const editor = useShelfEditor();
  const shareLink = useShareLink();
  const [isSendSheetVisible, setIsSendSheetVisible] = useState(false);
  const book = query.data;

  if (!book) {
    return (
      <DetailScreenFallback
        title={t('book.title')}
        query={query}
        skeleton="book"
        onBack={navigation.goBack}
        notFound={
          <EmptyState
            illustration="search"
            title={t('book.notFound.title')}
            message={t('book.notFound.message')}
            action={{
              label: t('book.notFound.action'),
              onPress: () => navigation.popTo('Tabs', { screen: 'Library' }),
            }}
          />
        }
      />
    );
  }

  const writeReview = (): void => navigation.push('Composer', { bookId });
  const sendAction = {
    icon: Send,
    label: t('chat.share.title'),
    onPress: () => setIsSendSheetVisible(true),
  };
  const shareAction = {
    icon: Share2,
    label: t('book.share'),
    onPress: () => shareLink({ name: 'BookDetail', params: { bookId } }, book.title),
  };
  const optionsAction = {
    icon: Ellipsis,
    label: t('shelf.options'),
    onPress: () => editor.openSheet('options', { book, entry: book.shelfEntry }),
  };

  return (
    <>
      <DetailScreenLayout
        title={book.title}
        onBack={navigation.goBack}
        actions={[sendAction, shareAction, ...(book.shelfEntry ? [optionsAction] : [])]}
        hero={<BookHero book={book} />}
        card={
          <>
            <BookFacts book={book} />
            <Divider style={styles.divider} />
            <RatingSummary book={book} />
            <BookActions book={book} editor={editor} onWriteReview={writeReview} />
          </>
        }
        renderList={listProps => (
          <BookReviewList
            {...listProps}
            bookId={bookId}
            headerQuery={query}
            onWriteReview={writeReview}
          />
        )}
      >
        <View style={styles.sections}>
          <OfflineBanner message={t('shelf.offline')} style={styles.banner} />
          <View>
            <SectionHeader title={t('book.blurb.title')} />
            <ExpandableText tone="secondary" text={book.blurb ?? t('book.blurb.missing')} />
          </View>
          {book.editionCount > 1 && <EditionList book={book} />}
          <SectionHeader title={t('book.reviews.title')} />
        </View>
      </DetailScreenLayout>
      <ShelfEditorSheets editor={editor} />
      <SendToChatSheet
        book={book}
        visible={isSendSheetVisible}
        onClose={() => setIsSendSheetVisible(false)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  divider: { marginVertical: 10 },
  // A SectionHeader brings its own vertical space.
  sections: { gap: 8, marginVertical: -8 },
  banner: { marginHorizontal: 0, marginTop: 4, marginBottom: 0 },
});
