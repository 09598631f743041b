import { TEXT_LIMITS } from '@derkenar/contract';
import Check from 'lucide-react-native/icons/check';
import Plus from 'lucide-react-native/icons/plus';
import X from 'lucide-react-native/icons/x';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { createStyles } from '../../hooks/ui/createStyles';
import type { PostDraft } from '../../services/drafts/postDraft';
import { altTextSchema, validateText } from '../../services/validation/validateText';
import { MAX_BAR_FONT_SCALE } from '../../theme/typography';
import { AuthenticatedImage } from '../photo/AuthenticatedImage';
import { Button } from '../ui/Button';
import { Icon } from '../ui/Icon';
import { Pressable } from '../ui/Pressable';
import { Sheet } from '../ui/Sheet';
import { Text } from '../ui/Text';
import { TextField } from '../ui/TextField';

interface ComposerPhotosProps {
  photos: PostDraft['photos'];
  onChange: (photos: PostDraft['photos']) => void;
}

/** The draft's photos in two columns, each with buttons to remove and to describe it. */
export function ComposerPhotos({ photos, onChange }: ComposerPhotosProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const [sheet, setSheet] = useState({ photoIndex: 0, visible: false });
  const describedPhoto = photos[sheet.photoIndex];

  function closeSheet(): void {
    setSheet({ ...sheet, visible: false });
  }

  function setAltText(altText: string): void {
    onChange(photos.map(photo => (photo === describedPhoto ? { ...photo, altText } : photo)));
  }

  return (
    <View style={styles.grid}>
      {photos.map((photo, index) => (
        <View key={index} style={styles.cell}>
          <View style={styles.tile}>
            <AuthenticatedImage
              url={photo.uri}
              accessibilityLabel={photo.altText}
              style={StyleSheet.absoluteFill}
            />
            <Pressable
              aria-label={t('composer.removePhoto', { number: index + 1 })}
              onPress={() => onChange(photos.filter(item => item !== photo))}
              style={[styles.control, styles.removeButton]}
            >
              <View style={styles.badge}>
                <Icon icon={X} size={16} tone="onHero" />
              </View>
            </Pressable>
            <Pressable
              aria-label={t('composer.altText.edit', { number: index + 1 })}
              onPress={() => setSheet({ photoIndex: index, visible: true })}
              style={styles.control}
            >
              <View style={[styles.badge, styles.labelledBadge]}>
                <Icon icon={photo.altText ? Check : Plus} size={14} tone="onHero" />
                <Text
                  variant="smallStrong"
                  tone="onHero"
                  maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
                >
                  {t('composer.altText.badge')}
                </Text>
              </View>
            </Pressable>
          </View>
        </View>
      ))}
      {describedPhoto && (
        <Sheet title={t('composer.altText.title')} visible={sheet.visible} onClose={closeSheet}>
          <TextField
            multiline
            label={t('composer.altText.label')}
            hint={t('composer.altText.hint')}
            value={describedPhoto.altText}
            error={validateText(altTextSchema, describedPhoto.altText).errorMessage}
            characterLimit={TEXT_LIMITS.altText}
            onChangeText={setAltText}
          />
          <Button label={t('common.done')} onPress={closeSheet} style={styles.doneButton} />
        </Sheet>
      )}
    </View>
  );
}

const useStyles = createStyles(({ colors, radii, spacing }) => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -spacing.xs },
  cell: { width: '50%', padding: spacing.xs },
  tile: {
    aspectRatio: 1,
    justifyContent: 'space-between',
    borderRadius: radii.md,
    backgroundColor: colors.illustrationSurface,
    overflow: 'hidden',
  },
  control: { alignSelf: 'flex-start', padding: spacing.sm },
  removeButton: { alignSelf: 'flex-end' },
  badge: { padding: 6, borderRadius: radii.pill, backgroundColor: colors.hero },
  labelledBadge: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs, paddingRight: 10 },
  doneButton: { marginTop: spacing.md },
}));
