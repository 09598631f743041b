import type { BookSummary } from '@derkenar/contract';
import { randomUUID } from 'expo-crypto';
import BookPlus from 'lucide-react-native/icons/book-plus';
import { use, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { NavigationLockContext } from '../../context/NavigationLockContext';
import { usePushScreen } from '../../hooks/navigation/usePushScreen';
import { bookPickerCallbacks } from '../../services/bookPickerCallbacks';
import { Card } from '../ui/Card';
import { ListRow } from '../ui/ListRow';

interface SuggestBookPromptProps {
  /** A title or an ISBN to fill in. */
  query: string;
  /** Set by a book picker, which closes and then receives the suggested book. */
  picker?: { onClose: () => void; onSelect: (book: BookSummary) => void };
}

/** The last row of a book search. */
export function SuggestBookPrompt({ query, picker }: SuggestBookPromptProps): ReactElement | null {
  const { t } = useTranslation();
  const pushScreen = usePushScreen();
  if (use(NavigationLockContext)) return null;

  function openForm(): void {
    if (!picker) return pushScreen('SuggestBook', { query });
    const pickerId = randomUUID();
    bookPickerCallbacks.set(pickerId, picker.onSelect);
    picker.onClose();
    pushScreen('SuggestBook', { query, pickerId });
  }

  return (
    <Card style={styles.card}>
      <ListRow
        icon={BookPlus}
        label={t('bookForm.missing.action')}
        description={t('bookForm.missing.prompt')}
        onPress={openForm}
      />
    </Card>
  );
}

const styles = StyleSheet.create({ card: { marginTop: 12, paddingVertical: 4 } });
