import { SHELVES, type Shelf } from '@derkenar/contract';
import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';
import { createStyles } from '../../hooks/ui/createStyles';
import { Icon } from '../ui/Icon';
import { Pressable } from '../ui/Pressable';
import { Text } from '../ui/Text';
import { SHELF_ICONS } from './shelfIcons';

const MIN_WINDOW_WIDTH_FOR_ICONS = 375;

interface ShelfSelectorProps {
  value: Shelf | undefined;
  /** Also called for the shelf that is already selected. */
  onSelect: (shelf: Shelf) => void;
}

/** The three shelves as one row of choices. */
export function ShelfSelector({ value, onSelect }: ShelfSelectorProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const hasIcons = useSafeAreaFrame().width >= MIN_WINDOW_WIDTH_FOR_ICONS;

  function renderChoice(shelf: Shelf): ReactElement {
    const isSelected = shelf === value;
    const tone = isSelected ? 'onPrimary' : 'default';
    return (
      <Pressable
        key={shelf}
        role="radio"
        aria-checked={isSelected}
        onPress={() => onSelect(shelf)}
        style={[styles.choice, isSelected && styles.selectedChoice]}
      >
        {hasIcons && <Icon icon={isSelected ? Check : SHELF_ICONS[shelf]} size={16} tone={tone} />}
        <Text variant="captionStrong" tone={tone}>
          {t(`shelf.own.${shelf}`)}
        </Text>
      </Pressable>
    );
  }

  return (
    <View role="radiogroup" aria-label={t('navigation.menu.myLibrary')} style={styles.row}>
      {SHELVES.map(renderChoice)}
    </View>
  );
}

const useStyles = createStyles(({ colors, radii, spacing }) => ({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
  choice: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.sm,
    borderRadius: radii.md,
    backgroundColor: colors.inset,
  },
  selectedChoice: { backgroundColor: colors.primary },
}));
