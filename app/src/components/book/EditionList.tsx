import type { Book } from '@derkenar/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, View } from 'react-native';
import { useEditionsQuery } from '../../hooks/books/useBookQueries';
import { createStyles } from '../../hooks/ui/createStyles';
import { useListPaging } from '../../hooks/ui/useListPaging';
import { Button } from '../ui/Button';
import { SectionHeader } from '../ui/SectionHeader';
import { Skeleton } from '../ui/Skeleton';
import { Text } from '../ui/Text';
import { EditionCard } from './EditionCard';

/** The editions of `book`'s work in a row that starts with `book`. */
export function EditionList({ book }: { book: Book }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const query = useEditionsQuery(book.id);
  const { handleEndReached } = useListPaging(query);
  const editions = [book, ...query.items.filter(({ id }) => id !== book.id)];
  const hasTranslations = editions.some(({ translators }) => translators.length > 0);

  function renderStatus(): ReactElement | null {
    if (query.data && !query.hasNextPage) return null;
    if (!query.isPaused && !query.isError) return <Skeleton width={168} height={90} radius={16} />;
    return (
      <View style={styles.status}>
        <Text variant="caption" tone="secondary">
          {t(query.isPaused ? 'common.offline.nextPage' : 'book.editions.failed')}
        </Text>
        {!query.isPaused && (
          <Button
            variant="link"
            size="small"
            label={t('common.retry')}
            onPress={() => void query.fetchNextPage()}
          />
        )}
      </View>
    );
  }

  return (
    <View>
      <SectionHeader
        title={t(hasTranslations ? 'book.editions.withTranslations' : 'book.editions.title')}
      />
      <FlatList
        horizontal
        data={editions}
        renderItem={({ item }) => <EditionCard edition={item} isCurrent={item.id === book.id} />}
        onEndReached={handleEndReached}
        ListFooterComponent={renderStatus()}
        showsHorizontalScrollIndicator={false}
        style={styles.list}
        contentContainerStyle={styles.cards}
      />
    </View>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  // The list clips, so its padding holds the cards' shadows.
  list: { marginHorizontal: -spacing.md, marginBottom: -spacing.lg },
  cards: { gap: spacing.sm, paddingHorizontal: spacing.md, paddingBottom: spacing.lg },
  status: { width: 168, alignItems: 'flex-start', padding: spacing.xs },
}));
