import { useState, type RefObject } from 'react';
import { useTranslation } from 'react-i18next';
import type { View } from 'react-native';
import { captureRef } from 'react-native-view-shot';
import { usePlatform } from '../../context/PlatformContext';
import { useToast } from '../ui/useToast';

interface ImageSharing {
  isSharing: boolean;
  /** Shows its own failure. */
  shareImage: (fileName: string) => Promise<void>;
}

/** Captures the view of `viewRef` as a PNG at the screen's density, and opens the share sheet. */
export function useShareImage(viewRef: RefObject<View | null>): ImageSharing {
  const { t } = useTranslation();
  const { files } = usePlatform();
  const { showError } = useToast();
  const [isSharing, setIsSharing] = useState(false);

  async function shareImage(fileName: string): Promise<void> {
    setIsSharing(true);
    try {
      await files.shareImage({ uri: await captureRef(viewRef, { format: 'png' }), fileName });
    } catch {
      showError(t('shareImage.failed'));
    }
    setIsSharing(false);
  }

  return { isSharing, shareImage };
}
