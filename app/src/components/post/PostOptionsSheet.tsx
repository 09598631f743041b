import type { ExistingUserSummary, Post } from '@derkenar/contract';
import Ban from 'lucide-react-native/icons/ban';
import PenLine from 'lucide-react-native/icons/pen-line';
import Trash from 'lucide-react-native/icons/trash';
import UserRoundMinus from 'lucide-react-native/icons/user-round-minus';
import UserRoundPlus from 'lucide-react-native/icons/user-round-plus';
import VolumeX from 'lucide-react-native/icons/volume-x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAccount } from '../../context/AccountContext';
import { useConfirm } from '../../context/ConfirmDialogContext';
import { usePushScreen } from '../../hooks/feed/usePushScreen';
import { useDeletePostMutation } from '../../hooks/posts/usePostMutations';
import { useToast } from '../../hooks/ui/useToast';
import {
  useBlockMutation,
  useFollowMutation,
  useMuteMutation,
} from '../../hooks/users/useRelationshipMutations';
import { OptionsSheet, type SheetOption } from '../ui/OptionsSheet';

export type PostWithAuthor = Post & { author: ExistingUserSummary };

interface PostOptionsSheetProps {
  post: PostWithAuthor;
  visible: boolean;
  onClose: () => void;
  /** Called when the reader deletes the post or blocks its author. */
  onRemoved?: () => void;
}

/** Edit and delete for an own post; follow, mute and block for another reader's. */
export function PostOptionsSheet({
  post,
  onRemoved,
  ...sheetProps
}: PostOptionsSheetProps): ReactElement {
  const { t } = useTranslation();
  const { showInfo } = useToast();
  const confirm = useConfirm();
  const pushScreen = usePushScreen();
  const { mutate: deletePost } = useDeletePostMutation();
  const { mutate: setFollowState } = useFollowMutation();
  const { mutate: setMute } = useMuteMutation();
  const { mutate: setBlock } = useBlockMutation();
  const { id: userId, displayName: name } = post.author;
  const isOwnPost = useAccount().accountId === userId;
  const isFollowed = post.authorFollowState !== 'none';

  async function confirmRemoval(action: 'delete' | 'block'): Promise<void> {
    const isConfirmed = await confirm({
      title: t(`post.${action}.title`, { name }),
      message: t(`post.${action}.message`),
      confirmLabel: t(`post.${action}.label`),
      destructive: true,
    });
    if (!isConfirmed) return;
    if (action === 'delete') deletePost({ postId: post.id });
    else setBlock({ userId, isBlocked: true });
    onRemoved?.();
  }

  function muteAuthor(): void {
    setMute({ userId, isMuted: true });
    showInfo(t('post.mute.done', { name }), {
      label: t('common.undo'),
      onPress: () => setMute({ userId, isMuted: false }),
    });
  }

  const ownOptions: SheetOption[] = [
    {
      label: t('common.edit'),
      icon: PenLine,
      onPress: () => pushScreen('Composer', { postId: post.id }),
    },
    {
      label: t('post.delete.label'),
      icon: Trash,
      destructive: true,
      onPress: () => void confirmRemoval('delete'),
    },
  ];
  const authorOptions: SheetOption[] = [
    {
      label: t(isFollowed ? 'post.follow.unfollow' : 'post.follow.state.none'),
      icon: isFollowed ? UserRoundMinus : UserRoundPlus,
      onPress: () => setFollowState({ userId, followState: isFollowed ? 'none' : 'active' }),
    },
    {
      label: t('post.mute.label'),
      description: t('post.mute.description'),
      icon: VolumeX,
      onPress: muteAuthor,
    },
    {
      label: t('post.block.label'),
      icon: Ban,
      destructive: true,
      onPress: () => void confirmRemoval('block'),
    },
  ];

  return (
    <OptionsSheet
      title={isOwnPost ? t('post.ownPost') : name}
      options={isOwnPost ? ownOptions : authorOptions}
      {...sheetProps}
    />
  );
}
