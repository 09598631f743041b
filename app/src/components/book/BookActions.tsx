import type { BookDetail } from '@derkenar/contract';
import BookX from 'lucide-react-native/icons/book-x';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import Lock from 'lucide-react-native/icons/lock';
import PenLine from 'lucide-react-native/icons/pen-line';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useShelfActions } from '../../hooks/shelves/useShelfActions';
import type { ShelfEditor } from '../../hooks/shelves/useShelfEditor';
import { useFormatters } from '../../hooks/ui/useFormatters';
import { ProgressSummary } from '../reading/ProgressSummary';
import { UpdateProgressButton } from '../reading/UpdateProgressButton';
import { ShelfNoteCard } from '../shelf/ShelfNoteCard';
import { ShelfSelector } from '../shelf/ShelfSelector';
import { Button } from '../ui/Button';
import { RatingInput } from '../ui/RatingInput';
import { Tag } from '../ui/Tag';
import { Text } from '../ui/Text';

interface BookActionsProps {
  book: BookDetail;
  editor: ShelfEditor;
  onWriteReview: () => void;
}

/** The reader's own shelf, rating and date read for `book`. */
export function BookActions({ book, editor, onWriteReview }: BookActionsProps): ReactElement {
  const { t } = useTranslation();
  const { formatCalendarDate } = useFormatters();
  const { rateBook } = useShelfActions();
  const entry = book.shelfEntry;
  const target = { book, entry };
  const dateLabel = entry?.dateRead ? formatCalendarDate(entry.dateRead) : t('shelf.dateRead.add');

  return (
    <View style={styles.actions}>
      <ShelfSelector
        value={entry?.shelf}
        onSelect={shelf =>
          shelf === entry?.shelf
            ? editor.openSheet('options', target)
            : editor.moveBook(target, shelf)
        }
      />
      {entry?.shelf === 'reading' && (
        <View style={styles.progress}>
          <ProgressSummary
            page={entry.currentPage ?? 0}
            pageCount={book.pageCount}
            style={styles.summary}
          />
          <UpdateProgressButton
            title={book.title}
            onPress={() => editor.openSheet('progress', target)}
          />
        </View>
      )}
      <View style={styles.row}>
        <Text variant="label" tone="secondary" style={styles.ratingLabel}>
          {t('book.rating.own')}
        </Text>
        <View style={styles.ratingInput}>
          <RatingInput
            label={t('book.rating.own')}
            value={entry?.rating ?? null}
            onChange={rating => rateBook(book, rating)}
            onClear={() => rateBook(book, null)}
          />
        </View>
      </View>
      <View style={styles.row}>
        {entry?.shelf === 'read' && (
          <Button
            variant="secondary"
            size="small"
            icon={CalendarCheck}
            label={dateLabel}
            aria-label={t('common.labelWithValue', {
              label: t('shelf.dateRead.title'),
              value: dateLabel,
            })}
            onPress={() => editor.openSheet('dateOptions', target)}
            style={styles.button}
          />
        )}
        <Button
          variant="secondary"
          size="small"
          icon={PenLine}
          label={t('book.reviews.write')}
          onPress={onWriteReview}
          style={styles.button}
        />
      </View>
      {entry?.shelf === 'not_finished' && (
        <Tag tone="warning" icon={BookX} label={t('shelf.own.not_finished')} />
      )}
      {entry?.isPrivate && <Tag icon={Lock} label={t('shelf.privacy.notice')} />}
      {entry?.note ? <ShelfNoteCard book={book} entry={entry} /> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  actions: { gap: 4, marginTop: 12 },
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: 8 },
  progress: { flexDirection: 'row', alignItems: 'center', gap: 8, marginTop: 8 },
  summary: { flex: 1 },
  ratingLabel: { paddingVertical: 4 },
  ratingInput: { flex: 1, minWidth: 240, marginRight: -12 },
  button: { flexGrow: 1 },
});
