import type { UserSummary } from '@derkenar/contract';
import { memo, type ReactElement } from 'react';
import { useImageSource } from '../../hooks/photos/useImageSource';
import { Avatar } from '../ui/Avatar';

/** A reader's photo or initials. A deleted reader has neither, and gets the anonymous figure. */
export const UserAvatar = memo(function UserAvatar({
  user,
  size,
}: {
  user: UserSummary;
  size?: number;
}): ReactElement {
  return (
    <Avatar name={user.displayName ?? ''} size={size} source={useImageSource(user.avatarUrl)} />
  );
});
