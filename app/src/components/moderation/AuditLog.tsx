import { REPORT_TARGET_TYPES, type AuditEntry } from '@derkenar/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatDateTime } from '../../hooks/moderation/useFormatDateTime';
import { useAuditLogQuery } from '../../hooks/moderation/useModerationQueries';
import { joinDetails } from '../../utils/joinDetails';
import { PagedList } from '../layouts/PagedList';
import { EmptyState } from '../ui/EmptyState';
import { ListRow } from '../ui/ListRow';
import { UserAvatar } from '../user/UserAvatar';

function AuditEntryRow({ entry }: { entry: AuditEntry }): ReactElement {
  const { t } = useTranslation();
  const formatInstant = useFormatDateTime();
  const { moderator, action, subject, affectedUser, reason, suspensionDays, createdAt } = entry;
  const targetType = affectedUser && REPORT_TARGET_TYPES.find(candidate => candidate === subject);
  const reader = affectedUser?.handle ? `@${affectedUser.handle}` : t('post.deletedAuthor');
  const duration = suspensionDays
    ? t('moderation.decision.days', { count: suspensionDays })
    : t('moderation.decision.indefinite');
  const lines = [
    affectedUser && `${t('moderation.auditLog.reader')}: ${reader}`,
    action === 'suspend' && `${t('moderation.decision.duration')}: ${duration}`,
    reason && `${t('moderation.decision.reason')}: ${reason}`,
    joinDetails(moderator.displayName ?? t('post.deletedAuthor'), formatInstant(createdAt)),
  ];
  return (
    <ListRow
      leading={<UserAvatar user={moderator} size={36} />}
      label={joinDetails(
        t(`moderation.outcomes.${action}`),
        targetType ? t(`moderation.targetTypes.${targetType}`) : `“${subject}”`,
      )}
      description={lines.filter(Boolean).join('\n')}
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
