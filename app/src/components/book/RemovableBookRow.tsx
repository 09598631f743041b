import type { BookSummary } from '@derkenar/contract';
import X from 'lucide-react-native/icons/x';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useConfirm } from '../../context/ConfirmDialogContext';
import { usePushScreen } from '../../hooks/navigation/usePushScreen';
import { IconButton } from '../ui/IconButton';
import { BookRow } from './BookRow';

interface RemovableBookRowProps {
  book: BookSummary;
  removeLabel: string;
  confirmTitle: string;
  /** Called after a confirmation. Without it the row has no remove button. */
  onRemove?: () => void;
  children: ReactNode;
}

/** A row that opens its book. */
export function RemovableBookRow({
  book,
  removeLabel,
  confirmTitle,
  onRemove,
  children,
}: RemovableBookRowProps): ReactElement {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const pushScreen = usePushScreen();

  async function confirmRemoval(): Promise<void> {
    const isConfirmed = await confirm({
      title: confirmTitle,
      message: book.title,
      confirmLabel: t('common.remove'),
      destructive: true,
    });
    if (isConfirmed) onRemove?.();
  }

  return (
    <View style={styles.row}>
      <BookRow
        book={book}
        query=""
        onPress={() => pushScreen('BookDetail', { bookId: book.id })}
        style={styles.book}
      >
        {children}
      </BookRow>
      {onRemove && (
        <IconButton
          icon={X}
          tone="secondary"
          label={t('common.labelWithValue', { label: removeLabel, value: book.title })}
          onPress={() => void confirmRemoval()}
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
