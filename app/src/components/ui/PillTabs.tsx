import { useEffect, useRef, useState, type ReactElement } from 'react';
import {
  ScrollView,
  View,
  type LayoutChangeEvent,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import Animated, { useAnimatedStyle, useReducedMotion, withTiming } from 'react-native-reanimated';
import { createStyles } from '../../hooks/ui/createStyles';
import { useFormatters } from '../../hooks/ui/useFormatters';
import { useIsNarrow } from '../../hooks/ui/useIsNarrow';
import { TRANSITION } from '../../theme/motion';
import { LARGE_FONT_SCALE } from '../../theme/typography';
import { CountBadge } from './CountBadge';
import { Pressable } from './Pressable';
import { Text } from './Text';

/** The part of the previous tab that stays visible when the tabs scroll. */
const SCROLL_MARGIN = 48;

interface PillTabsProps<Value extends string> {
  tabs: readonly { value: Value; label: string; count?: number; badgeCount?: number }[];
  value: Value;
  onChange: (value: NoInfer<Value>) => void;
  style?: StyleProp<ViewStyle>;
}

function SlidingSelection({ offset, width }: { offset: number; width: number }): ReactElement {
  const styles = useStyles();
  const positionStyle = useAnimatedStyle(() => ({
    left: withTiming(offset, TRANSITION),
    width: withTiming(width, TRANSITION),
  }));
  return (
    <Animated.View style={[styles.selectionFrame, positionStyle]}>
      <View style={styles.selection} />
    </Animated.View>
  );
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
  const animated = !useReducedMotion();
  const scrollViewRef = useRef<ScrollView>(null);
  const [tabWidths, setTabWidths] = useState<Partial<Record<string, number>>>({});
  const selectedIndex = tabs.findIndex(tab => tab.value === value);
  const widths = tabs.map(tab => tabWidths[tab.value] ?? 0);
  const selectedWidth = widths.every(Boolean) ? widths[selectedIndex] : undefined;
  const selectedOffset = widths.reduce(
    (sum, width, index) => (index < selectedIndex ? sum + width : sum),
    0,
  );

  useEffect(() => {
    scrollViewRef.current?.scrollTo({ x: Math.max(selectedOffset - SCROLL_MARGIN, 0), animated });
  }, [animated, selectedOffset]);

  function recordWidth(tabValue: Value, { nativeEvent: { layout } }: LayoutChangeEvent): void {
    // A covered screen reports a width of 0 in a browser.
    if (layout.width > 0) setTabWidths(current => ({ ...current, [tabValue]: layout.width }));
  }

  return (
    <View style={[styles.track, style]}>
      <ScrollView
        ref={scrollViewRef}
        horizontal
        bounces={false}
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.row}
      >
        {selectedWidth !== undefined && (
          <SlidingSelection offset={selectedOffset} width={selectedWidth} />
        )}
        <View role="tablist" style={styles.row}>
          {tabs.map(tab => {
            const isSelected = tab.value === value;
            const textProps = {
              variant: textVariant,
              tone: isSelected ? 'onPrimary' : 'secondary',
              maxFontSizeMultiplier: LARGE_FONT_SCALE,
            } as const;
            return (
              <Pressable
                key={tab.value}
                role="tab"
                aria-selected={isSelected}
                onPress={() => onChange(tab.value)}
                onLayout={event => recordWidth(tab.value, event)}
                style={styles.tab}
              >
                {isSelected && selectedWidth === undefined && <View style={styles.selection} />}
                <Text {...textProps}>{tab.label}</Text>
                {tab.count !== undefined && (
                  <Text {...textProps} style={styles.count}>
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
  selectionFrame: { position: 'absolute', top: 0, bottom: 0 },
  selection: {
    position: 'absolute',
    inset: spacing.xs,
    borderRadius: radii.pill,
    backgroundColor: colors.primary,
  },
}));
