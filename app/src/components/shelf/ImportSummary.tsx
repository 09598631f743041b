import type { ShelfImportPreview } from '@derkenar/contract';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../hooks/ui/useFormatters';
import { joinDetails } from '../../utils/joinDetails';
import { ListGroup } from '../ui/ListGroup';
import { ListRow } from '../ui/ListRow';
import { Text } from '../ui/Text';

const TOTAL_NAMES = [
  'matchedCount',
  'unlistedCount',
  'alreadyShelvedCount',
  'ratingCount',
  'reviewCount',
] as const;

interface ImportSummaryProps {
  preview: ShelfImportPreview;
  rowCount: number;
  /** Shown between the totals and the rows that have a remark. */
  children?: ReactNode;
}

export function ImportSummary({ preview, rowCount, children }: ImportSummaryProps): ReactElement {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  const omittedRowCount = preview.notableRowCount - preview.notableRows.length;
  return (
    <>
      <ListGroup
        title={joinDetails(
          t(`shelfImport.formats.${preview.format}`),
          t('shelfImport.rowCount', { count: rowCount }),
        )}
        footnote={t('shelfImport.totalsNote')}
      >
        {TOTAL_NAMES.filter(name => preview[name] > 0).map(name => (
          <ListRow
            accessible
            tabIndex={0}
            key={name}
            label={t(`shelfImport.totals.${name}`)}
            trailing={<Text variant="bodyStrong">{formatNumber(preview[name])}</Text>}
          />
        ))}
      </ListGroup>
      {children}
      {preview.notableRows.length > 0 && (
        <ListGroup
          title={t('shelfImport.notableRows')}
          footnote={
            omittedRowCount > 0 ? t('shelfImport.moreRows', { count: omittedRowCount }) : undefined
          }
        >
          {preview.notableRows.map(({ rowNumber, title, remarks, rating, sourceRating }) => (
            <ListRow
              accessible
              tabIndex={0}
              key={rowNumber}
              label={title}
              value={t('shelfImport.rowNumber', { rowNumber })}
              description={remarks
                .map(remark => t(`shelfImport.remarks.${remark}`, { rating, sourceRating }))
                .join(' ')}
            />
          ))}
        </ListGroup>
      )}
    </>
  );
}
