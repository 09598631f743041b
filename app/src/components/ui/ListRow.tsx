import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useIsLargeText } from '../../hooks/ui/useIsLargeText';
import { Icon } from './Icon';
import { IconTile } from './IconTile';
import { Pressable, type PressableProps } from './Pressable';
import { Text } from './Text';

export interface ListRowProps extends Omit<PressableProps, 'children'> {
  label: string;
  description?: string;
  /** Shown in an IconTile, except with large text; use `leading` for anything else. */
  icon?: LucideIcon;
  leading?: ReactNode;
  value?: string;
  /** Replaces the chevron of a pressable row; null removes it. */
  trailing?: ReactNode;
  destructive?: boolean;
}

/** A menu or settings row without horizontal padding; a button when it has `onPress`. */
export function ListRow({
  label,
  description,
  icon,
  leading,
  value,
  trailing,
  destructive,
  style,
  ...props
}: ListRowProps): ReactElement {
  const hasChevron = trailing === undefined && !!props.onPress && !destructive;
  const isLargeText = useIsLargeText();
  const content = (
    <>
      {icon && !isLargeText ? <IconTile icon={icon} destructive={destructive} /> : leading}
      <View style={styles.labels}>
        <View style={styles.labelLine}>
          <Text variant="bodyStrong" tone={destructive ? 'error' : 'default'} style={styles.label}>
            {label}
          </Text>
          {value ? (
            <Text variant="caption" tone="secondary">
              {value}
            </Text>
          ) : null}
        </View>
        {description ? (
          <Text variant="caption" tone="secondary">
            {description}
          </Text>
        ) : null}
      </View>
      {hasChevron ? <Icon icon={ChevronRight} size={18} tone="secondary" /> : trailing}
    </>
  );
  if (!props.onPress)
    return (
      <View accessible={props.accessible} tabIndex={props.tabIndex} style={[styles.row, style]}>
        {content}
      </View>
    );
  return (
    <Pressable style={[styles.row, style]} {...props}>
      {content}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 12, minHeight: 56, paddingVertical: 10 },
  labels: { flex: 1 },
  label: { maxWidth: '100%' },
  labelLine: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: 12,
  },
});
