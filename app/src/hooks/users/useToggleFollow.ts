import type { UserListItem } from '@derkenar/contract';
import { useTranslation } from 'react-i18next';
import { useConfirm } from '../../context/ConfirmDialogContext';
import { useFollowMutation } from './useRelationshipMutations';

export type FollowTarget = Pick<UserListItem, 'id' | 'displayName' | 'followState'> & {
  isPrivate?: boolean;
};

/** Returns a function that follows, requests, withdraws a request or unfollows. */
export function useToggleFollow(): (user: FollowTarget) => Promise<void> {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const { mutate: setFollowState } = useFollowMutation();
  return async ({ id: userId, displayName: name, followState, isPrivate }) => {
    if (followState === 'none') {
      setFollowState({ userId, followState: isPrivate ? 'requested' : 'active' });
      return;
    }
    // Following a private account again needs its approval, so this cannot be undone.
    const isConfirmed =
      !(isPrivate && followState === 'active') ||
      (await confirm({
        title: t('post.follow.confirmTitle'),
        message: t('post.follow.confirmMessage', { name }),
        confirmLabel: t('post.follow.unfollow'),
        destructive: true,
      }));
    if (isConfirmed) setFollowState({ userId, followState: 'none' });
  };
}
