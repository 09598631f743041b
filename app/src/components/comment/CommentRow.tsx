import MessageCircleOff from 'lucide-react-native/icons/message-circle-off';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useAccount } from '../../context/AccountContext';
import { useConfirm } from '../../context/ConfirmDialogContext';
import { useDeleteCommentMutation } from '../../hooks/comments/useCommentMutations';
import type { ThreadComment } from '../../hooks/comments/useCommentsQuery';
import { useReport } from '../../hooks/moderation/useReport';
import { createStyles } from '../../hooks/ui/createStyles';
import { HiddenNotice } from '../account/StatusNotices';
import { AuthorHeader } from '../post/AuthorHeader';
import { DraftFooter } from '../post/DraftFooter';
import { EditedMark } from '../post/EditedMark';
import { SpoilerGate } from '../spoiler/SpoilerGate';
import { RichText } from '../text/RichText';
import { Card } from '../ui/Card';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';
import { TextAction } from '../ui/TextAction';

const COLLAPSED_LINE_COUNT = 8;
const AVATAR_SIZE = 34;
const REPLY_AVATAR_SIZE = 28;
const AVATAR_GAP = 10;

interface CommentRowProps {
  comment: ThreadComment;
  /** True for the post's author and its club's admins. */
  canModerate: boolean;
  canReply: boolean;
  isHighlighted: boolean;
  onReply: (comment: ThreadComment) => void;
  onEdit: (comment: ThreadComment) => void;
}

/** A comment, or an indented reply, with the actions that the viewer may take on it. */
export const CommentRow = memo(function CommentRow({
  comment,
  canModerate,
  canReply,
  isHighlighted,
  onReply,
  onEdit,
}: CommentRowProps): ReactElement {
  const { t } = useTranslation();
  const { accountId } = useAccount();
  const { mutate: deleteComment } = useDeleteCommentMutation();
  const confirm = useConfirm();
  const styles = useStyles();
  const { openReport } = useReport();
  const isHidden = comment.status === 'hidden';
  const isReply = comment.parentId !== null;
  const isOwnComment = comment.authorId === accountId;
  const avatarSize = isReply ? REPLY_AVATAR_SIZE : AVATAR_SIZE;

  async function confirmDeletion(): Promise<void> {
    const isConfirmed = await confirm({
      title: t('comments.delete.title'),
      message: t('comments.delete.message'),
      confirmLabel: t('common.delete'),
      destructive: true,
    });
    if (isConfirmed) deleteComment({ postId: comment.postId, commentId: comment.id });
  }

  const actions = (
    <View style={styles.actions}>
      {canReply && !comment.isBlocked && !isHidden && (
        <TextAction label={t('comments.reply')} onPress={() => onReply(comment)} />
      )}
      {isOwnComment && (
        <TextAction label={t('common.edit')} tone="secondary" onPress={() => onEdit(comment)} />
      )}
      {(isOwnComment || canModerate) && (
        <TextAction
          label={t('common.delete')}
          tone="secondary"
          onPress={() => void confirmDeletion()}
        />
      )}
      {!isOwnComment && (
        <TextAction
          label={t('report.action')}
          tone="secondary"
          onPress={() =>
            openReport({
              targetType: 'comment',
              targetId: comment.id,
              author: comment.isBlocked ? undefined : comment.author,
            })
          }
        />
      )}
    </View>
  );

  return (
    <View
      role="article"
      aria-label={t(isReply ? 'comments.replyLabel' : 'comments.commentLabel')}
      style={[styles.row, isHighlighted && styles.highlighted]}
    >
      <View style={[styles.content, isReply && styles.reply]}>
        <AuthorHeader
          author={comment.author}
          createdAt={comment.createdAt}
          avatarSize={avatarSize}
        />
        <View style={{ marginLeft: avatarSize + AVATAR_GAP }}>
          <SpoilerGate kind="comment" item={comment}>
            <RichText text={comment.text} lineCount={COLLAPSED_LINE_COUNT} />
          </SpoilerGate>
          {comment.editedAt !== null && <EditedMark />}
          {isHidden && <HiddenNotice targetType="comment" style={styles.notice} />}
          {comment.draft ? (
            <DraftFooter draft={comment.draft} onEdit={() => onEdit(comment)} />
          ) : (
            actions
          )}
        </View>
      </View>
    </View>
  );
});

/** Shown above replies whose comment is deleted or not visible. */
export function MissingCommentRow(): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Card variant="inset" style={styles.missing}>
      <Icon icon={MessageCircleOff} size={18} tone="secondary" />
      <Text variant="caption" tone="secondary" style={styles.missingText}>
        {t('comments.missingParent')}
      </Text>
    </Card>
  );
}

const useStyles = createStyles(({ colors, radii, spacing }) => ({
  row: { marginHorizontal: spacing.sm, paddingHorizontal: 12, borderRadius: radii.md },
  highlighted: { backgroundColor: colors.unreadSurface },
  content: { paddingTop: spacing.xs },
  reply: {
    marginLeft: AVATAR_SIZE / 2 - 1,
    paddingLeft: spacing.md,
    borderLeftWidth: 2,
    borderLeftColor: colors.border,
  },
  actions: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 12, marginLeft: -2 },
  missing: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    marginHorizontal: spacing.md,
    marginVertical: spacing.xs,
  },
  notice: { marginTop: spacing.sm },
  missingText: { flex: 1 },
}));
