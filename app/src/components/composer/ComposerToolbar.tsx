import { countCharacters, MAX_PHOTOS_PER_POST, TEXT_LIMITS } from '@derkenar/contract';
import BookOpen from 'lucide-react-native/icons/book-open';
import Camera from 'lucide-react-native/icons/camera';
import ImageIcon from 'lucide-react-native/icons/image';
import Quote from 'lucide-react-native/icons/quote';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { PhotoPicker } from '../../hooks/photos/usePhotoPicker';
import type { PostDraft } from '../../services/drafts/postDraft';
import { CharacterCounter } from '../ui/CharacterCounter';
import { IconButton } from '../ui/IconButton';
import { Text } from '../ui/Text';

const PHOTO_SOURCES = [
  ['gallery', ImageIcon],
  ['camera', Camera],
] as const;

interface ComposerToolbarProps {
  draft: PostDraft;
  picker: PhotoPicker;
  /** False for a published post, whose photos and book cannot change. */
  canAttach: boolean;
  onAddBook: () => void;
  onAddQuotation: () => void;
}

/** The buttons that add photos, a book and a quotation, and the draft's counters. */
export function ComposerToolbar({
  draft: { text, quotation, photos, book, rating, requiresRating },
  picker,
  canAttach,
  onAddBook,
  onAddQuotation,
}: ComposerToolbarProps): ReactElement {
  const { t } = useTranslation();
  return (
    <View style={styles.row}>
      {canAttach ? (
        <>
          {PHOTO_SOURCES.map(([source, icon]) => (
            <IconButton
              key={source}
              icon={icon}
              variant="tonal"
              label={t(`photos.source.${source}`)}
              disabled={picker.isProcessing || photos.length >= MAX_PHOTOS_PER_POST}
              onPress={() => void picker.pickPhotos(source)}
            />
          ))}
          <IconButton
            icon={BookOpen}
            variant="tonal"
            label={t(book ? 'composer.book.change' : 'composer.book.add')}
            onPress={onAddBook}
          />
          {!quotation && !requiresRating && rating === null && (
            <IconButton
              icon={Quote}
              variant="tonal"
              label={t('quotation.add')}
              onPress={onAddQuotation}
            />
          )}
        </>
      ) : (
        <Text variant="small" tone="secondary" style={styles.note}>
          {t('composer.textOnly')}
        </Text>
      )}
      <View style={styles.counters}>
        <CharacterCounter
          count={countCharacters(quotation?.text ?? text)}
          limit={quotation ? TEXT_LIMITS.quotation : TEXT_LIMITS.post}
        />
        {canAttach && (picker.isProcessing || photos.length > 0) && (
          <Text variant="small" tone="secondary" aria-live="polite">
            {picker.isProcessing
              ? t('composer.processingPhotos')
              : t('composer.photoCount', { number: photos.length, limit: MAX_PHOTOS_PER_POST })}
          </Text>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: 2 },
  note: { flex: 1 },
  counters: { marginLeft: 'auto', alignItems: 'flex-end' },
});
