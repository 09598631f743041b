import { shelfImportRoutes } from '@derkenar/contract';
import FileDown from 'lucide-react-native/icons/file-down';
import FileUp from 'lucide-react-native/icons/file-up';
import Plus from 'lucide-react-native/icons/plus';
import ScanBarcode from 'lucide-react-native/icons/scan-barcode';
import Search from 'lucide-react-native/icons/search';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useDownloadMutation } from '../../hooks/account/useDownloadMutation';
import { usePushScreen } from '../../hooks/navigation/usePushScreen';
import { IconButton } from '../ui/IconButton';
import { OptionsSheet } from '../ui/OptionsSheet';

/** The ways to add books to the own shelves, and the export. */
export function MyLibraryMenu({ onSearch }: { onSearch: () => void }): ReactElement {
  const { t } = useTranslation();
  const pushScreen = usePushScreen();
  const [isVisible, setIsVisible] = useState(false);
  const download = useDownloadMutation(shelfImportRoutes.exportShelves, {
    fileName: 'derkenar.csv',
    mimeType: 'text/csv',
  });
  return (
    <>
      <IconButton
        icon={Plus}
        variant="filled"
        label={t('shelfImport.menu')}
        disabled={download.isPending}
        onPress={() => setIsVisible(true)}
      />
      <OptionsSheet
        visible={isVisible}
        title={t('shelfImport.menu')}
        onClose={() => setIsVisible(false)}
        options={[
          { label: t('shelf.addBook'), icon: Search, onPress: onSearch },
          {
            label: t('scanner.title'),
            description: t('scanner.batch'),
            icon: ScanBarcode,
            onPress: () => pushScreen('Scanner', { shelf: 'want' }),
          },
          {
            label: t('shelfImport.action'),
            description: t('shelfImport.actionDescription'),
            icon: FileUp,
            onPress: () => pushScreen('ShelfImport', undefined),
          },
          {
            label: t('shelfImport.export'),
            description: t('shelfImport.exportDescription'),
            icon: FileDown,
            onPress: () => download.mutate(),
          },
        ]}
      />
    </>
  );
}
