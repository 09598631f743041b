import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import { useTheme } from '../../context/ThemeContext';
import { Text } from './Text';

const RING_SIZE = 24;
const RING = { cx: RING_SIZE / 2, cy: RING_SIZE / 2, r: 10, strokeWidth: 3, fill: 'none' };
const CIRCUMFERENCE = 2 * Math.PI * RING.r;

interface CharacterCounterProps {
  count: number;
  limit: number;
  ringHidden?: boolean;
}

/** "207 / 2.000" beside a progress ring; both turn red when `count` exceeds `limit`. */
export function CharacterCounter({
  count,
  limit,
  ringHidden,
}: CharacterCounterProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const isOverLimit = count > limit;
  return (
    <View
      accessible
      role="img"
      aria-label={t('common.characterCountLabel', { count, limit })}
      style={styles.row}
    >
      <Text variant="smallStrong" tone={isOverLimit ? 'error' : 'secondary'}>
        {t('common.characterCount', { count, limit })}
      </Text>
      {!ringHidden && (
        <Svg width={RING_SIZE} height={RING_SIZE}>
          <Circle {...RING} stroke={colors.muted} />
          <Circle
            {...RING}
            stroke={isOverLimit ? colors.error : colors.primary}
            strokeDasharray={[CIRCUMFERENCE * Math.min(count / limit, 1), CIRCUMFERENCE]}
            transform={`rotate(-90 ${RING.cx} ${RING.cy})`}
          />
        </Svg>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ row: { flexDirection: 'row', alignItems: 'center', gap: 8 } });
