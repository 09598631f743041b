import type { ReactElement } from 'react';
import { ScrollView } from 'react-native';
import { createStyles } from '../../hooks/ui/createStyles';
import type { ListQuery } from '../../hooks/ui/useListPaging';
import { ApiError } from '../../services/api/errors';
import { PagedListStatus } from './PagedListStatus';
import { Screen } from './Screen';
import { ScreenHeader } from './ScreenHeader';
import type { SkeletonShape } from '../ui/SkeletonList';

interface DetailScreenFallbackProps {
  title: string;
  query: ListQuery & { error: Error | null };
  skeleton: SkeletonShape;
  /** Shown when the server refuses the request: the item is absent, hidden or wrongly named. */
  notFound: ReactElement;
  onBack: () => void;
}

/** A detail screen whose item is loading, unreachable or not found. */
export function DetailScreenFallback({
  title,
  query,
  skeleton,
  notFound,
  onBack,
}: DetailScreenFallbackProps): ReactElement {
  const styles = useStyles();
  const isRefused = query.error instanceof ApiError && query.error.isRefusal;
  return (
    <Screen>
      <ScreenHeader title={title} onBack={onBack} />
      <ScrollView contentContainerStyle={styles.content}>
        {isRefused ? (
          notFound
        ) : (
          <PagedListStatus query={query} skeleton={skeleton} empty={notFound} hasItems={false} />
        )}
      </ScrollView>
    </Screen>
  );
}

const useStyles = createStyles(({ spacing }) => ({ content: { padding: spacing.md } }));
