import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { createStyles } from '../../hooks/ui/createStyles';
import { Button } from './Button';
import { Text } from './Text';

interface SectionHeaderProps {
  title: string;
  action?: { label: string; onPress: () => void };
  style?: StyleProp<ViewStyle>;
}

/** A section's title, with an optional action such as "Tümü ›" on its right. */
export function SectionHeader({ title, action, style }: SectionHeaderProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={[styles.row, style]}>
      <Text role="heading" variant="subheading" style={styles.title}>
        {title}
      </Text>
      {action && <Button variant="plain" size="small" trailingIcon={ChevronRight} {...action} />}
    </View>
  );
}

const useStyles = createStyles(({ sizes, spacing }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: sizes.touchTarget,
  },
  title: { flex: 1 },
}));
