import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, ScrollView, View } from 'react-native';
import type { Attachment } from '../../hooks/chat/useMessageEditor';
import { createStyles } from '../../hooks/ui/createStyles';
import { BookCover } from '../book/BookCover';
import { AuthenticatedImage } from '../photo/AuthenticatedImage';
import { Icon } from '../ui/Icon';
import { Pressable } from '../ui/Pressable';

interface AttachmentListProps {
  attachments: Attachment[];
  isProcessing: boolean;
  onChange: (attachments: Attachment[]) => void;
}

/** The photos and books that wait above the input. A press removes one. */
export function AttachmentList({
  attachments,
  isProcessing,
  onChange,
}: AttachmentListProps): ReactElement | null {
  const { t } = useTranslation();
  const styles = useStyles();
  if (attachments.length === 0 && !isProcessing) return null;
  return (
    <ScrollView horizontal keyboardShouldPersistTaps="always" contentContainerStyle={styles.row}>
      {attachments.map((item, index) => (
        <Pressable
          key={index}
          aria-label={
            'photo' in item
              ? t('chat.input.removePhoto', { number: index + 1 })
              : t('common.labelWithValue', {
                  label: t('chat.input.removeBook'),
                  value: item.book.title,
                })
          }
          onPress={() => onChange(attachments.filter(other => other !== item))}
        >
          {'photo' in item ? (
            <AuthenticatedImage url={item.photo.uri} accessibilityLabel="" style={styles.photo} />
          ) : (
            <BookCover
              title={item.book.title}
              author={item.book.authors[0]}
              coverUrl={item.book.coverUrl}
              width={50}
            />
          )}
          <View style={styles.remove}>
            <Icon icon={X} size={12} tone="onPrimary" />
          </View>
        </Pressable>
      ))}
      {isProcessing && <ActivityIndicator aria-label={t('common.loading')} style={styles.photo} />}
    </ScrollView>
  );
}

const useStyles = createStyles(({ colors, radii }) => ({
  row: { gap: 12, paddingTop: 6, paddingRight: 6 },
  photo: { width: 75, height: 75, borderRadius: 12, backgroundColor: colors.illustrationSurface },
  remove: {
    position: 'absolute',
    top: -6,
    right: -6,
    padding: 4,
    borderRadius: radii.pill,
    backgroundColor: colors.primary,
  },
}));
