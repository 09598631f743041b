import type { Book } from '@derkenar/contract';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Layers from 'lucide-react-native/icons/layers';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { joinDetails } from '../../utils/joinDetails';
import { BookRow } from '../book/BookRow';
import { SHELF_ICONS } from '../shelf/shelfIcons';
import { Icon } from '../ui/Icon';
import { Tag } from '../ui/Tag';
import { Text } from '../ui/Text';
import { HighlightedText } from './HighlightedText';

interface BookResultRowProps {
  book: Book;
  query: string;
  /** The row stands for this edition and not for its work: it shows the ISBN and no edition count. */
  isEdition?: boolean;
  onPress: (book: Book) => void;
}

export function BookResultRow({
  book,
  query,
  isEdition,
  onPress,
}: BookResultRowProps): ReactElement {
  const { t } = useTranslation();
  const { editionCount, viewerShelf } = book;
  const imprint = joinDetails(book.publisher, book.year);
  const hasEditionTag = !isEdition && editionCount > 1;
  return (
    <BookRow
      book={book}
      query={query}
      onPress={() => onPress(book)}
      trailing={<Icon icon={ChevronRight} size={18} tone="secondary" />}
    >
      {book.translators.length > 0 && (
        <Text variant="caption" tone="secondary" numberOfLines={1}>
          {t('book.translatedBy')}{' '}
          <HighlightedText text={book.translators.join(', ')} query={query} />
        </Text>
      )}
      {imprint !== '' && (
        <Text variant="caption" tone="secondary" numberOfLines={2}>
          {imprint}
        </Text>
      )}
      {isEdition && book.isbn13 !== null && (
        <Text variant="small" tone="secondary">
          {t('book.isbn', { isbn: book.isbn13 })}
        </Text>
      )}
      {(hasEditionTag || viewerShelf) && (
        <View style={styles.tags}>
          {hasEditionTag && (
            <Tag icon={Layers} label={t('library.editionCount', { count: editionCount })} />
          )}
          {viewerShelf && (
            <Tag
              tone="success"
              icon={SHELF_ICONS[viewerShelf]}
              label={t(`shelf.own.${viewerShelf}`)}
            />
          )}
        </View>
      )}
    </BookRow>
  );
}

const styles = StyleSheet.create({
  tags: { flexDirection: 'row', flexWrap: 'wrap', gap: 6, marginTop: 6 },
});
