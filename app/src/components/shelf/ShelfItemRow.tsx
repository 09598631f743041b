import type { ShelfItem } from '@derkenar/contract';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Lock from 'lucide-react-native/icons/lock';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { usePushScreen } from '../../hooks/navigation/usePushScreen';
import { useFormatters } from '../../hooks/ui/useFormatters';
import { useIsLargeText } from '../../hooks/ui/useIsLargeText';
import { joinDetails } from '../../utils/joinDetails';
import { BookRow } from '../book/BookRow';
import { ProgressSummary } from '../reading/ProgressSummary';
import { UpdateProgressButton } from '../reading/UpdateProgressButton';
import { Icon } from '../ui/Icon';
import { IconButton } from '../ui/IconButton';
import { RatingStars } from '../ui/RatingStars';
import { Tag } from '../ui/Tag';
import { Text } from '../ui/Text';

interface ShelfItemRowProps {
  item: ShelfItem;
  query: string;
  /** Without it the row is read-only. */
  onOpenSheet?: (sheet: 'options' | 'progress', item: ShelfItem) => void;
}

export function ShelfItemRow({ item, query, onOpenSheet }: ShelfItemRowProps): ReactElement {
  const { t } = useTranslation();
  const { formatCalendarDate } = useFormatters();
  const pushScreen = usePushScreen();
  const { book, rating, dateRead } = item;
  const isReading = item.shelf === 'reading';
  const isLargeText = useIsLargeText();
  const progressButton = isReading && onOpenSheet && (
    <UpdateProgressButton title={book.title} onPress={() => onOpenSheet('progress', item)} />
  );
  return (
    <View style={styles.row}>
      <BookRow
        book={book}
        query={query}
        onPress={() => pushScreen('BookDetail', { bookId: book.id })}
        style={styles.fill}
      >
        <View style={styles.details}>
          {rating !== null && <RatingStars rating={rating} />}
          {isReading && onOpenSheet ? (
            <ProgressSummary
              page={item.currentPage ?? 0}
              pageCount={book.pageCount}
              style={styles.progress}
            />
          ) : (
            <View style={styles.line}>
              {dateRead !== null && <Icon icon={CalendarCheck} size={14} tone="success" />}
              <Text variant="caption" tone="secondary" numberOfLines={2} style={styles.fill}>
                {dateRead ? formatCalendarDate(dateRead) : joinDetails(book.publisher, book.year)}
              </Text>
            </View>
          )}
          {item.note ? (
            <View style={styles.line}>
              <Icon icon={NotebookPen} size={14} tone="secondary" />
              <Text variant="caption" tone="secondary" numberOfLines={1} style={styles.fill}>
                {item.note}
              </Text>
            </View>
          ) : null}
          {item.isPrivate && <Tag icon={Lock} label={t('shelf.privacy.tag')} />}
        </View>
      </BookRow>
      {onOpenSheet && (
        <View style={styles.buttons}>
          <IconButton
            icon={Ellipsis}
            tone="secondary"
            label={t('common.labelWithValue', { label: t('shelf.options'), value: book.title })}
            onPress={() => onOpenSheet('options', item)}
            style={styles.optionsButton}
          />
          {!isLargeText && progressButton}
        </View>
      )}
      {isLargeText && <View style={styles.lastLine}>{progressButton}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  lastLine: { width: '100%', alignItems: 'flex-end' },
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center' },
  fill: { flex: 1 },
  details: { gap: 3, marginTop: 3 },
  line: { flexDirection: 'row', alignItems: 'center', gap: 5 },
  progress: { marginTop: 6 },
  buttons: { alignItems: 'flex-end' },
  optionsButton: { marginRight: -12 },
});
