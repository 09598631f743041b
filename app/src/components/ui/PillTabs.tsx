import type { ReactElement } from 'react';
import { ScrollView, View, type StyleProp, type ViewStyle } from 'react-native';
import { createStyles } from '../../hooks/ui/createStyles';
import { useFormatters } from '../../hooks/ui/useFormatters';
import { useIsNarrow } from '../../hooks/ui/useIsNarrow';
import { CountBadge } from './CountBadge';
import { Pressable } from './Pressable';
import { Text } from './Text';

interface PillTabsProps<Value extends string> {
  tabs: readonly { value: Value; label: string; count?: number; badgeCount?: number }[];
  value: Value;
  onChange: (value: NoInfer<Value>) => void;
  style?: StyleProp<ViewStyle>;
}

/** Segmented tabs that fill their width and scroll sideways when the labels do not fit. */
export function PillTabs<Value extends string>({
  tabs,
  value,
  onChange,
  style,
}: PillTabsProps<Value>): ReactElement {
  const { formatNumber } = useFormatters();
  const styles = useStyles();
  const textVariant = useIsNarrow() ? 'smallStrong' : 'label';
  return (
    <View style={[styles.track, style]}>
      <ScrollView
        horizontal
        bounces={false}
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.row}
      >
        <View role="tablist" style={styles.row}>
          {tabs.map(tab => {
            const isSelected = tab.value === value;
            const tone = isSelected ? 'onPrimary' : 'secondary';
            return (
              <Pressable
                key={tab.value}
                role="tab"
                aria-selected={isSelected}
                onPress={() => onChange(tab.value)}
                style={styles.tab}
              >
                {isSelected && <View style={styles.selection} />}
                <Text variant={textVariant} tone={tone}>
                  {tab.label}
                </Text>
                {tab.count !== undefined && (
                  <Text variant={textVariant} tone={tone} style={styles.count}>
                    {formatNumber(tab.count)}
                  </Text>
                )}
                <CountBadge count={tab.badgeCount ?? 0} />
              </Pressable>
            );
          })}
        </View>
      </ScrollView>
    </View>
  );
}

const useStyles = createStyles(({ colors, fonts, radii, spacing }) => ({
  track: { borderRadius: radii.pill, backgroundColor: colors.tabTrack, overflow: 'hidden' },
  row: { flexGrow: 1, flexDirection: 'row' },
  tab: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    paddingHorizontal: 12,
    paddingVertical: spacing.sm,
    borderRadius: radii.pill,
  },
  count: { fontFamily: fonts.regular },
  selection: {
    position: 'absolute',
    inset: spacing.xs,
    borderRadius: radii.pill,
    backgroundColor: colors.primary,
  },
}));
