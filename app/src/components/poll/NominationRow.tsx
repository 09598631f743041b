import type { Nomination } from '@derkenar/contract';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useConfirm } from '../../context/ConfirmDialogContext';
import { usePushScreen } from '../../hooks/navigation/usePushScreen';
import { useNominationMutation } from '../../hooks/poll/usePollMutations';
import { BookRow } from '../book/BookRow';
import { IconButton } from '../ui/IconButton';
import { Text } from '../ui/Text';

interface NominationRowProps {
  clubId: string;
  nomination: Nomination;
  canWithdraw: boolean;
}

export function NominationRow({
  clubId,
  nomination,
  canWithdraw,
}: NominationRowProps): ReactElement {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const pushScreen = usePushScreen();
  const mutation = useNominationMutation(clubId);
  const { book, nominatedBy } = nomination;

  async function confirmWithdrawal(): Promise<void> {
    const isConfirmed = await confirm({
      title: t('poll.nominations.withdrawTitle'),
      message: book.title,
      confirmLabel: t('common.remove'),
      destructive: true,
    });
    if (isConfirmed) mutation.mutate({ nomination, isNominated: false });
  }

  return (
    <View style={styles.row}>
      <BookRow
        book={book}
        query=""
        onPress={() => pushScreen('BookDetail', { bookId: book.id })}
        style={styles.book}
      >
        {book.pageCount ? (
          <Text variant="caption" tone="secondary">
            {t('statistics.pageCount', { count: book.pageCount })}
          </Text>
        ) : null}
        <Text variant="caption" tone="secondary" numberOfLines={2}>
          {t('common.labelWithValue', {
            label: t('poll.nominations.nominatedBy'),
            value: nominatedBy.displayName ?? '',
          })}
        </Text>
      </BookRow>
      {canWithdraw && (
        <IconButton
          icon={X}
          tone="secondary"
          label={t('common.labelWithValue', {
            label: t('poll.nominations.withdraw'),
            value: book.title,
          })}
          onPress={() => void confirmWithdrawal()}
          style={styles.button}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  book: { flex: 1 },
  button: { marginRight: -12 },
});
