import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useTheme } from '../../context/ThemeContext';
import { createStyles } from '../../hooks/ui/createStyles';
import { useFormatters } from '../../hooks/ui/useFormatters';
import { MAX_BAR_FONT_SCALE } from '../../theme/typography';
import { Card } from '../ui/Card';
import { Text } from '../ui/Text';

const PLOT_HEIGHT = 112;
const AXIS_FRACTIONS = [1, 0.5, 0];
const TICK_PROPS = {
  variant: 'small',
  tone: 'secondary',
  maxFontSizeMultiplier: MAX_BAR_FONT_SCALE,
} as const;

interface ColumnChartProps {
  title: string;
  /** `tick` is one character under the column, and `label` names the column and its value in full. */
  columns: { tick: string; label: string; value: number }[];
  peakColor?: 'primary' | 'star';
}

/** Rounds up to a value whose half is a round whole number. */
function getAxisMaximum(peakValue: number): number {
  const half = Math.max(1, peakValue / 2);
  const step = 10 ** Math.floor(Math.log10(half));
  return 2 * step * Math.ceil(half / step);
}

/** A titled card of columns on a labelled axis, with the highest ones highlighted. */
export function ColumnChart({
  title,
  columns,
  peakColor = 'primary',
}: ColumnChartProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const styles = useStyles();
  const { formatNumber } = useFormatters();
  const peakValue = Math.max(...columns.map(column => column.value));
  const peaks = columns.filter(column => column.value === peakValue);
  const axisMaximum = getAxisMaximum(peakValue);
  return (
    <Card>
      <Text role="heading" variant="subheading">
        {title}
      </Text>
      {peaks.length === 1 && peaks[0] && (
        <Text variant="caption" tone="secondary">
          {t('common.labelWithValue', { label: t('statistics.peak'), value: peaks[0].label })}
        </Text>
      )}
      <View style={styles.chart}>
        <View aria-hidden style={styles.axis}>
          {AXIS_FRACTIONS.map(fraction => (
            <Text key={fraction} {...TICK_PROPS} align="right">
              {formatNumber(axisMaximum * fraction)}
            </Text>
          ))}
        </View>
        <View style={styles.columns}>
          {AXIS_FRACTIONS.map(fraction => (
            <View key={fraction} style={[styles.gridLine, { top: PLOT_HEIGHT * fraction }]} />
          ))}
          {columns.map(({ tick, label, value }) => (
            <View key={label} accessible role="img" aria-label={label} style={styles.column}>
              <View style={styles.plot}>
                <View
                  style={[
                    styles.bar,
                    {
                      height: Math.ceil((PLOT_HEIGHT * value) / axisMaximum),
                      backgroundColor: colors[value === peakValue ? peakColor : 'accent'],
                    },
                  ]}
                />
              </View>
              <Text {...TICK_PROPS}>{tick}</Text>
            </View>
          ))}
        </View>
      </View>
    </Card>
  );
}

const useStyles = createStyles(({ colors, spacing, typography }) => ({
  chart: { flexDirection: 'row', gap: spacing.sm, marginTop: 20 },
  axis: {
    justifyContent: 'space-between',
    height: PLOT_HEIGHT + typography.small.lineHeight,
    marginTop: -typography.small.lineHeight / 2,
  },
  columns: { flex: 1, flexDirection: 'row' },
  gridLine: { position: 'absolute', left: 0, right: 0, height: 1, backgroundColor: colors.border },
  column: { flex: 1, alignItems: 'center', gap: 6 },
  plot: { justifyContent: 'flex-end', width: '64%', height: PLOT_HEIGHT },
  bar: { borderTopLeftRadius: 5, borderTopRightRadius: 5 },
}));
