import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { useShelfActions } from '../../hooks/shelves/useShelfActions';
import type { ShelfTarget } from '../../hooks/shelves/useShelfEditor';
import type { ProgressUnit } from '../../services/reading/progressInput';
import { joinDetails } from '../../utils/joinDetails';
import { Sheet, type SheetProps } from '../ui/Sheet';
import { Text } from '../ui/Text';
import { FinishForm } from './FinishForm';
import { ProgressForm } from './ProgressForm';

type ProgressSheetProps = Pick<SheetProps, 'visible' | 'onClose'> & { target: ShelfTarget };

/** Sets the reader's page, which puts the book on Reading. The last page offers to finish it. */
export function ProgressSheet({ target, visible, onClose }: ProgressSheetProps): ReactElement {
  const { t } = useTranslation();
  const { markReading } = useShelfActions();
  const [unit, setUnit] = useState<ProgressUnit>('page');
  const [state, setState] = useState({ visible, openCount: 0, isFinishing: false });
  if (visible !== state.visible) {
    setState(
      visible
        ? { visible, openCount: state.openCount + 1, isFinishing: false }
        : { ...state, visible },
    );
  }
  const { book } = target;

  function offerFinishing(): void {
    setState({ ...state, isFinishing: true });
    AccessibilityInfo.announceForAccessibility(t('reading.finish.title'));
  }

  function savePage(page: number): void {
    markReading(book, page);
    if (page === book.pageCount) return offerFinishing();
    onClose();
    AccessibilityInfo.announceForAccessibility(t('reading.progress.saved', { page }));
  }

  return (
    <Sheet
      visible={visible}
      onClose={onClose}
      title={t(state.isFinishing ? 'reading.finish.title' : 'reading.progress.title')}
    >
      <View key={state.openCount} style={styles.form}>
        <Text variant="caption" tone="secondary" numberOfLines={2}>
          {joinDetails(book.title, book.publisher, book.year)}
        </Text>
        {state.isFinishing ? (
          <FinishForm {...target} onClose={onClose} />
        ) : (
          <ProgressForm
            {...target}
            preferredUnit={unit}
            onUnitChange={setUnit}
            onSave={savePage}
            onFinish={offerFinishing}
          />
        )}
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({ form: { gap: 14, marginTop: -6 } });
