import type { ExistingUserSummary } from '@derkenar/contract';
import { useTranslation } from 'react-i18next';
import { useConfirm } from '../../context/ConfirmDialogContext';
import { useFollowerMutation } from './useRelationshipMutations';

/** Returns a function that removes a follower after a confirmation. */
export function useRemoveFollower(): (follower: ExistingUserSummary) => Promise<void> {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const { mutate: setFollower } = useFollowerMutation();
  return async ({ id: userId, displayName: name }) => {
    const isConfirmed = await confirm({
      title: t('people.removeFollower.title'),
      message: t('people.removeFollower.message', { name }),
      confirmLabel: t('people.removeFollower.action'),
      destructive: true,
    });
    if (isConfirmed) setFollower({ userId, isApproved: false });
  };
}
