import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { createStyles } from '../../hooks/ui/createStyles';
import { clampValue } from '../../utils/clamp';
import { Pressable } from '../ui/Pressable';
import { AuthenticatedImage } from './AuthenticatedImage';
import { PhotoViewer, type ViewablePhoto } from './PhotoViewer';

const MIN_ASPECT_RATIO = 0.8;
const MAX_ASPECT_RATIO = 2.4;
const MOSAIC_ASPECT_RATIO = 4 / 3;

/** Depends only on stored dimensions, so the height is final before any photo loads. */
function computeAspectRatio(photos: readonly ViewablePhoto[]): number {
  if (photos.length > 2) return MOSAIC_ASPECT_RATIO;
  const rowAspectRatio = photos.reduce((sum, { width, height }) => sum + width / height, 0);
  return clampValue(rowAspectRatio, MIN_ASPECT_RATIO, MAX_ASPECT_RATIO);
}

/** One to four photos in a rounded frame. A press opens the full-screen viewer. */
export function PhotoGrid({ photos }: { photos: ViewablePhoto[] }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  // The viewer keeps its own photos, since a list can recycle this row while it is open.
  const [viewerProps, setViewerProps] = useState<{
    photos: ViewablePhoto[];
    initialIndex: number;
  }>();

  const tiles = photos.map((photo, index) => (
    <Pressable
      key={index}
      aria-label={
        photo.altText || t('post.photo.label', { number: index + 1, total: photos.length })
      }
      accessibilityHint={t('post.photo.openHint')}
      onPress={() => setViewerProps({ photos, initialIndex: index })}
      style={styles.tile}
    >
      <AuthenticatedImage
        url={photo.thumbnailUrl ?? photo.url}
        placeholder={photo.placeholder}
        accessibilityLabel=""
        style={StyleSheet.absoluteFill}
      />
    </Pressable>
  ));

  return (
    <>
      <View style={[styles.frame, { aspectRatio: computeAspectRatio(photos) }]}>
        <View style={styles.row}>
          {tiles[0]}
          {tiles.length === 3 ? <View style={styles.column}>{tiles.slice(1)}</View> : tiles[1]}
        </View>
        {tiles.length > 3 && <View style={styles.row}>{tiles.slice(2)}</View>}
      </View>
      {viewerProps && <PhotoViewer {...viewerProps} onClose={() => setViewerProps(undefined)} />}
    </>
  );
}

const useStyles = createStyles(({ colors, radii }) => ({
  frame: { gap: 3, borderRadius: radii.md, overflow: 'hidden' },
  row: { flex: 1, flexDirection: 'row', gap: 3 },
  column: { flex: 1, gap: 3 },
  tile: { flex: 1, backgroundColor: colors.illustrationSurface },
}));
