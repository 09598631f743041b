import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useDeleteDraft } from '../../hooks/drafts/useSavedDrafts';
import { usePushScreen } from '../../hooks/navigation/usePushScreen';
import { useFormatters } from '../../hooks/ui/useFormatters';
import type { SavedDraft } from '../../services/drafts/draftStore';
import { getDraftKind } from '../../services/drafts/postDraft';
import { AuthenticatedImage } from '../photo/AuthenticatedImage';
import { PostKindTag } from '../post/PostKindTag';
import { Card } from '../ui/Card';
import { IconButton } from '../ui/IconButton';
import { Text } from '../ui/Text';

/** A saved draft, which opens in the Composer. */
export function DraftCard({ id: draftId, updatedAt, draft }: SavedDraft): ReactElement {
  const { t } = useTranslation();
  const { formatTimeAgo } = useFormatters();
  const pushScreen = usePushScreen();
  const deleteDraft = useDeleteDraft();
  const { text, quotation, photos, book, club } = draft;
  const context = [book?.title, club?.name].filter(Boolean).join(' · ');
  return (
    <View role="article" style={styles.row}>
      <Card
        accessibilityHint={t('drafts.openHint')}
        onPress={() => pushScreen('Composer', { draftId })}
        style={styles.card}
      >
        <View style={[styles.line, styles.header]}>
          <PostKindTag kind={getDraftKind(draft)} />
          <Text variant="small" tone="secondary">
            {formatTimeAgo(updatedAt)}
          </Text>
        </View>
        {quotation?.text ? (
          <Text variant="quote" numberOfLines={3}>
            {quotation.text}
          </Text>
        ) : null}
        {text !== '' && <Text numberOfLines={3}>{text}</Text>}
        {photos.length > 0 && (
          <View style={styles.line}>
            {photos.map(({ uri, altText }, index) => (
              <AuthenticatedImage
                key={uri}
                url={uri}
                accessibilityLabel={
                  altText || t('post.photo.label', { number: index + 1, total: photos.length })
                }
                style={styles.photo}
              />
            ))}
          </View>
        )}
        {context !== '' && (
          <Text variant="captionStrong" tone="secondary" numberOfLines={1}>
            {context}
          </Text>
        )}
      </Card>
      <IconButton
        icon={Trash}
        tone="secondary"
        label={t('drafts.delete')}
        onPress={() => void deleteDraft(draftId)}
        style={styles.deleteButton}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { marginHorizontal: 16, marginVertical: 6 },
  card: { gap: 8 },
  line: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: 8 },
  header: { marginRight: 36 },
  photo: { width: 56, height: 56, borderRadius: 12 },
  deleteButton: { position: 'absolute', top: 7, right: 6 },
});
