import type { Post } from '@derkenar/contract';
import Ban from 'lucide-react-native/icons/ban';
import MessageCircleOff from 'lucide-react-native/icons/message-circle-off';
import PenLine from 'lucide-react-native/icons/pen-line';
import Send from 'lucide-react-native/icons/send';
import Trash from 'lucide-react-native/icons/trash';
import UserRoundMinus from 'lucide-react-native/icons/user-round-minus';
import UserRoundPlus from 'lucide-react-native/icons/user-round-plus';
import VolumeX from 'lucide-react-native/icons/volume-x';
import type { ReactElement } from 'react';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useAccount } from '../../context/AccountContext';
import { useConfirm } from '../../context/ConfirmDialogContext';
import { useClubPostOptions } from '../../hooks/clubs/useClubPostOptions';
import { useReport } from '../../hooks/moderation/useReport';
import { usePushScreen } from '../../hooks/navigation/usePushScreen';
import { useDeletePostMutation } from '../../hooks/posts/usePostMutations';
import { useToast } from '../../hooks/ui/useToast';
import { useBlockMutation, useMuteMutation } from '../../hooks/users/useRelationshipMutations';
import { useToggleFollow } from '../../hooks/users/useToggleFollow';
import { SendToChatSheet } from '../chat/SendToChatSheet';
import { OptionsSheet, type SheetOption } from '../ui/OptionsSheet';
import { CommentPolicySheet } from './CommentPolicySheet';

const FOLLOW_LABEL_KEYS = {
  none: 'post.follow.state.none',
  requested: 'post.follow.withdraw',
  active: 'post.follow.unfollow',
} as const;

interface PostOptionsSheetProps {
  post: Post;
  visible: boolean;
  onClose: () => void;
  /** Called when the reader deletes the post or blocks its author. */
  onRemoved?: () => void;
}

/** The actions of a post's author, of any other reader, and of its club's admins. */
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
  const toggleFollow = useToggleFollow();
  const { mutate: setMute } = useMuteMutation();
  const { mutate: setBlock } = useBlockMutation();
  const [isSendSheetVisible, setIsSendSheetVisible] = useState(false);
  const [isPolicySheetVisible, setIsPolicySheetVisible] = useState(false);
  const { getReportOption } = useReport();
  const adminOptions = useClubPostOptions(post, onRemoved);
  const name = post.author.displayName ?? t('post.deletedAuthor');
  const isOwnPost = useAccount().accountId === post.authorId;
  const isFollowed = post.authorFollowState !== 'none';

  async function confirmRemoval(action: 'delete' | 'block', onConfirm: () => void): Promise<void> {
    const isConfirmed = await confirm({
      title: t(`post.${action}.title`, { name }),
      message: t(`post.${action}.message`),
      confirmLabel: t(`post.${action}.label`),
      destructive: true,
    });
    if (!isConfirmed) return;
    onConfirm();
    onRemoved?.();
  }

  function muteAuthor(userId: string): void {
    setMute({ userId, isMuted: true });
    showInfo(t('post.mute.done', { name }), {
      label: t('common.undo'),
      onPress: () => setMute({ userId, isMuted: false }),
    });
  }

  function listAuthorOptions(userId: string): SheetOption[] {
    if (isOwnPost) {
      return [
        {
          label: t('common.edit'),
          icon: PenLine,
          onPress: () => pushScreen('Composer', { postId: post.id }),
        },
        {
          label: t('account.commentPolicy.title'),
          icon: MessageCircleOff,
          onPress: () => setIsPolicySheetVisible(true),
        },
        {
          label: t('post.delete.label'),
          icon: Trash,
          destructive: true,
          onPress: () => void confirmRemoval('delete', () => deletePost({ postId: post.id })),
        },
      ];
    }
    return [
      {
        label: t(FOLLOW_LABEL_KEYS[post.authorFollowState]),
        icon: isFollowed ? UserRoundMinus : UserRoundPlus,
        onPress: () =>
          void toggleFollow({
            id: userId,
            displayName: name,
            followState: post.authorFollowState,
            isPrivate: post.isAuthorPrivate,
          }),
      },
      {
        label: t('post.mute.label'),
        description: t('post.mute.description'),
        icon: VolumeX,
        onPress: () => muteAuthor(userId),
      },
      {
        label: t('post.block.label'),
        icon: Ban,
        destructive: true,
        onPress: () => void confirmRemoval('block', () => setBlock({ userId, isBlocked: true })),
      },
    ];
  }

  const readerOptions: SheetOption[] = [
    { label: t('clubs.posts.sendToChat'), icon: Send, onPress: () => setIsSendSheetVisible(true) },
    ...(post.authorId ? listAuthorOptions(post.authorId) : []),
  ];
  const reportOptions = isOwnPost
    ? []
    : [
        getReportOption({
          targetType: 'post',
          targetId: post.id,
          author: post.isBlocked ? undefined : post.author,
        }),
      ];
  const options = [
    ...(post.isBlocked ? [] : readerOptions),
    ...adminOptions,
    ...reportOptions,
  ].sort((left, right) => Number(!!left.destructive) - Number(!!right.destructive));

  return (
    <>
      <OptionsSheet
        title={isOwnPost ? t('post.ownPost') : name}
        options={options}
        {...sheetProps}
      />
      <CommentPolicySheet
        post={post}
        visible={isPolicySheetVisible}
        onClose={() => setIsPolicySheetVisible(false)}
      />
      <SendToChatSheet
        postId={post.id}
        visible={isSendSheetVisible}
        onClose={() => setIsSendSheetVisible(false)}
      />
    </>
  );
}
