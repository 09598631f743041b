import {
  shelfSchema,
  type Shelf,
  type ShelfImportPreview,
  type ShelfMapping,
} from '@derkenar/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../hooks/ui/useFormatters';
import { joinDetails } from '../../utils/joinDetails';
import { Card } from '../ui/Card';
import { ChipGroup } from '../ui/ChipGroup';
import { ListGroup } from '../ui/ListGroup';
import { ListRow } from '../ui/ListRow';
import { Text } from '../ui/Text';
import { SHELF_ICONS } from './shelfIcons';

interface ImportShelfMappingProps {
  preview: ShelfImportPreview;
  /** The reader's changes to the targets that `preview` proposes. */
  mapping: ShelfMapping;
  onChange: (mapping: ShelfMapping) => void;
}

/** How many books each shelf gets, and a choice of shelf for each of the file's own. */
export function ImportShelfMapping({
  preview,
  mapping,
  onChange,
}: ImportShelfMappingProps): ReactElement {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  const customShelves = preview.customShelves.map(customShelf => ({
    ...customShelf,
    ...mapping.find(({ name }) => name === customShelf.name),
  }));
  const countBooks = (target: Shelf): number =>
    customShelves.reduce(
      (sum, { shelf, rowCount }) => (shelf === target ? sum + rowCount : sum),
      preview.counts[target],
    );
  return (
    <>
      <ListGroup title={t('shelfImport.shelves')}>
        {shelfSchema.options
          .filter(shelf => countBooks(shelf) > 0)
          .map(shelf => (
            <ListRow
              key={shelf}
              icon={SHELF_ICONS[shelf]}
              label={t(`shelf.own.${shelf}`)}
              trailing={<Text variant="bodyStrong">{formatNumber(countBooks(shelf))}</Text>}
            />
          ))}
      </ListGroup>
      {customShelves.length > 0 && (
        <Text role="heading" variant="subheading">
          {t('shelfImport.mapping')}
        </Text>
      )}
      {customShelves.map(({ name, rowCount, shelf }) => (
        <Card key={name}>
          <ChipGroup
            label={joinDetails(
              name || t('shelfImport.noShelf'),
              t('shelfImport.rowCount', { count: rowCount }),
            )}
            options={shelfSchema.options}
            value={shelf}
            getOptionLabel={option => t(`shelf.own.${option}`)}
            onChange={target =>
              onChange([...mapping.filter(change => change.name !== name), { name, shelf: target }])
            }
          />
        </Card>
      ))}
    </>
  );
}
