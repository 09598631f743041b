import type { BookSummary } from '@derkenar/contract';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { HighlightedText } from '../library/HighlightedText';
import { Pressable } from '../ui/Pressable';
import { Text } from '../ui/Text';
import { BookCover } from './BookCover';

interface BookRowProps {
  book: BookSummary;
  /** The search text whose matches are highlighted. */
  query: string;
  onPress: () => void;
  /** Must not be a control: the whole row is one button. */
  trailing?: ReactNode;
  style?: StyleProp<ViewStyle>;
  /** Lines below the authors. */
  children: ReactNode;
}

/** A book in a grouped list: cover, title and authors. */
export function BookRow({
  book,
  query,
  onPress,
  trailing,
  style,
  children,
}: BookRowProps): ReactElement {
  const { title, authors, coverUrl } = book;
  return (
    <Pressable onPress={onPress} style={[styles.row, style]}>
      <BookCover title={title} author={authors[0]} coverUrl={coverUrl} width={60} />
      <View style={styles.labels}>
        <Text variant="subheading" numberOfLines={2}>
          <HighlightedText text={title} query={query} />
        </Text>
        <Text variant="captionStrong" numberOfLines={1}>
          <HighlightedText text={authors.join(', ')} query={query} />
        </Text>
        {children}
      </View>
      {trailing}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', paddingVertical: 12 },
  labels: { flex: 1, marginLeft: 16, marginRight: 4 },
});
