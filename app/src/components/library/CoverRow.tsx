import type { LibraryRow } from '@derkenar/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, View } from 'react-native';
import { usePushScreen } from '../../hooks/navigation/usePushScreen';
import { createStyles } from '../../hooks/ui/createStyles';
import { useIsLargeText } from '../../hooks/ui/useIsLargeText';
import { BookCover } from '../book/BookCover';
import { Pressable } from '../ui/Pressable';
import { SectionHeader } from '../ui/SectionHeader';
import { Text } from '../ui/Text';

const COVER_WIDTH = 100;
const LARGE_COVER_WIDTH = 144;

/** A titled row of covers that scrolls sideways. */
export function CoverRow({ row }: { row: LibraryRow }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const pushScreen = usePushScreen();
  const width = useIsLargeText() ? LARGE_COVER_WIDTH : COVER_WIDTH;
  return (
    <View>
      <SectionHeader title={t(`library.rows.${row.kind}`)} style={styles.header} />
      <FlatList
        key={row.kind}
        horizontal
        data={row.books}
        initialNumToRender={4}
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.covers}
        renderItem={({ item: { id, title, authors, coverUrl } }) => (
          <Pressable onPress={() => pushScreen('BookDetail', { bookId: id })} style={{ width }}>
            <BookCover title={title} author={authors[0]} coverUrl={coverUrl} width={width} />
            <Text variant="captionStrong" numberOfLines={1} style={styles.title}>
              {title}
            </Text>
            <Text variant="small" tone="secondary" numberOfLines={1}>
              {authors.join(', ')}
            </Text>
          </Pressable>
        )}
      />
    </View>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  header: { paddingHorizontal: spacing.md },
  covers: { gap: 12, paddingHorizontal: spacing.md, paddingTop: 2, paddingBottom: 12 },
  title: { marginTop: spacing.sm },
}));
