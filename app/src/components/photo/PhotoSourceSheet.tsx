import Camera from 'lucide-react-native/icons/camera';
import Images from 'lucide-react-native/icons/images';
import Settings from 'lucide-react-native/icons/settings';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';
import type { PhotoPicker } from '../../hooks/photos/usePhotoPicker';
import { OptionsSheet, type SheetOption } from '../ui/OptionsSheet';

const SOURCES = [
  { source: 'camera', icon: Camera },
  { source: 'gallery', icon: Images },
] as const;

interface PhotoSourceSheetProps {
  picker: PhotoPicker;
  /** Adds an option that removes the current photo. */
  onRemove?: () => void;
}

/** Offers camera and gallery. After a refused permission, offers the other one and the settings. */
export function PhotoSourceSheet({ picker, onRemove }: PhotoSourceSheetProps): ReactElement {
  const { t } = useTranslation();
  const { deniedSource } = picker;
  const options: SheetOption[] = SOURCES.filter(({ source }) => source !== deniedSource).map(
    ({ source, icon }) => ({
      label: t(`photos.source.${source}`),
      icon,
      onPress: () => void picker.pickPhotos(source),
    }),
  );
  if (deniedSource) {
    options.push({
      label: t('photos.openSettings'),
      description: t('photos.openSettingsDescription'),
      icon: Settings,
      onPress: () => void Linking.openSettings(),
    });
  } else if (onRemove) {
    options.push({ label: t('photos.remove'), icon: Trash, destructive: true, onPress: onRemove });
  }
  return (
    <OptionsSheet
      visible={picker.isSheetVisible}
      onClose={picker.closeSheet}
      title={deniedSource ? t(`photos.permissionDenied.${deniedSource}`) : t('photos.add')}
      options={options}
    />
  );
}
