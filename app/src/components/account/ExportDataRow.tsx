import { userRoutes } from '@derkenar/contract';
import Download from 'lucide-react-native/icons/download';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useDownloadMutation } from '../../hooks/account/useDownloadMutation';
import { ListRow } from '../ui/ListRow';

export function ExportDataRow(): ReactElement {
  const { t } = useTranslation();
  const { mutate, isPending } = useDownloadMutation(userRoutes.exportData, {
    fileName: 'derkenar.zip',
    mimeType: 'application/zip',
  });
  return (
    <ListRow
      icon={Download}
      label={t('account.export.label')}
      description={t(isPending ? 'account.export.pending' : 'account.export.description')}
      aria-busy={isPending}
      disabled={isPending}
      onPress={() => mutate()}
    />
  );
}
