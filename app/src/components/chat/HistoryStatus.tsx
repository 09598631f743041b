import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { useIsOffline } from '../../hooks/network/useIsOffline';
import { EmptyState } from '../ui/EmptyState';
import { ErrorState } from '../ui/ErrorState';
import { SkeletonList } from '../ui/SkeletonList';

interface HistoryStatusProps {
  isEmpty: boolean;
  isReadOnly: boolean;
  hasError: boolean;
  onRetry: () => void;
}

/** What a conversation shows while it has no messages: empty, offline, failed or loading. */
export function HistoryStatus({
  isEmpty,
  isReadOnly,
  hasError,
  onRetry,
}: HistoryStatusProps): ReactElement {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  const loadState =
    hasError || isOffline ? (
      <ErrorState offline={isOffline} onRetry={onRetry} />
    ) : (
      <SkeletonList shape="person" />
    );
  return (
    <ScrollView contentContainerStyle={styles.content}>
      {isEmpty ? (
        <EmptyState
          illustration="messages"
          title={t('chat.empty.title')}
          message={t(isReadOnly ? 'chat.empty.readOnlyMessage' : 'chat.empty.message')}
        />
      ) : (
        loadState
      )}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, justifyContent: 'center', paddingHorizontal: 16 },
});
