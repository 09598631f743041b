import type { Nomination } from '@derkenar/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useNominationMutation } from '../../hooks/poll/usePollMutations';
import { RemovableBookRow } from '../book/RemovableBookRow';
import { Text } from '../ui/Text';

interface NominationRowProps {
  clubId: string;
  nomination: Nomination;
  canWithdraw: boolean;
}

export function NominationRow({
  clubId,
  nomination,
  canWithdraw,
}: NominationRowProps): ReactElement {
  const { t } = useTranslation();
  const mutation = useNominationMutation(clubId);
  const { book, nominatedBy } = nomination;

  return (
    <RemovableBookRow
      book={book}
      removeLabel={t('poll.nominations.withdraw')}
      confirmTitle={t('poll.nominations.withdrawTitle')}
      onRemove={canWithdraw ? () => mutation.mutate({ nomination, isNominated: false }) : undefined}
    >
      {book.pageCount ? (
        <Text variant="caption" tone="secondary">
          {t('statistics.pageCount', { count: book.pageCount })}
        </Text>
      ) : null}
      <Text variant="caption" tone="secondary" numberOfLines={2}>
        {t('common.labelWithValue', {
          label: t('poll.nominations.nominatedBy'),
          value: nominatedBy.displayName ?? '',
        })}
      </Text>
    </RemovableBookRow>
  );
}
