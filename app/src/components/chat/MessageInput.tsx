import { countCharacters, TEXT_LIMITS } from '@derkenar/contract';
import BookOpen from 'lucide-react-native/icons/book-open';
import Check from 'lucide-react-native/icons/check';
import ImagePlus from 'lucide-react-native/icons/image-plus';
import SendHorizontal from 'lucide-react-native/icons/send-horizontal';
import X from 'lucide-react-native/icons/x';
import { useEffect, useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type TextInput } from 'react-native';
import { FontScaleLimitContext } from '../../context/FontScaleLimitContext';
import { useMessageEditor, type MessageEditorOptions } from '../../hooks/chat/useMessageEditor';
import { useClubQuery } from '../../hooks/clubs/useClubQueries';
import { useMentionInput } from '../../hooks/composer/useMentionInput';
import { usePhotoPicker } from '../../hooks/photos/usePhotoPicker';
import { createStyles } from '../../hooks/ui/createStyles';
import { useIsLargeText } from '../../hooks/ui/useIsLargeText';
import { createQuote } from '../../services/chat/history';
import { playHaptic } from '../../services/haptics';
import { MAX_BAR_FONT_SCALE } from '../../theme/typography';
import { BookPickerSheet } from '../book/BookPickerSheet';
import { PhotoSourceSheet } from '../photo/PhotoSourceSheet';
import { SpoilerScope } from '../spoiler/SpoilerScope';
import { SpoilerToggle } from '../spoiler/SpoilerToggle';
import { GrowingTextInput } from '../text/GrowingTextInput';
import { MentionSuggestions } from '../text/MentionSuggestions';
import { CharacterCounter } from '../ui/CharacterCounter';
import { FieldError } from '../ui/FieldError';
import { IconButton } from '../ui/IconButton';
import { Text } from '../ui/Text';
import { AttachmentList } from './AttachmentList';
import { useConversationContext } from './ConversationContext';
import { MessageQuote } from './MessageQuote';

const COUNTER_THRESHOLD = TEXT_LIMITS.message * 0.9;
const MAX_PICKED_PHOTOS = 6;
/** The message menu holds the focus until it has closed. */
const FOCUS_DELAY_MS = 280;

/** A request cannot hold a photo. */
export function MessageInput({
  isRequest,
  ...options
}: MessageEditorOptions & { isRequest: boolean }): ReactElement {
  const { t } = useTranslation();
  const isLargeText = useIsLargeText();
  const styles = useStyles();
  const inputRef = useRef<TextInput>(null);
  const [isBookPickerVisible, setIsBookPickerVisible] = useState(false);
  const { conversation } = useConversationContext();
  const clubId = conversation.club?.id;
  const { data: club } = useClubQuery(clubId);
  const { attachments, setAttachments, ...editor } = useMessageEditor(
    options,
    club?.currentBook ?? null,
  );
  // Typed text takes the book button's space.
  const hasBookButton = editor.text === '';
  const mentions = useMentionInput(inputRef, editor.text, editor.setText, clubId);
  const photoPicker = usePhotoPicker({
    maxCount: MAX_PICKED_PHOTOS,
    onPicked: photos => setAttachments([...attachments, ...photos.map(photo => ({ photo }))]),
  });
  const { target, onClearTarget } = options;
  const isEditing = target?.mode === 'edit';
  const characterCount = countCharacters(editor.text);

  useEffect(() => {
    if (!target) return undefined;
    const timer = setTimeout(() => inputRef.current?.focus(), FOCUS_DELAY_MS);
    return () => clearTimeout(timer);
  }, [target]);

  return (
    <>
      {(isRequest || (conversation.isAnnouncement && !isEditing)) && (
        <Text variant="small" tone="secondary" align="center">
          {t(isRequest ? 'chat.request.sentNotice' : 'chat.input.announcementNotice')}
        </Text>
      )}
      <MentionSuggestions users={mentions.suggestions} onSelect={mentions.insertMention} />
      {target && (
        <View style={styles.target}>
          {isEditing ? (
            <Text variant="captionStrong" tone="link" style={styles.fill}>
              {t('chat.input.editing')}
            </Text>
          ) : (
            <FontScaleLimitContext value={MAX_BAR_FONT_SCALE}>
              <MessageQuote quote={createQuote(target.message)} style={styles.fill} />
            </FontScaleLimitContext>
          )}
          <IconButton
            icon={X}
            tone="secondary"
            label={t(isEditing ? 'chat.input.cancelEdit' : 'chat.input.cancelReply')}
            onPress={onClearTarget}
          />
        </View>
      )}
      {!isEditing && (
        <AttachmentList
          attachments={attachments}
          isProcessing={photoPicker.isProcessing}
          onChange={setAttachments}
        />
      )}
      <SpoilerScope control={editor.spoiler} />
      <FieldError message={editor.errorMessage} />
      {characterCount >= COUNTER_THRESHOLD && (
        <CharacterCounter count={characterCount} limit={TEXT_LIMITS.message} ringHidden />
      )}
      <View style={styles.row}>
        {!isEditing && !isRequest && (
          <IconButton
            icon={ImagePlus}
            label={t('chat.input.addPhoto')}
            onPress={photoPicker.openSheet}
          />
        )}
        <View style={styles.field}>
          <GrowingTextInput
            ref={inputRef}
            aria-label={t('chat.input.label')}
            placeholder={t(isLargeText ? 'chat.input.label' : 'chat.input.placeholder')}
            style={styles.input}
            {...mentions.inputProps}
          />
          <SpoilerToggle control={editor.spoiler} />
          {!isEditing && hasBookButton && (
            <IconButton
              icon={BookOpen}
              tone="secondary"
              label={t('chat.input.addBook')}
              onPress={() => setIsBookPickerVisible(true)}
            />
          )}
        </View>
        <IconButton
          icon={isEditing ? Check : SendHorizontal}
          variant="filled"
          label={t(isEditing ? 'common.save' : 'chat.input.send')}
          disabled={!editor.canSubmit || photoPicker.isProcessing}
          onPress={() => {
            playHaptic('impact');
            void editor.submitMessage();
          }}
        />
      </View>
      <PhotoSourceSheet picker={photoPicker} />
      <BookPickerSheet
        visible={isBookPickerVisible}
        onClose={() => setIsBookPickerVisible(false)}
        onSelect={book => setAttachments([...attachments, { book }])}
      />
    </>
  );
}

const useStyles = createStyles(({ colors, sizes, spacing }) => ({
  fill: { flex: 1 },
  target: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs, marginRight: -6 },
  row: { flexDirection: 'row', alignItems: 'flex-end', gap: spacing.xs, marginHorizontal: -6 },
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
    paddingVertical: 10,
  },
}));
