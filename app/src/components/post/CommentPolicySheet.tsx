import { COMMENT_POLICIES, type Post } from '@derkenar/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useCommentPolicyMutation } from '../../hooks/posts/usePostMutations';
import { useToast } from '../../hooks/ui/useToast';
import { OptionsSheet } from '../ui/OptionsSheet';
import type { SheetProps } from '../ui/Sheet';

/** The author's choice of who can comment on a post. */
export function CommentPolicySheet({
  post,
  ...sheetProps
}: Pick<SheetProps, 'visible' | 'onClose'> & { post: Post }): ReactElement {
  const { t } = useTranslation();
  const { showSuccess } = useToast();
  const { mutate } = useCommentPolicyMutation();
  const options = COMMENT_POLICIES.map(commentPolicy => ({
    label: t(`account.commentPolicy.options.${commentPolicy}`),
    selected: commentPolicy === post.commentPolicy,
    onPress: () =>
      mutate(
        { postId: post.id, commentPolicy },
        { onSuccess: () => showSuccess(t('account.commentPolicy.saved')) },
      ),
  }));
  return (
    <OptionsSheet title={t('account.commentPolicy.title')} options={options} {...sheetProps} />
  );
}
