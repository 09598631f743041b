import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { ListQuery } from '../../hooks/ui/useListPaging';
import { EmptyState } from '../ui/EmptyState';
import { ErrorState } from '../ui/ErrorState';
import { PostCardSkeleton } from './PostCardSkeleton';

interface PostLoadStateProps {
  query: ListQuery;
  isMissing: boolean;
}

/** What a screen shows instead of a post that is gone, has failed to load or is loading. */
export function PostLoadState({ query, isMissing }: PostLoadStateProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  if (isMissing) {
    return (
      <EmptyState
        illustration="search"
        title={t('post.gone.title')}
        message={t('post.gone.message')}
        action={{ label: t('post.gone.action'), onPress: () => navigation.goBack() }}
      />
    );
  }
  if (query.isPaused || (query.isError && !query.isFetching)) {
    return <ErrorState offline={query.isPaused} onRetry={() => void query.refetch()} />;
  }
  return (
    <View style={styles.skeleton}>
      <PostCardSkeleton />
    </View>
  );
}

const styles = StyleSheet.create({ skeleton: { padding: 16 } });
