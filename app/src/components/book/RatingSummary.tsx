import type { BookDetail } from '@derkenar/contract';
import Layers from 'lucide-react-native/icons/layers';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useFormatters } from '../../hooks/ui/useFormatters';
import { Icon } from '../ui/Icon';
import { RatingStars } from '../ui/RatingStars';
import { Text } from '../ui/Text';
import { RatingHistogram } from './RatingHistogram';

/** An edition's average and histogram, and the average of all editions where it differs. */
export function RatingSummary({ book }: { book: BookDetail }): ReactElement {
  const { t } = useTranslation();
  const { formatRating } = useFormatters();
  const { ratingAverage, ratingCount, workRatingAverage, workRatingCount } = book;
  const ratings = t('book.rating.count', { count: ratingCount });
  const hasWorkRating =
    workRatingAverage !== null &&
    (workRatingAverage !== ratingAverage || workRatingCount !== ratingCount);

  return (
    <View style={styles.summary}>
      {ratingAverage === null ? (
        <Text variant="caption" tone="secondary">
          {t('book.rating.beFirst')}
        </Text>
      ) : (
        <View style={styles.edition}>
          <View
            accessible
            role="img"
            aria-label={t('book.rating.average', { average: formatRating(ratingAverage), ratings })}
            style={styles.average}
          >
            <Text variant="display">{formatRating(ratingAverage)}</Text>
            <RatingStars rating={ratingAverage} size={13} valueHidden />
            <Text variant="small" tone="secondary">
              {ratings}
            </Text>
          </View>
          <RatingHistogram counts={book.ratingHistogram} totalCount={ratingCount} />
        </View>
      )}
      {hasWorkRating && (
        <View style={styles.work}>
          <Icon icon={Layers} size={14} tone="secondary" />
          <Text variant="caption" tone="secondary" style={styles.workText}>
            {t('book.rating.allEditions', {
              average: formatRating(workRatingAverage),
              ratings: t('book.rating.count', { count: workRatingCount }),
            })}
          </Text>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { gap: 8 },
  edition: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: 16 },
  average: { alignItems: 'center', gap: 3, minWidth: 84 },
  work: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  workText: { flex: 1 },
});
