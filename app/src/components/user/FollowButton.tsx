import Clock from 'lucide-react-native/icons/clock';
import UserRoundCheck from 'lucide-react-native/icons/user-round-check';
import UserRoundPlus from 'lucide-react-native/icons/user-round-plus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { StyleProp, ViewStyle } from 'react-native';
import { useAccount } from '../../context/AccountContext';
import { useToggleFollow, type FollowTarget } from '../../hooks/users/useToggleFollow';
import { playHaptic } from '../../services/haptics';
import { Button } from '../ui/Button';
import { IconButton } from '../ui/IconButton';

const STATE_ICONS = { none: UserRoundPlus, requested: Clock, active: UserRoundCheck };

interface FollowButtonProps {
  user: FollowTarget;
  /** Shows an icon instead of the label. */
  isCompact?: boolean;
  size?: 'small' | 'medium';
  /** The look before following. */
  variant?: 'primary' | 'tonal';
  onFollow?: () => void;
  style?: StyleProp<ViewStyle>;
}

/** Follows, requests, withdraws or unfollows. Renders nothing for the viewer's own account. */
export function FollowButton({
  user,
  isCompact,
  size = 'small',
  variant = 'primary',
  onFollow,
  style,
}: FollowButtonProps): ReactElement | null {
  const { t } = useTranslation();
  const { accountId } = useAccount();
  const toggleFollow = useToggleFollow();
  const { displayName, followState } = user;
  if (user.id === accountId) return null;

  function handlePress(): void {
    playHaptic('impact');
    if (followState === 'none') onFollow?.();
    void toggleFollow(user);
  }

  const label = t(`post.follow.state.${followState}`);
  const accessibleName = t('common.labelWithValue', { label, value: displayName });
  if (isCompact) {
    return (
      <IconButton
        icon={STATE_ICONS[followState]}
        variant="tonal"
        label={accessibleName}
        onPress={handlePress}
        style={style}
      />
    );
  }
  return (
    <Button
      label={label}
      aria-label={accessibleName}
      size={size}
      variant={followState === 'none' ? variant : 'secondary'}
      onPress={handlePress}
      style={style}
    />
  );
}
