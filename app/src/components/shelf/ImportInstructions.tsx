import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../ui/EmptyState';
import { ListGroup } from '../ui/ListGroup';
import { ListRow } from '../ui/ListRow';

const FORMATS = ['goodreads', 'storygraph', 'spreadsheet'] as const;

export function ImportInstructions(): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <EmptyState
        illustration="shelf"
        title={t('shelfImport.intro.title')}
        message={t('shelfImport.intro.message')}
      />
      <ListGroup title={t('shelfImport.instructions.title')}>
        {FORMATS.map(format => (
          <ListRow
            accessible
            tabIndex={0}
            key={format}
            label={t(`shelfImport.formats.${format}`)}
            description={t(`shelfImport.instructions.${format}`)}
          />
        ))}
      </ListGroup>
    </>
  );
}
