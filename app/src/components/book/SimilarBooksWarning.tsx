import type { BookSummary } from '@derkenar/contract';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { BookFormValues } from '../../hooks/books/useBookForm';
import { useSimilarBooks } from '../../hooks/books/useCatalogQueries';
import { Banner } from '../ui/Banner';
import { AttachedBook } from './AttachedBook';

interface SimilarBooksWarningProps {
  values: BookFormValues;
  onSelect: (book: BookSummary) => void;
}

export function SimilarBooksWarning({
  values,
  onSelect,
}: SimilarBooksWarningProps): ReactElement | null {
  const { t } = useTranslation();
  const books = useSimilarBooks(values);
  if (books.length === 0) return null;
  return (
    <View style={styles.warning}>
      <Banner
        icon={TriangleAlert}
        title={t('bookForm.similar.title')}
        message={t('bookForm.similar.message')}
      />
      {books.map(book => (
        <AttachedBook key={book.id} book={book} onPress={() => onSelect(book)} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({ warning: { gap: 8 } });
