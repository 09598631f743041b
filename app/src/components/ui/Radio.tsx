import type { ReactElement } from 'react';
import { View } from 'react-native';
import { createStyles } from '../../hooks/ui/createStyles';
import { ListRow, type ListRowProps } from './ListRow';

interface RadioProps extends Omit<ListRowProps, 'trailing'> {
  checked: boolean;
  onPress: () => void;
}

/** One row of a single choice; put the rows in a ListGroup with role "radiogroup". */
export function Radio({ checked, ...rowProps }: RadioProps): ReactElement {
  const styles = useStyles();
  return (
    <ListRow
      role="radio"
      aria-checked={checked}
      trailing={<View style={[styles.ring, checked && styles.checkedRing]} />}
      {...rowProps}
    />
  );
}

const useStyles = createStyles(({ colors }) => ({
  ring: {
    width: 22,
    height: 22,
    borderRadius: 11,
    borderWidth: 1.5,
    borderColor: colors.controlBorder,
  },
  checkedRing: { borderWidth: 7, borderColor: colors.primary },
}));
