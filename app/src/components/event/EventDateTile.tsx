import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useEventFormatters } from '../../hooks/events/useEventFormatters';
import { createStyles } from '../../hooks/ui/createStyles';
import { MAX_BAR_FONT_SCALE } from '../../theme/typography';
import { Text } from '../ui/Text';

interface EventDateTileProps {
  instant: string;
  isHighlighted: boolean;
}

/** A calendar leaf with the day and month. */
export function EventDateTile({ instant, isHighlighted }: EventDateTileProps): ReactElement {
  const { formatMonth } = useEventFormatters();
  const styles = useStyles();
  const tone = isHighlighted ? 'warning' : 'secondary';
  return (
    <View style={[styles.tile, isHighlighted && styles.highlighted]}>
      <Text variant="heading" tone={tone} maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}>
        {new Date(instant).getDate()}
      </Text>
      <Text tone={tone} maxFontSizeMultiplier={MAX_BAR_FONT_SCALE} style={styles.month}>
        {formatMonth(instant)}
      </Text>
    </View>
  );
}

const useStyles = createStyles(({ colors, fonts }) => ({
  tile: {
    minWidth: 48,
    alignItems: 'center',
    paddingTop: 2,
    paddingBottom: 6,
    borderRadius: 14,
    backgroundColor: colors.inset,
  },
  highlighted: { backgroundColor: colors.warningSurface },
  month: { fontFamily: fonts.bold, fontSize: 11, lineHeight: 14, letterSpacing: 0.4 },
}));
