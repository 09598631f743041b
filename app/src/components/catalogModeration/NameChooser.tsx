import { TEXT_LIMITS } from '@derkenar/contract';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useNameSearchQuery, type NameCandidate } from '../../hooks/books/useCatalogModeration';
import { useFormatEditionCount } from '../../hooks/books/useFormatEditionCount';
import { PagedList } from '../layouts/PagedList';
import { getSearchListProps } from '../library/getSearchListProps';
import { Avatar } from '../ui/Avatar';
import { EmptyState } from '../ui/EmptyState';
import { ListRow } from '../ui/ListRow';
import { SearchField } from '../ui/SearchField';

interface NameChooserProps {
  kind: 'contributor' | 'publisher';
  /** The record whose duplicate is sought. */
  record: NameCandidate;
  onSelect: (candidate: NameCandidate) => void;
}

/** Searches contributors or publishers by name. */
export function NameChooser({ kind, record, onSelect }: NameChooserProps): ReactElement {
  const { t } = useTranslation();
  const formatEditionCount = useFormatEditionCount();
  // Two spellings usually share a person's surname, or a publisher's first word.
  const [text, setText] = useState(
    record.name.split(' ').at(kind === 'contributor' ? -1 : 0) ?? '',
  );
  const search = useNameSearchQuery(kind, text);
  const { query, items } = getSearchListProps(search);
  return (
    <>
      <SearchField
        label={t('catalogModeration.merge.search')}
        maxLength={TEXT_LIMITS.searchQuery}
        value={text}
        onChangeText={setText}
        style={styles.searchField}
      />
      {search.searchText !== '' && (
        <PagedList
          query={query}
          items={items.filter(({ id }) => id !== record.id)}
          renderItem={({ item }) => (
            <ListRow
              leading={<Avatar name={item.name} />}
              label={item.name}
              description={formatEditionCount(item.editionCount)}
              onPress={() => onSelect(item)}
            />
          )}
          keyExtractor={({ id }) => id}
          rowLayout="grouped"
          skeleton="person"
          empty={
            <EmptyState
              illustration="search"
              title={t('catalog.noCandidates.title')}
              message={t('catalog.noCandidates.search')}
            />
          }
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({ searchField: { marginHorizontal: 16, marginBottom: 12 } });
