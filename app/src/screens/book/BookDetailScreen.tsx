import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Send from 'lucide-react-native/icons/send';
import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { BookActions } from '../../components/book/BookActions';
import { BookBlurb } from '../../components/book/BookBlurb';
import { BookCredits } from '../../components/book/BookCredits';
import { BookFacts } from '../../components/book/BookFacts';
import { BookHero } from '../../components/book/BookHero';
import { BookOptionsSheet } from '../../components/book/BookOptionsSheet';
import { BookPostList } from '../../components/book/BookPostList';
import { EditionList } from '../../components/book/EditionList';
import { RatingSummary } from '../../components/book/RatingSummary';
import { TranslationList } from '../../components/book/TranslationList';
import { SendToChatSheet } from '../../components/chat/SendToChatSheet';
import { UnlistedBookNotice } from '../../components/catalogModeration/UnlistedBookNotice';
import { DetailScreenFallback } from '../../components/layouts/DetailScreenFallback';
import { DetailScreenLayout } from '../../components/layouts/DetailScreenLayout';
import { OfflineBanner } from '../../components/network/OfflineBanner';
import { ShelfEditorSheets } from '../../components/shelf/ShelfEditorSheets';
import { Divider } from '../../components/ui/Divider';
import { EmptyState } from '../../components/ui/EmptyState';
import { PillTabs } from '../../components/ui/PillTabs';
import { useBookQuery } from '../../hooks/books/useBookQueries';
import { useShelfEditor } from '../../hooks/shelves/useShelfEditor';
import type { RootStackScreenProps } from '../../navigation/types';

export function BookDetailScreen({
  navigation,
  route,
}: RootStackScreenProps<'BookDetail'>): ReactElement {
  const { t } = useTranslation();
  const { bookId } = route.params;
  const query = useBookQuery(bookId);
  const editor = useShelfEditor();
  const [isMenuVisible, setIsMenuVisible] = useState(false);
  const [isSendSheetVisible, setIsSendSheetVisible] = useState(false);
  const [postKind, setPostKind] = useState<'review' | 'quotation'>('review');
  const book = query.data;

  // Shelf changes are cached under the id of the edition that absorbed a merged one.
  useEffect(() => {
    if (book && book.id !== bookId) navigation.setParams({ bookId: book.id });
  }, [book, bookId, navigation]);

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
  const menuAction = {
    icon: Ellipsis,
    label: t('catalog.options'),
    onPress: () => setIsMenuVisible(true),
  };

  return (
    <>
      <DetailScreenLayout
        title={book.title}
        onBack={navigation.goBack}
        actions={[sendAction, menuAction]}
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
          <BookPostList {...listProps} kind={postKind} bookId={bookId} headerQuery={query} />
        )}
      >
        <View style={styles.sections}>
          <OfflineBanner message={t('shelf.offline')} style={styles.banner} />
          {!book.isListed && <UnlistedBookNotice book={book} />}
          <BookBlurb book={book} />
          {book.editionCount > 1 && <EditionList book={book} />}
          {book.editionCount > 1 && <TranslationList book={book} />}
          <BookCredits book={book} />
          <PillTabs
            tabs={[
              { value: 'review', label: t('book.reviews.title') },
              { value: 'quotation', label: t('quotation.listTitle') },
            ]}
            value={postKind}
            onChange={setPostKind}
            style={styles.tabs}
          />
        </View>
      </DetailScreenLayout>
      <BookOptionsSheet
        book={book}
        editor={editor}
        visible={isMenuVisible}
        onClose={() => setIsMenuVisible(false)}
      />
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
  tabs: { marginVertical: 8 },
  divider: { marginVertical: 10 },
  // A SectionHeader brings its own vertical space.
  sections: { gap: 8, marginVertical: -8 },
  banner: { marginHorizontal: 0, marginTop: 4, marginBottom: 0 },
});
