import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';
import { useTheme } from '../../context/ThemeContext';
import { createStyles } from '../../hooks/ui/createStyles';
import type { ListQuery } from '../../hooks/ui/useListPaging';
import { Button } from '../ui/Button';
import { ErrorState } from '../ui/ErrorState';
import { SkeletonList, type SkeletonShape } from '../ui/SkeletonList';
import { Text } from '../ui/Text';

export interface PagedListStatusProps {
  query: ListQuery;
  skeleton: SkeletonShape;
  /** Shown when the query succeeded without items; usually an EmptyState. */
  empty: ReactElement | null;
  hasItems: boolean;
}

/** What PagedList shows after its rows: the state of the first page, or of the next one. */
export function PagedListStatus({
  query,
  skeleton,
  empty,
  hasItems,
}: PagedListStatusProps): ReactElement | null {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const styles = useStyles();
  const { isPending, isError, isFetching, isPaused } = query;

  if (isPending || (isError && !hasItems)) {
    const isLoading = !isPaused && (isPending || isFetching);
    return isLoading ? (
      <SkeletonList shape={skeleton} />
    ) : (
      <ErrorState offline={isPaused} onRetry={() => void query.refetch()} />
    );
  }
  if (!query.hasNextPage) return hasItems ? null : empty;

  const hasFailed = query.isFetchNextPageError && !isFetching && !isPaused;
  return (
    <View style={styles.nextPage}>
      {isPaused || hasFailed ? (
        <Text variant="caption" tone="secondary" align="center">
          {t(isPaused ? 'common.offline.nextPage' : 'common.error.nextPage')}
        </Text>
      ) : (
        <ActivityIndicator aria-label={t('common.loading')} color={colors.primary} />
      )}
      {hasFailed && (
        <Button
          variant="secondary"
          size="small"
          label={t('common.retry')}
          onPress={() => void query.fetchNextPage?.()}
        />
      )}
    </View>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  nextPage: { alignItems: 'center', gap: spacing.xs, paddingVertical: spacing.md },
}));
