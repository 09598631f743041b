import { SHELF_SORTS, type ShelfSort } from '@derkenar/contract';
import ArrowDownUp from 'lucide-react-native/icons/arrow-down-up';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../ui/IconButton';
import { OptionsSheet } from '../ui/OptionsSheet';

interface ShelfSortButtonProps {
  value: ShelfSort;
  onChange: (sort: ShelfSort) => void;
}

export function ShelfSortButton({ value, onChange }: ShelfSortButtonProps): ReactElement {
  const { t } = useTranslation();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const label = t('shelf.sort');
  return (
    <>
      <IconButton
        icon={ArrowDownUp}
        variant="outlined"
        label={t('common.labelWithValue', { label, value: t(`shelf.sorts.${value}`) })}
        onPress={() => setIsSheetVisible(true)}
      />
      <OptionsSheet
        visible={isSheetVisible}
        title={label}
        options={SHELF_SORTS.map(sort => ({
          label: t(`shelf.sorts.${sort}`),
          selected: sort === value,
          onPress: () => onChange(sort),
        }))}
        onClose={() => setIsSheetVisible(false)}
      />
    </>
  );
}
