import Flag from 'lucide-react-native/icons/flag';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { FontScaleLimitContext } from '../../context/FontScaleLimitContext';
import { useAcceptRequestMutation } from '../../hooks/chat/useChatMutations';
import { useConversationRemoval } from '../../hooks/chat/useConversationRemoval';
import type { MessageEditorOptions } from '../../hooks/chat/useMessageEditor';
import { useReport } from '../../hooks/moderation/useReport';
import { createStyles } from '../../hooks/ui/createStyles';
import { formatUserName } from '../../services/chat/messageText';
import type { WriteRestriction } from '../../services/chat/permissions';
import { MAX_BAR_FONT_SCALE } from '../../theme/typography';
import { SuspensionNotice } from '../account/StatusNotices';
import { Button } from '../ui/Button';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';
import { useConversationContext } from './ConversationContext';
import { MessageInput } from './MessageInput';

/** Report names `lastMessageId`, since a report of the reader shows a moderator no message. */
function RequestActions({ lastMessageId }: { lastMessageId?: string }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { conversation } = useConversationContext();
  const { confirmBlock, confirmDeletion } = useConversationRemoval(conversation);
  const { openReport } = useReport();
  const sender = conversation.otherUser?.status === 'deleted' ? null : conversation.otherUser;
  const { mutate: acceptRequest } = useAcceptRequestMutation();
  return (
    <View style={styles.request}>
      <Text variant="bodyStrong" align="center">
        {t('chat.request.title', { name: formatUserName(conversation.otherUser, t) })}
      </Text>
      <Text variant="caption" tone="secondary" align="center">
        {t('chat.request.message')}
      </Text>
      <View style={styles.buttons}>
        {sender && (
          <Button
            variant="danger"
            label={t('post.block.label')}
            onPress={() => void confirmBlock()}
            style={styles.button}
          />
        )}
        <Button
          variant="secondary"
          label={t('common.delete')}
          onPress={() => void confirmDeletion()}
          style={styles.button}
        />
        <Button
          label={t('chat.request.accept')}
          onPress={() => acceptRequest(conversation.id)}
          style={styles.button}
        />
      </View>
      {sender && lastMessageId !== undefined && (
        <Button
          variant="plain"
          size="small"
          icon={Flag}
          label={t('report.action')}
          onPress={() =>
            openReport({ targetType: 'message', targetId: lastMessageId, author: sender })
          }
        />
      )}
    </View>
  );
}

/** The input, or in its place a request's actions or the reason why the viewer cannot write. */
export function ConversationFooter({
  isEmbedded,
  restriction,
  lastMessageId,
  ...editorOptions
}: MessageEditorOptions & {
  isEmbedded: boolean;
  restriction: WriteRestriction;
  lastMessageId?: string;
}): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { request } = useConversationContext().conversation;

  function renderContent(): ReactElement {
    if (request === 'received')
      return (
        <FontScaleLimitContext value={MAX_BAR_FONT_SCALE}>
          <RequestActions lastMessageId={lastMessageId} />
        </FontScaleLimitContext>
      );
    if (restriction === 'suspended') return <SuspensionNotice />;
    const isEditingRequest =
      restriction === 'requestLimit' && editorOptions.target?.mode === 'edit';
    if (!restriction || isEditingRequest)
      return <MessageInput {...editorOptions} isRequest={request === 'sent'} />;
    return (
      <View role="status" style={styles.notice}>
        <Icon icon={Lock} size={16} tone="secondary" />
        <Text variant="caption" tone="secondary" style={styles.noticeText}>
          {t(`chat.restriction.${restriction}`)}
        </Text>
      </View>
    );
  }

  return (
    <View style={[styles.bar, { paddingBottom: (isEmbedded ? 0 : insets.bottom) + 8 }]}>
      {renderContent()}
    </View>
  );
}

const useStyles = createStyles(({ colors, spacing }) => ({
  bar: {
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingTop: spacing.sm,
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.surface,
  },
  notice: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    minHeight: 44,
  },
  noticeText: { flexShrink: 1 },
  request: { gap: 2, paddingTop: spacing.sm },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm, marginTop: 12 },
  button: { flexGrow: 1, minWidth: 84 },
}));
