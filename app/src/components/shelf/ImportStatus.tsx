import type { ShelfImport } from '@derkenar/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { ShelfImportFlow } from '../../hooks/shelves/useShelfImport';
import { joinDetails } from '../../utils/joinDetails';
import { Button } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';
import { ProgressBar } from '../ui/ProgressBar';
import { SkeletonList } from '../ui/SkeletonList';
import { Text } from '../ui/Text';

/** The progress or outcome of an import. Renders nothing for its preview. */
export function ImportStatus({
  shelfImport: { status, error, processedCount, rowCount },
  flow,
}: {
  shelfImport: ShelfImport;
  flow: ShelfImportFlow;
}): ReactElement | null {
  const { t } = useTranslation();
  const { retryWithEncoding, isUploading } = flow;
  if (status === 'preview') return null;
  if (status === 'failed') {
    return (
      <>
        <EmptyState
          illustration="error"
          title={t('shelfImport.failed')}
          message={joinDetails(
            error?.rowNumber ? t('shelfImport.rowNumber', { rowNumber: error.rowNumber }) : null,
            error?.message ?? null,
          )}
        />
        {error?.code === 'shelf_file_encoding' && retryWithEncoding && (
          <>
            <Button
              variant="secondary"
              label={t('shelfImport.retryEncoding')}
              disabled={isUploading}
              onPress={() => retryWithEncoding('windows-1254')}
            />
            <Button
              variant="secondary"
              label={t('shelfImport.retryUnicode')}
              disabled={isUploading}
              onPress={() => retryWithEncoding('utf-16le')}
            />
          </>
        )}
      </>
    );
  }
  const title = t(`shelfImport.${status}.title`);
  return (
    <>
      <EmptyState
        illustration={status === 'parsing' ? 'search' : 'shelf'}
        title={title}
        message={t(`shelfImport.${status}.message`)}
      />
      {status === 'parsing' && <SkeletonList shape="book" rowCount={2} />}
      {status === 'running' && (
        <>
          <ProgressBar label={title} fraction={processedCount / rowCount} />
          <Text variant="captionStrong" tone="secondary" align="center">
            {t('shelfImport.progress', { processedCount, rowCount })}
          </Text>
        </>
      )}
    </>
  );
}
