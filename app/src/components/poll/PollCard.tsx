import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { usePollQuery } from '../../hooks/poll/usePollQueries';
import { createStyles } from '../../hooks/ui/createStyles';
import { Button } from '../ui/Button';
import { Skeleton } from '../ui/Skeleton';
import { Text } from '../ui/Text';
import { PollView } from './PollView';

/** A live poll, question included, on its own surface so that it is legible in any chat bubble. */
export function PollCard({ pollId }: { pollId: string }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { data: poll, isPaused, isFetching, isError, refetch } = usePollQuery(pollId);

  function renderContent(): ReactElement {
    if (poll) return <PollView key={poll.id} poll={poll} />;
    if (isPaused) return <Text tone="secondary">{t('poll.offline')}</Text>;
    if (isFetching || !isError) return <Skeleton height={150} radius={12} />;
    return (
      <>
        <Text tone="secondary">{t('poll.loadFailed')}</Text>
        <Button
          variant="link"
          size="small"
          label={t('common.retry')}
          onPress={() => void refetch()}
        />
      </>
    );
  }

  return <View style={styles.card}>{renderContent()}</View>;
}

const useStyles = createStyles(({ colors }) => ({
  card: {
    width: 280,
    maxWidth: '100%',
    padding: 8,
    borderRadius: 14,
    backgroundColor: colors.surface,
  },
}));
