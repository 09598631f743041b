import type { ShelfMapping } from '@derkenar/contract';
import FileUp from 'lucide-react-native/icons/file-up';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FormScreenLayout } from '../../components/layouts/FormScreenLayout';
import { ScreenHeader } from '../../components/layouts/ScreenHeader';
import { OfflineBanner } from '../../components/network/OfflineBanner';
import { ImportInstructions } from '../../components/shelf/ImportInstructions';
import { ImportShelfMapping } from '../../components/shelf/ImportShelfMapping';
import { ImportStatus } from '../../components/shelf/ImportStatus';
import { ImportSummary } from '../../components/shelf/ImportSummary';
import { Button } from '../../components/ui/Button';
import { useShelfImport } from '../../hooks/shelves/useShelfImport';
import type { RootStackScreenProps } from '../../navigation/types';

export function ShelfImportScreen({
  navigation,
}: RootStackScreenProps<'ShelfImport'>): ReactElement {
  const { t } = useTranslation();
  const flow = useShelfImport();
  const { shelfImport } = flow;
  const [changes, setChanges] = useState<{ importId: string; mapping: ShelfMapping }>();
  const mapping = changes && changes.importId === shelfImport?.id ? changes.mapping : [];
  const status = shelfImport?.status;
  const isPreview = status === 'preview';

  function renderFooter(): ReactElement | null {
    if (status === 'parsing' || status === 'running') return null;
    if (status === 'completed')
      return (
        <Button
          size="large"
          label={t('shelfImport.openLibrary')}
          onPress={() => navigation.popTo('MyLibrary')}
        />
      );
    return (
      <>
        {isPreview && (
          <Button
            size="large"
            label={t('shelfImport.confirm')}
            loading={flow.isConfirming}
            disabled={flow.isUploading}
            onPress={() => flow.confirmImport(mapping)}
          />
        )}
        <Button
          size={isPreview ? 'medium' : 'large'}
          variant={isPreview ? 'plain' : 'primary'}
          icon={FileUp}
          label={t(shelfImport ? 'shelfImport.pickAnother' : 'shelfImport.pick')}
          loading={flow.isUploading}
          disabled={flow.isConfirming}
          onPress={flow.pickFile}
        />
      </>
    );
  }

  return (
    <FormScreenLayout
      // Each step starts at the top.
      key={status}
      header={
        <>
          <ScreenHeader title={t('shelfImport.title')} onBack={navigation.goBack} />
          <OfflineBanner message="" />
        </>
      }
      footer={renderFooter()}
    >
      {shelfImport ? (
        <ImportStatus shelfImport={shelfImport} flow={flow} />
      ) : (
        <ImportInstructions />
      )}
      {shelfImport?.preview && (isPreview || status === 'completed') && (
        <ImportSummary preview={shelfImport.preview} rowCount={shelfImport.rowCount}>
          {isPreview && (
            <ImportShelfMapping
              preview={shelfImport.preview}
              mapping={mapping}
              onChange={value => setChanges({ importId: shelfImport.id, mapping: value })}
            />
          )}
        </ImportSummary>
      )}
    </FormScreenLayout>
  );
}
