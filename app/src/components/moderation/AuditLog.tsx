import { REPORT_TARGET_TYPES, type AuditEntry } from '@derkenar/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatDateTime } from '../../hooks/moderation/useFormatDateTime';
import { useAuditLogQuery } from '../../hooks/moderation/useModerationQueries';
import { joinDetails } from '../book/joinDetails';
import { PagedList } from '../layouts/PagedList';
import { EmptyState } from '../ui/EmptyState';
import { ListRow } from '../ui/ListRow';
import { UserAvatar } from '../user/UserAvatar';

function AuditEntryRow({ entry }: { entry: AuditEntry }): ReactElement {
  const { t } = useTranslation();
  const formatInstant = useFormatDateTime();
  const { moderator, action, caseId, subject, createdAt } = entry;
  const targetType = caseId && REPORT_TARGET_TYPES.find(candidate => candidate === subject);
  return (
    <ListRow
      leading={<UserAvatar user={moderator} size={36} />}
      label={joinDetails(
        t(`moderation.outcomes.${action}`),
        targetType ? t(`moderation.targetTypes.${targetType}`) : `“${subject}”`,
      )}
      description={joinDetails(
        moderator.displayName ?? t('post.deletedAuthor'),
        formatInstant(createdAt),
        caseId && `#${caseId}`,
      )}
    />
  );
}

function renderEntry({ item }: { item: AuditEntry }): ReactElement {
  return <AuditEntryRow entry={item} />;
}

export function AuditLog(): ReactElement {
  const { t } = useTranslation();
  const query = useAuditLogQuery();
  return (
    <PagedList
      query={query}
      items={query.items}
      renderItem={renderEntry}
      keyExtractor={entry => entry.id}
      rowLayout="grouped"
      skeleton="person"
      empty={
        <EmptyState
          illustration="feed"
          title={t('moderation.auditLog.emptyTitle')}
          message={t('moderation.auditLog.emptyMessage')}
        />
      }
    />
  );
}
