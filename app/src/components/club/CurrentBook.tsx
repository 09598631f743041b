import type { BookSummary, Club } from '@derkenar/contract';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { usePushScreen } from '../../hooks/navigation/usePushScreen';
import type { ProgressRow } from '../../hooks/reading/useProgressComparison';
import { joinDetails } from '../../utils/joinDetails';
import { BookCover } from '../book/BookCover';
import { ProgressComparison } from '../reading/ProgressComparison';
import { Icon } from '../ui/Icon';
import { Pressable } from '../ui/Pressable';
import { Text } from '../ui/Text';
import { ChooseBookRow } from './ChooseBookRow';

interface CurrentBookProps {
  club: Club;
  /** The reader's edition of the same work, shown instead of the club's. */
  ownEdition?: BookSummary;
  /** Replaces the authors. */
  progress?: ProgressRow[];
}

/** The book that a club is reading. Without one, an admin can choose it. */
export function CurrentBook({ club, ownEdition, progress }: CurrentBookProps): ReactElement {
  const { t } = useTranslation();
  const pushScreen = usePushScreen();
  const book = ownEdition ?? club.currentBook;
  if (!book) return <ChooseBookRow club={club} />;
  const caption = joinDetails(
    t(book.id === club.currentBookId ? 'clubs.book.current' : 'reading.club.ownEdition'),
    book.pageCount && t('clubs.book.pageCount', { count: book.pageCount }),
  );
  // A name computed from the content would hold each bar's percentage without its label.
  const spokenDetails =
    progress?.map(({ name, spokenText }) => `${t(`reading.club.${name}`)}: ${spokenText}`) ??
    book.authors;
  return (
    <Pressable
      aria-label={joinDetails(caption, book.title, ...spokenDetails)}
      onPress={() => pushScreen('BookDetail', { bookId: book.id })}
      style={styles.row}
    >
      <BookCover title={book.title} author={book.authors[0]} coverUrl={book.coverUrl} width={60} />
      <View style={styles.labels}>
        <Text variant="caption" tone="secondary">
          {caption}
        </Text>
        <Text variant="subheading" numberOfLines={3}>
          {book.title}
        </Text>
        {progress ? (
          <ProgressComparison rows={progress} />
        ) : (
          <Text variant="captionStrong" numberOfLines={1}>
            {book.authors.join(', ')}
          </Text>
        )}
      </View>
      {!progress && <Icon icon={ChevronRight} size={18} tone="secondary" />}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  labels: { flex: 1, gap: 3, marginLeft: 16 },
});
