import type { Reading } from '@derkenar/contract';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useConfirm } from '../../context/ConfirmDialogContext';
import { useServerClock } from '../../hooks/events/useServerClock';
import { useReadingMutation } from '../../hooks/reading/useReadingHistory';
import { toCalendarDate } from '../../utils/dates';
import { DateField } from '../forms/DateField';
import { SHELF_ICONS } from '../shelf/shelfIcons';
import { Card } from '../ui/Card';
import { IconButton } from '../ui/IconButton';
import { Tag } from '../ui/Tag';

const OUTCOME_TAGS = {
  in_progress: { tone: 'warning', icon: SHELF_ICONS.reading },
  finished: { tone: 'success', icon: SHELF_ICONS.read },
  not_finished: { tone: 'neutral', icon: SHELF_ICONS.not_finished },
} as const;

/** One reading of a book. A chosen date is saved at once. */
export function ReadingCard({
  bookId,
  reading,
}: {
  bookId: string;
  reading: Reading;
}): ReactElement {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const { mutate } = useReadingMutation();
  const today = useServerClock(nowMs => toCalendarDate(new Date(nowMs)));
  const { id, outcome, startedOn, finishedOn } = reading;
  const hasEnded = outcome !== 'in_progress';

  async function confirmRemoval(): Promise<void> {
    const isConfirmed = await confirm({
      title: t('reading.history.removeTitle'),
      message: t('reading.history.removeMessage'),
      confirmLabel: t('common.delete'),
      destructive: true,
    });
    if (isConfirmed) mutate({ bookId, id, dates: null });
  }

  return (
    <Card style={styles.card}>
      <View style={styles.header}>
        <Tag {...OUTCOME_TAGS[outcome]} label={t(`reading.history.outcomes.${outcome}`)} />
        {hasEnded && (
          <IconButton
            icon={Trash}
            tone="secondary"
            label={t('reading.history.remove')}
            onPress={() => void confirmRemoval()}
            style={styles.removeButton}
          />
        )}
      </View>
      <DateField
        label={t('reading.history.startedOn')}
        value={startedOn}
        maximumDate={finishedOn ?? today}
        onChange={date => mutate({ bookId, id, dates: { startedOn: date, finishedOn } })}
      />
      {hasEnded && (
        <DateField
          label={t('reading.history.finishedOn')}
          value={finishedOn}
          minimumDate={startedOn ?? undefined}
          maximumDate={today}
          onChange={date => mutate({ bookId, id, dates: { startedOn, finishedOn: date } })}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 10 },
  header: { flexDirection: 'row', justifyContent: 'space-between' },
  removeButton: { margin: -10 },
});
