import type { BookSummary, ShelfEntry } from '@derkenar/contract';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { usePushScreen } from '../../hooks/navigation/usePushScreen';
import { Card } from '../ui/Card';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';

/** The reader's private note on a book's page. A press edits it. */
export function ShelfNoteCard({
  book,
  entry,
}: {
  book: BookSummary;
  entry: ShelfEntry;
}): ReactElement {
  const { t } = useTranslation();
  const pushScreen = usePushScreen();
  return (
    <Card
      variant="inset"
      accessibilityHint={t('shelf.note.edit')}
      onPress={() => pushScreen('ShelfNote', { book, entry })}
      style={styles.card}
    >
      <View style={styles.title}>
        <Icon icon={Lock} size={13} tone="secondary" />
        <Text variant="smallStrong" tone="secondary">
          {t('shelf.note.title')}
        </Text>
      </View>
      <Text variant="caption" numberOfLines={4}>
        {entry.note}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 2, marginTop: 4 },
  title: { flexDirection: 'row', alignItems: 'center', gap: 5 },
});
