import type { UserListItem } from '@derkenar/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { StyleProp, ViewStyle } from 'react-native';
import { useConfirm } from '../../context/ConfirmDialogContext';
import { useAccount } from '../../context/AccountContext';
import { useFollowMutation } from '../../hooks/users/useRelationshipMutations';
import { Button } from '../ui/Button';

interface FollowButtonProps {
  user: Pick<UserListItem, 'id' | 'displayName' | 'followState'> & { isPrivate?: boolean };
  size?: 'small' | 'medium';
  /** The look before following. */
  variant?: 'primary' | 'tonal';
  onFollow?: () => void;
  style?: StyleProp<ViewStyle>;
}

/** Follows, requests, withdraws or unfollows. Renders nothing for the viewer's own account. */
export function FollowButton({
  user,
  size = 'small',
  variant = 'primary',
  onFollow,
  style,
}: FollowButtonProps): ReactElement | null {
  const { t } = useTranslation();
  const { accountId } = useAccount();
  const confirm = useConfirm();
  const { mutate: setFollowState } = useFollowMutation();
  const { id: userId, displayName: name, followState, isPrivate } = user;
  if (userId === accountId) return null;

  async function toggleFollow(): Promise<void> {
    if (followState === 'none') {
      onFollow?.();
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
  }

  const label = t(`post.follow.state.${followState}`);
  return (
    <Button
      label={label}
      aria-label={t('common.labelWithValue', { label, value: name })}
      size={size}
      variant={followState === 'none' ? variant : 'secondary'}
      onPress={() => void toggleFollow()}
      style={style}
    />
  );
}
