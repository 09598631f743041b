import type { Poll } from '@derkenar/contract';
import type { TFunction } from 'i18next';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useConfirm } from '../../context/ConfirmDialogContext';
import { useServerClock } from '../../hooks/events/useServerClock';
import { useClosePollMutation, useVoteMutation } from '../../hooks/poll/usePollMutations';
import { MINUTE_MS } from '../../utils/dates';
import { joinDetails } from '../../utils/joinDetails';
import { Button } from '../ui/Button';
import { Text } from '../ui/Text';
import { PollOptionRow } from './PollOptionRow';
import { PollWinnerAction } from './PollWinnerAction';

function getRemainingMinutes({ isClosed, closesAt }: Poll, nowMs: number): number {
  if (isClosed) return 0;
  return closesAt ? Math.ceil((Date.parse(closesAt) - nowMs) / MINUTE_MS) : Infinity;
}

function formatRemainingTime(minuteCount: number, t: TFunction): string {
  if (minuteCount === Infinity) return '';
  if (minuteCount <= 0) return t('poll.closed');
  if (minuteCount < 60) return t('poll.minutesLeft', { count: minuteCount });
  const hourCount = Math.round(minuteCount / 60);
  return hourCount < 24
    ? t('poll.hoursLeft', { count: hourCount })
    : t('poll.daysLeft', { count: Math.floor(hourCount / 24) });
}

/** A poll's question and results. Members vote in it; an admin closes it and applies the winner. */
export function PollView({ poll }: { poll: Poll }): ReactElement {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const voteMutation = useVoteMutation();
  const closeMutation = useClosePollMutation();
  const isClosed = useServerClock(nowMs => getRemainingMinutes(poll, nowMs) <= 0);
  const remainingTime = useServerClock(nowMs =>
    formatRemainingTime(getRemainingMinutes(poll, nowMs), t),
  );
  const voteCount = poll.options.reduce((sum, option) => sum + option.voteCount, 0);
  const winningCount = Math.max(1, ...poll.options.map(option => option.voteCount));
  const winners = poll.options.filter(option => isClosed && option.voteCount === winningCount);

  function castVote(optionId: string): void {
    if (optionId !== poll.viewerOptionId) voteMutation.mutate({ poll, optionId });
  }

  async function confirmClosing(): Promise<void> {
    const isConfirmed = await confirm({
      title: t('poll.close.title'),
      message: t('poll.close.message'),
      confirmLabel: t('poll.close.action'),
    });
    if (isConfirmed) closeMutation.mutate(poll);
  }

  return (
    <View style={styles.poll}>
      <Text variant="bodyStrong">{poll.question}</Text>
      <View
        role={isClosed ? 'list' : 'radiogroup'}
        aria-label={poll.question}
        style={styles.options}
      >
        {poll.options.map(option => (
          <PollOptionRow
            key={option.id}
            option={option}
            fraction={option.voteCount / Math.max(voteCount, 1)}
            isSelected={option.id === poll.viewerOptionId}
            isWinner={winners.includes(option)}
            onPress={isClosed ? undefined : () => castVote(option.id)}
          />
        ))}
      </View>
      <View style={styles.footer}>
        <Text variant="caption" tone="secondary" style={styles.status}>
          {joinDetails(t('poll.name'), t('poll.voteCount', { count: voteCount }), remainingTime)}
        </Text>
        {poll.isClubAdmin && !isClosed && (
          <Button
            variant="link"
            size="small"
            label={t('poll.close.action')}
            loading={closeMutation.isPending}
            onPress={() => void confirmClosing()}
            style={styles.closeButton}
          />
        )}
      </View>
      {poll.isClubAdmin &&
        winners.map(option => (
          <PollWinnerAction
            key={option.id}
            poll={poll}
            option={option}
            isTied={winners.length > 1}
          />
        ))}
    </View>
  );
}

const styles = StyleSheet.create({
  poll: { gap: 8 },
  options: { gap: 6 },
  footer: { flexDirection: 'row', alignItems: 'center', gap: 8 },
  status: { flex: 1 },
  closeButton: { marginVertical: -8 },
});
