import type { BookSummary } from '@derkenar/contract';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from '../ui/Card';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';
import { BookCover } from './BookCover';

interface AttachedBookProps {
  book: BookSummary;
  /** Replaces the publisher and year, for example with a rating. */
  detail?: ReactNode;
  onPress?: () => void;
  /** Replaces the chevron. It can be a control only without `onPress`. */
  trailing?: ReactNode;
}

/** An edition as an inset card, in a post, the Composer and the book picker. */
export function AttachedBook({ book, detail, onPress, trailing }: AttachedBookProps): ReactElement {
  const imprint = [book.publisher, book.year].filter(Boolean).join(' · ');
  return (
    <Card variant="inset" onPress={onPress} style={styles.card}>
      <BookCover title={book.title} author={book.authors[0]} coverUrl={book.coverUrl} width={50} />
      <View style={styles.labels}>
        <Text variant="subheading" numberOfLines={2}>
          {book.title}
        </Text>
        <Text variant="caption" tone="secondary" numberOfLines={1}>
          {book.authors.join(', ')}
        </Text>
        <View style={styles.detail}>
          {detail ?? (
            <Text variant="caption" tone="secondary" numberOfLines={1}>
              {imprint}
            </Text>
          )}
        </View>
      </View>
      {trailing ?? (onPress && <Icon icon={ChevronRight} size={18} tone="secondary" />)}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', paddingVertical: 10 },
  labels: { flex: 1, marginLeft: 14, marginRight: 4 },
  detail: { marginTop: 4 },
});
