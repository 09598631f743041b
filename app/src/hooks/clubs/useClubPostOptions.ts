import type { Post } from '@derkenar/contract';
import Pin from 'lucide-react-native/icons/pin';
import PinOff from 'lucide-react-native/icons/pin-off';
import Trash from 'lucide-react-native/icons/trash';
import { useTranslation } from 'react-i18next';
import type { SheetOption } from '../../components/ui/OptionsSheet';
import { useAccount } from '../../context/AccountContext';
import { useDeletePostMutation } from '../posts/usePostMutations';
import { useToast } from '../ui/useToast';
import { useClubStateMutation } from './useClubMutations';
import { useClubQuery } from './useClubQueries';
import { useConfirmClubAction } from './useConfirmClubAction';

/** Returns a club admin's options for a post: pin or unpin, and remove. Others get none. */
export function useClubPostOptions(post: Post, onRemoved?: () => void): SheetOption[] {
  const { t } = useTranslation();
  const { accountId } = useAccount();
  const { showSuccess } = useToast();
  const confirmAction = useConfirmClubAction();
  const { mutate: setClubState } = useClubStateMutation();
  const { mutate: deletePost } = useDeletePostMutation();
  const clubId = post.isClubAdmin ? post.club?.id : undefined;
  const { data: club } = useClubQuery(clubId);
  if (!clubId) return [];

  function removePost(): void {
    deletePost({ postId: post.id });
    onRemoved?.();
  }

  const pinOption: SheetOption =
    club?.pinnedPostId === post.id
      ? {
          label: t('clubs.posts.unpin'),
          icon: PinOff,
          onPress: () => setClubState({ clubId, pinnedPostId: null }),
        }
      : {
          label: t('clubs.posts.pin'),
          icon: Pin,
          onPress: () =>
            setClubState(
              { clubId, pinnedPostId: post.id },
              { onSuccess: () => showSuccess(t('clubs.posts.pinDone')) },
            ),
        };
  const removeOption: SheetOption = {
    label: t('clubs.confirm.removePost.label'),
    icon: Trash,
    destructive: true,
    onPress: () => confirmAction('removePost', removePost),
  };
  return [
    ...(club?.isArchived ? [] : [pinOption]),
    ...(post.authorId === accountId ? [] : [removeOption]),
  ];
}
