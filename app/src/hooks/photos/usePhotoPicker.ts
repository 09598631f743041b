import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { usePlatform } from '../../context/PlatformContext';
import { pickImages, type PhotoSource, type PickOptions } from '../../services/photos/pickImages';
import { preparePhoto, type LocalPhoto } from '../../services/photos/preparePhoto';
import { useToast } from '../ui/useToast';

interface PhotoPickerOptions extends PickOptions {
  /** Receives from one to `maxCount` photos, ready to upload. */
  onPicked: (photos: LocalPhoto[]) => void;
}

/** Pass it to a `PhotoSourceSheet`, and call `openSheet` from the button that adds a photo. */
export interface PhotoPicker {
  openSheet: () => void;
  /** True while picked photos are being resized. */
  isProcessing: boolean;
  isSheetVisible: boolean;
  closeSheet: () => void;
  /** The source whose permission was just refused. */
  deniedSource: PhotoSource | null;
  pickPhotos: (source: PhotoSource) => Promise<void>;
}

/** Picks photos from the camera or the gallery. Needs no AccountProvider. */
export function usePhotoPicker({
  onPicked,
  maxCount = 1,
  isSquare,
}: PhotoPickerOptions): PhotoPicker {
  const { t } = useTranslation();
  const { fileStore } = usePlatform();
  const { showError, showInfo } = useToast();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const [isProcessing, setIsProcessing] = useState(false);
  const [deniedSource, setDeniedSource] = useState<PhotoSource | null>(null);
  // The reader can keep typing while photos are processed, so the latest callback gets them.
  const onPickedRef = useRef(onPicked);
  useEffect(() => {
    onPickedRef.current = onPicked;
  });

  async function processImages(uris: string[]): Promise<void> {
    // Browsers and older Android pickers ignore the selection limit.
    if (uris.length > maxCount) showInfo(t('photos.selectionLimited', { count: maxCount }));
    setIsProcessing(true);
    const photos: LocalPhoto[] = [];
    // One at a time: a decoded 50-megapixel image takes 200 MB.
    for (const uri of uris.slice(0, maxCount)) {
      try {
        photos.push(await preparePhoto(uri, fileStore));
      } catch {
        showError(t('photos.unreadable'));
      }
    }
    setIsProcessing(false);
    if (photos.length > 0) onPickedRef.current(photos);
  }

  async function pickPhotos(source: PhotoSource): Promise<void> {
    const result = await pickImages(source, { maxCount, isSquare }).catch(() => {
      showError(t(source === 'camera' ? 'photos.cameraUnavailable' : 'photos.unreadable'));
      return [];
    });
    if (result !== 'permission_denied') return processImages(result);
    setDeniedSource(source);
    setIsSheetVisible(true);
  }

  return {
    openSheet: () => {
      setDeniedSource(null);
      setIsSheetVisible(true);
    },
    closeSheet: () => setIsSheetVisible(false),
    isProcessing,
    isSheetVisible,
    deniedSource,
    pickPhotos,
  };
}
