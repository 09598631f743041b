import { useShareLink } from '../navigation/useShareLink';
import { useCurrentUser } from './useCurrentUser';

/** Returns a function that opens the share sheet with the link to the reader's own profile. */
export function useInviteFriends(): () => void {
  const shareLink = useShareLink();
  const { handle, displayName } = useCurrentUser();
  return () => shareLink({ name: 'Profile', params: { handle } }, displayName);
}
