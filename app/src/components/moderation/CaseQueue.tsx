import type { ModerationCase } from '@derkenar/contract';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useCasesQuery, type QueueFilters } from '../../hooks/moderation/useModerationQueries';
import { PagedList } from '../layouts/PagedList';
import { EmptyState } from '../ui/EmptyState';
import { CaseCard } from './CaseCard';
import { QueueFilterBar } from './QueueFilterBar';

function renderCase({ item }: { item: ModerationCase }): ReactElement {
  return <CaseCard key={item.id} moderationCase={item} />;
}

export function CaseQueue(): ReactElement {
  const { t } = useTranslation();
  const [filters, setFilters] = useState<QueueFilters>({ view: 'reports' });
  const query = useCasesQuery(filters);
  const { view, reason, targetType } = filters;
  const isFiltered = Boolean(reason ?? targetType);
  return (
    <PagedList
      query={query}
      items={query.items}
      renderItem={renderCase}
      keyExtractor={item => item.id}
      skeleton="post"
      header={<QueueFilterBar filters={filters} onChange={setFilters} />}
      empty={
        <EmptyState
          illustration={isFiltered ? 'search' : 'feed'}
          title={t(`moderation.queue.emptyTitles.${isFiltered ? 'filtered' : view}`)}
          message={t(
            isFiltered ? 'moderation.queue.noMatches' : `moderation.queue.emptyMessages.${view}`,
          )}
          action={
            isFiltered
              ? { label: t('moderation.queue.clearFilters'), onPress: () => setFilters({ view }) }
              : undefined
          }
        />
      }
    />
  );
}
