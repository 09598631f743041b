import { commentTextSchema, countCharacters, TEXT_LIMITS, type Post } from '@derkenar/contract';
import Check from 'lucide-react-native/icons/check';
import MessageCircleOff from 'lucide-react-native/icons/message-circle-off';
import PenLine from 'lucide-react-native/icons/pen-line';
import Reply from 'lucide-react-native/icons/reply';
import SendHorizontal from 'lucide-react-native/icons/send-horizontal';
import X from 'lucide-react-native/icons/x';
import type { ReactElement, RefObject } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type TextInput } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useIsSuspended } from '../../hooks/account/useAccountStatus';
import type { CommentEditor } from '../../hooks/comments/useCommentEditor';
import { useMentionInput } from '../../hooks/composer/useMentionInput';
import { createStyles } from '../../hooks/ui/createStyles';
import { validateText } from '../../services/validation/validateText';
import { SuspensionNotice } from '../account/StatusNotices';
import { SpoilerScope } from '../spoiler/SpoilerScope';
import { SpoilerToggle } from '../spoiler/SpoilerToggle';
import { GrowingTextInput } from '../text/GrowingTextInput';
import { MentionSuggestions } from '../text/MentionSuggestions';
import { Banner } from '../ui/Banner';
import { CharacterCounter } from '../ui/CharacterCounter';
import { FieldError } from '../ui/FieldError';
import { Icon } from '../ui/Icon';
import { IconButton } from '../ui/IconButton';
import { Text } from '../ui/Text';

const COUNTER_THRESHOLD = TEXT_LIMITS.comment * 0.8;

interface CommentInputProps {
  post: Post | undefined;
  editor: CommentEditor;
  inputRef: RefObject<TextInput | null>;
  autoFocus?: boolean;
}

/** The bar at the bottom of a post, for a new comment, a reply or an edit. */
export function CommentInput({
  post,
  editor,
  inputRef,
  autoFocus,
}: CommentInputProps): ReactElement | null {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { text, replyTarget, isEditing, spoiler } = editor;
  const mentions = useMentionInput(inputRef, text, editor.setText, post?.club?.id);
  const { isValid, errorMessage } = validateText(commentTextSchema, text);
  const isSuspended = useIsSuspended();
  const characterCount = countCharacters(text);
  const name = replyTarget?.author.displayName ?? t('post.deletedAuthor');

  const barStyle = [styles.bar, { paddingBottom: insets.bottom + 8 }];
  // The author can still edit an earlier comment, and text that is being typed stays reachable.
  const canReplaceInput = !isEditing && text === '';
  const policyNotice = post && !post.canComment && post.commentPolicy !== 'everyone' && (
    <Banner
      icon={MessageCircleOff}
      title={t(`account.commentPolicy.limits.${post.commentPolicy}`)}
    />
  );

  if (isSuspended)
    return (
      <View style={barStyle}>
        <SuspensionNotice />
      </View>
    );
  if (canReplaceInput && post?.status === 'hidden') return null;
  if (canReplaceInput && policyNotice) return <View style={barStyle}>{policyNotice}</View>;
  return (
    <View style={barStyle}>
      {policyNotice}
      <MentionSuggestions users={mentions.suggestions} onSelect={mentions.insertMention} />
      {(isEditing || replyTarget) && (
        <View style={styles.target}>
          <Icon icon={isEditing ? PenLine : Reply} size={16} tone="secondary" />
          <Text variant="caption" tone="secondary" numberOfLines={1} style={styles.targetLabel}>
            {isEditing ? t('comments.editing') : t('comments.replyingTo', { name })}
          </Text>
          <IconButton
            icon={X}
            tone="secondary"
            label={t(isEditing ? 'comments.cancelEdit' : 'comments.cancelReply')}
            onPress={editor.clearTarget}
          />
        </View>
      )}
      <SpoilerScope control={spoiler} />
      <FieldError message={errorMessage} />
      {characterCount >= COUNTER_THRESHOLD && (
        <CharacterCounter count={characterCount} limit={TEXT_LIMITS.comment} ringHidden />
      )}
      <View style={styles.row}>
        <View style={styles.field}>
          <GrowingTextInput
            ref={inputRef}
            autoFocus={autoFocus}
            aria-label={t('comments.inputLabel')}
            placeholder={t('comments.placeholder')}
            style={styles.input}
            {...mentions.inputProps}
          />
          <SpoilerToggle control={spoiler} />
        </View>
        <IconButton
          icon={isEditing ? Check : SendHorizontal}
          variant="filled"
          label={t(isEditing ? 'common.save' : 'comments.send')}
          disabled={!isValid || editor.isSubmitting || !!spoiler.errorMessage}
          onPress={() => void editor.submitText()}
        />
      </View>
    </View>
  );
}

const useStyles = createStyles(({ colors, sizes, spacing }) => ({
  bar: {
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingTop: spacing.sm,
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.surface,
  },
  target: { flexDirection: 'row', alignItems: 'center', gap: 6, marginVertical: -spacing.sm },
  targetLabel: { flex: 1 },
  row: { flexDirection: 'row', alignItems: 'flex-end', gap: spacing.sm },
  field: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'flex-end',
    borderRadius: sizes.touchTarget / 2,
    backgroundColor: colors.input,
  },
  input: {
    flex: 1,
    minHeight: sizes.touchTarget,
    maxHeight: 136,
    paddingLeft: spacing.md,
    paddingRight: spacing.sm,
    paddingVertical: 10,
  },
}));
