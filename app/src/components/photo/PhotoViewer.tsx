import type { Photo } from '@derkenar/contract';
import { StatusBar } from 'expo-status-bar';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import X from 'lucide-react-native/icons/x';
import { useCallback, useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, ScrollView, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useSafeAreaFrame, useSafeAreaInsets } from 'react-native-safe-area-context';
import { scheduleOnRN } from 'react-native-worklets';
import { fitContainer, Gallery, type GalleryRefType } from 'react-native-zoom-toolkit';
import { createStyles } from '../../hooks/ui/createStyles';
import { blackColors } from '../../theme/colors';
import { IconButton } from '../ui/IconButton';
import { ModalOverlay } from '../ui/ModalOverlay';
import { Text } from '../ui/Text';
import { AuthenticatedImage } from './AuthenticatedImage';

const DISMISS_DISTANCE = 120;

/** A published photo, or a local one that has no thumbnail yet. */
export type ViewablePhoto = Pick<Photo, 'url' | 'width' | 'height' | 'altText'> & Partial<Photo>;

interface PhotoViewerProps {
  photos: ViewablePhoto[];
  initialIndex: number;
  onClose: () => void;
}

/** Full-screen photos: swipe to page, pinch or double-tap to zoom, and pull to close. */
export function PhotoViewer({ photos, initialIndex, onClose }: PhotoViewerProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const [{ width, height }, setLayout] = useState(useSafeAreaFrame());
  const galleryRef = useRef<GalleryRefType>(null);
  const [activeIndex, setActiveIndex] = useState(initialIndex);
  const altText = photos[activeIndex]?.altText;

  function showPhoto(index: number): void {
    galleryRef.current?.setIndex(index);
    setActiveIndex(index);
    AccessibilityInfo.announceForAccessibility(
      photos[index]?.altText || t('post.photo.label', { number: index + 1, total: photos.length }),
    );
  }

  const renderPhoto = useCallback(
    (photo: ViewablePhoto) => (
      <AuthenticatedImage
        url={photo.url}
        placeholder={photo.placeholder}
        accessibilityLabel=""
        style={fitContainer(photo.width / photo.height, { width, height })}
      />
    ),
    [width, height],
  );

  return (
    <ModalOverlay label={t('post.photo.viewer')} onRequestClose={onClose}>
      <StatusBar style="light" />
      <GestureHandlerRootView
        style={styles.backdrop}
        onLayout={event => setLayout(event.nativeEvent.layout)}
      >
        <Gallery
          ref={galleryRef}
          data={photos}
          renderItem={renderPhoto}
          initialIndex={initialIndex}
          gap={16}
          tapOnEdgeToItem={false}
          onIndexChange={setActiveIndex}
          onVerticalPull={({ translateY, released }) => {
            'worklet';
            if (released && Math.abs(translateY) > DISMISS_DISTANCE) scheduleOnRN(onClose);
          }}
        />
        <IconButton
          icon={X}
          variant="onHero"
          label={t('common.close')}
          onPress={onClose}
          style={[styles.closeButton, { marginTop: insets.top }]}
        />
        <View style={[styles.footer, { marginBottom: insets.bottom }]}>
          {altText ? (
            <ScrollView style={styles.caption}>
              <Text variant="caption" tone="onHero" align="center" style={styles.captionText}>
                {altText}
              </Text>
            </ScrollView>
          ) : null}
          {photos.length > 1 && (
            <View style={styles.pager}>
              <IconButton
                icon={ChevronLeft}
                tone="onHero"
                label={t('post.photo.previous')}
                disabled={activeIndex === 0}
                onPress={() => showPhoto(activeIndex - 1)}
              />
              <Text variant="label" tone="onHero">
                {t('post.photo.position', { number: activeIndex + 1, total: photos.length })}
              </Text>
              <IconButton
                icon={ChevronRight}
                tone="onHero"
                label={t('post.photo.next')}
                disabled={activeIndex === photos.length - 1}
                onPress={() => showPhoto(activeIndex + 1)}
              />
            </View>
          )}
        </View>
      </GestureHandlerRootView>
    </ModalOverlay>
  );
}

const useStyles = createStyles(({ colors, radii, spacing }) => ({
  backdrop: { flex: 1, backgroundColor: blackColors.background },
  closeButton: { position: 'absolute', top: spacing.sm, right: 12 },
  footer: {
    position: 'absolute',
    left: spacing.md,
    right: spacing.md,
    bottom: spacing.md,
    alignItems: 'center',
    gap: spacing.sm,
    pointerEvents: 'box-none',
  },
  caption: {
    maxWidth: '100%',
    maxHeight: 108,
    borderRadius: radii.md,
    backgroundColor: colors.heroControl,
  },
  captionText: { paddingHorizontal: 12, paddingVertical: spacing.sm },
  pager: {
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.heroControl,
  },
}));
