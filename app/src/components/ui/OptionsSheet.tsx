import type { LucideIcon } from 'lucide-react-native';
import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { createStyles } from '../../hooks/ui/createStyles';
import { Icon } from './Icon';
import { ListRow } from './ListRow';
import { Sheet, type SheetProps } from './Sheet';

export interface SheetOption {
  label: string;
  description?: string;
  icon?: LucideIcon;
  destructive?: boolean;
  /** Set it, true or false, on each option of a single choice. */
  selected?: boolean;
  onPress: () => void;
}

interface OptionsSheetProps extends Pick<SheetProps, 'visible' | 'onClose' | 'title'> {
  options: readonly SheetOption[];
}

/** A sheet of actions or choices; pressing one closes the sheet and runs it. */
export function OptionsSheet({ options, ...sheetProps }: OptionsSheetProps): ReactElement {
  const styles = useStyles();
  return (
    <Sheet {...sheetProps}>
      {options.map(({ icon, selected, onPress, ...rowProps }) => (
        <ListRow
          key={rowProps.label}
          role={selected === undefined ? 'button' : 'radio'}
          aria-checked={selected}
          leading={
            icon && (
              <View style={[styles.icon, rowProps.destructive && styles.destructiveIcon]}>
                <Icon icon={icon} tone={rowProps.destructive ? 'error' : 'default'} />
              </View>
            )
          }
          trailing={selected ? <Icon icon={Check} tone="primary" /> : null}
          onPress={() => {
            sheetProps.onClose();
            onPress();
          }}
          {...rowProps}
        />
      ))}
    </Sheet>
  );
}

const useStyles = createStyles(({ colors, spacing }) => ({
  icon: { padding: spacing.sm, borderRadius: 12, backgroundColor: colors.inset },
  destructiveIcon: { backgroundColor: colors.errorSurface },
}));
