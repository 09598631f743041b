import type { MissingBook } from '@derkenar/contract';
import BookPlus from 'lucide-react-native/icons/book-plus';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import {
  useMissingBooksQuery,
  usePendingSuggestionsQuery,
} from '../../hooks/books/useCatalogModeration';
import { usePushScreen } from '../../hooks/navigation/usePushScreen';
import { AttachedBook } from '../book/AttachedBook';
import { PagedList } from '../layouts/PagedList';
import { layoutStyles } from '../moderation/layoutStyles';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { ChipGroup } from '../ui/ChipGroup';
import { EmptyState } from '../ui/EmptyState';
import { Text } from '../ui/Text';
import { SuggestionCard } from './SuggestionCard';

const LIST_NAMES = ['suggestions', 'missing'] as const;

function SuggestionList(): ReactElement {
  const { t } = useTranslation();
  const query = usePendingSuggestionsQuery();
  return (
    <PagedList
      query={query}
      items={query.items}
      renderItem={({ item }) => <SuggestionCard key={item.id} suggestion={item} />}
      keyExtractor={({ id }) => id}
      skeleton="post"
      empty={
        <EmptyState
          illustration="shelf"
          title={t('catalogModeration.noSuggestions.title')}
          message={t('catalogModeration.noSuggestions.message')}
        />
      }
    />
  );
}

function MissingBookCard({ book, readerCount }: MissingBook): ReactElement {
  const { t } = useTranslation();
  const pushScreen = usePushScreen();
  return (
    <Card role="article" style={layoutStyles.column}>
      <AttachedBook book={book} onPress={() => pushScreen('BookDetail', { bookId: book.id })} />
      <View style={layoutStyles.row}>
        <Text variant="captionStrong">
          {t('catalogModeration.readerCount', { count: readerCount })}
        </Text>
        <Button
          size="small"
          icon={BookPlus}
          label={t('catalogModeration.addToCatalog')}
          onPress={() => pushScreen('CorrectBook', { bookId: book.id, fields: book })}
          style={layoutStyles.trailing}
        />
      </View>
    </Card>
  );
}

function MissingBookList(): ReactElement {
  const { t } = useTranslation();
  const query = useMissingBooksQuery();
  return (
    <PagedList
      query={query}
      items={query.items}
      renderItem={({ item }) => <MissingBookCard {...item} />}
      keyExtractor={({ book }) => book.id}
      skeleton="book"
      empty={
        <EmptyState
          illustration="shelf"
          title={t('catalogModeration.noMissing.title')}
          message={t('catalogModeration.noMissing.message')}
        />
      }
    />
  );
}

/** The moderators' tab of book suggestions and most requested missing books. */
export function CatalogQueue(): ReactElement {
  const { t } = useTranslation();
  const [listName, setListName] = useState<(typeof LIST_NAMES)[number]>('suggestions');
  return (
    <View style={[layoutStyles.fill, layoutStyles.column]}>
      <View>
        <ChipGroup
          scrollable
          label={t('catalogModeration.lists.label')}
          options={LIST_NAMES}
          value={listName}
          getOptionLabel={name => t(`catalogModeration.lists.${name}`)}
          onChange={setListName}
        />
      </View>
      {listName === 'suggestions' ? <SuggestionList /> : <MissingBookList />}
    </View>
  );
}
