import { MAX_RATING } from '@derkenar/contract';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useFormatters } from '../../hooks/ui/useFormatters';
import { StarRow } from './StarRow';
import { Text } from './Text';

interface RatingStarsProps {
  rating: number;
  size?: number;
  valueHidden?: boolean;
}

/** A read-only rating: stars to the nearest half, and the value to one decimal. */
export const RatingStars = memo(function RatingStars({
  rating,
  size = 15,
  valueHidden,
}: RatingStarsProps): ReactElement {
  const { t } = useTranslation();
  const ratingText = useFormatters().formatRating(rating);
  return (
    <View
      accessible
      role="img"
      aria-label={t('common.rating.value', { rating: ratingText })}
      style={styles.row}
    >
      <StarRow rating={rating} size={size} width={(size + 2) * MAX_RATING} />
      {!valueHidden && <Text variant="captionStrong">{ratingText}</Text>}
    </View>
  );
});

const styles = StyleSheet.create({ row: { flexDirection: 'row', alignItems: 'center', gap: 6 } });
