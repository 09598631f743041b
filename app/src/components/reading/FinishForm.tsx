import PenLine from 'lucide-react-native/icons/pen-line';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { usePushScreen } from '../../hooks/navigation/usePushScreen';
import { useShelfActions } from '../../hooks/shelves/useShelfActions';
import type { ShelfTarget } from '../../hooks/shelves/useShelfEditor';
import { useToast } from '../../hooks/ui/useToast';
import { toCalendarDate } from '../../utils/dates';
import { Button } from '../ui/Button';
import { RatingInput } from '../ui/RatingInput';
import { Text } from '../ui/Text';

/** Puts a book on Read with today's date, an optional rating and an optional review. */
export function FinishForm({
  book,
  entry,
  onClose,
}: ShelfTarget & { onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  const { showSuccess } = useToast();
  const { shelveBook, rateBook } = useShelfActions();
  const pushScreen = usePushScreen();
  const [rating, setRating] = useState(entry?.rating ?? null);

  function finishBook(onQueued: () => void): void {
    onClose();
    shelveBook(
      book,
      { shelf: 'read', dateRead: toCalendarDate(new Date()), currentPage: null },
      () => {
        if (rating === (entry?.rating ?? null)) onQueued();
        else rateBook(book, rating, onQueued);
      },
    );
  }

  return (
    <>
      <Text>{t('reading.finish.message')}</Text>
      <RatingInput
        label={t('book.rating.own')}
        value={rating}
        onChange={setRating}
        onClear={() => setRating(null)}
      />
      <Button
        size="large"
        label={t('reading.finish.action')}
        onPress={() => finishBook(() => showSuccess(t('reading.finish.done')))}
      />
      <Button
        size="large"
        variant="secondary"
        icon={PenLine}
        label={t('reading.finish.review')}
        onPress={() => finishBook(() => pushScreen('Composer', { bookId: book.id }))}
      />
    </>
  );
}
