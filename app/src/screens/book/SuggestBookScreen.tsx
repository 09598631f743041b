import { isMalformedIsbn, parseIsbn, type BookSummary } from '@derkenar/contract';
import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { BookCoverField } from '../../components/book/BookCoverField';
import { BookForm } from '../../components/book/BookForm';
import { SimilarBooksWarning } from '../../components/book/SimilarBooksWarning';
import { useBookForm } from '../../hooks/books/useBookForm';
import { useSendSuggestion } from '../../hooks/books/useSendSuggestion';
import { useToast } from '../../hooks/ui/useToast';
import type { RootStackScreenProps } from '../../navigation/types';
import { bookPickerCallbacks } from '../../services/bookPickerCallbacks';

export function SuggestBookScreen({
  navigation,
  route,
}: RootStackScreenProps<'SuggestBook'>): ReactElement {
  const { t } = useTranslation();
  const { showSuccess } = useToast();
  const sendSuggestion = useSendSuggestion();
  const { query, pickerId = '' } = route.params;
  const [onPick] = useState(() => bookPickerCallbacks.get(pickerId));
  useEffect(() => void bookPickerCallbacks.delete(pickerId), [pickerId]);

  function openBook(book: BookSummary): void {
    if (!onPick) return navigation.replace('BookDetail', { bookId: book.id });
    onPick(book);
    navigation.goBack();
  }

  const isIsbn = parseIsbn(query) !== null || isMalformedIsbn(query);
  const form = useBookForm(
    isIsbn ? { isbn13: query } : { title: query },
    async ({ fields, cover }) => {
      const { book, status } = await sendSuggestion({ fields, cover });
      showSuccess(t(status === 'approved' ? 'bookForm.missing.found' : 'bookForm.missing.sent'));
      return () => openBook(book);
    },
  );

  function selectSimilarBook(book: BookSummary): void {
    if (onPick) form.exitForm(() => openBook(book));
    else navigation.push('BookDetail', { bookId: book.id });
  }

  return (
    <BookForm
      form={form}
      title={t('bookForm.missing.title')}
      intro={t('bookForm.missing.intro')}
      submitLabel={t('bookForm.submit')}
      coverField={<BookCoverField form={form} currentUrl={null} />}
      warning={<SimilarBooksWarning values={form.values} onSelect={selectSimilarBook} />}
    />
  );
}
