import Share2 from 'lucide-react-native/icons/share-2';
import { useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { PixelRatio, StyleSheet, View } from 'react-native';
import { useShareImage } from '../../hooks/shareImage/useShareImage';
import { Button } from '../ui/Button';
import { PillTabs } from '../ui/PillTabs';
import { Text } from '../ui/Text';
import { ShareCard } from './ShareCard';
import {
  fitShareText,
  IMAGE_WIDTH_PIXELS,
  IMAGE_WIDTH_UNITS,
  SHARE_FORMATS,
  type ShareablePost,
  type ShareFormat,
} from './shareLayout';

const FORMATS = Object.keys(SHARE_FORMATS) as ShareFormat[];

/** The format tabs, the preview and the share button. It fills its container. */
export function ShareImageEditor({ post }: { post: ShareablePost }): ReactElement {
  const { t } = useTranslation();
  const captureViewRef = useRef<View>(null);
  const { isSharing, shareImage } = useShareImage(captureViewRef);
  const [format, setFormat] = useState<ShareFormat>('story');
  const [area, setArea] = useState({ width: 0, height: 0 });
  const { text, isTruncated } = fitShareText(post, format);
  const previewWidth = Math.min(
    area.width,
    (area.height * IMAGE_WIDTH_UNITS) / SHARE_FORMATS[format].height,
  );
  return (
    <>
      <PillTabs
        tabs={FORMATS.map(value => ({ value, label: t(`shareImage.formats.${value}`) }))}
        value={format}
        onChange={setFormat}
      />
      <View onLayout={event => setArea(event.nativeEvent.layout)} style={styles.area}>
        {/* A capture of the preview would be blurred, so a full-size copy is laid out off screen. */}
        <View aria-hidden style={styles.offScreen}>
          <View ref={captureViewRef} collapsable={false}>
            <ShareCard post={post} format={format} width={IMAGE_WIDTH_PIXELS / PixelRatio.get()} />
          </View>
        </View>
        {previewWidth > 0 && (
          <View
            accessible
            role="img"
            aria-label={t('shareImage.preview', { text })}
            style={styles.preview}
          >
            <ShareCard post={post} format={format} width={previewWidth} />
          </View>
        )}
      </View>
      {isTruncated && (
        <Text variant="caption" tone="secondary" align="center">
          {t('shareImage.truncated')}
        </Text>
      )}
      <Button
        size="large"
        icon={Share2}
        label={t('shareImage.submit')}
        loading={isSharing}
        onPress={() => void shareImage(`derkenar-${post.id}-${format}.png`)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  area: { flex: 1, alignItems: 'center', justifyContent: 'center' },
  offScreen: { position: 'absolute', bottom: 0, left: -3 * IMAGE_WIDTH_PIXELS },
  preview: { position: 'absolute', borderRadius: 24, overflow: 'hidden' },
});
