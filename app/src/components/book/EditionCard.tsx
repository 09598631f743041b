import type { Book } from '@derkenar/contract';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { usePushScreen } from '../../hooks/navigation/usePushScreen';
import { createStyles } from '../../hooks/ui/createStyles';
import { joinDetails } from '../../utils/joinDetails';
import { Card } from '../ui/Card';
import { RatingStars } from '../ui/RatingStars';
import { Tag } from '../ui/Tag';
import { Text } from '../ui/Text';

/** An edition named by its translators, or else by its publisher, with its own rating. */
export const EditionCard = memo(function EditionCard({
  edition,
  isCurrent,
}: {
  edition: Book;
  isCurrent: boolean;
}): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const pushScreen = usePushScreen();
  const { publisher, pageCount, ratingAverage, ratingCount, viewerShelf } = edition;
  const translators = edition.translators.join(', ');
  return (
    <Card
      onPress={isCurrent ? undefined : () => pushScreen('BookDetail', { bookId: edition.id })}
      style={[styles.card, isCurrent && styles.currentCard]}
    >
      <View style={styles.titleLine}>
        <Text variant="label" numberOfLines={1} style={styles.name}>
          {translators || publisher || edition.title}
        </Text>
        {isCurrent && <Tag label={t('book.editions.current')} />}
        {!isCurrent && viewerShelf && <Tag tone="success" label={t(`shelf.own.${viewerShelf}`)} />}
      </View>
      <Text variant="caption" tone="secondary" numberOfLines={2}>
        {translators
          ? joinDetails(publisher, edition.year)
          : joinDetails(edition.year, pageCount && t('book.pageCount', { count: pageCount }))}
      </Text>
      <View style={styles.rating}>
        {ratingAverage !== null && <RatingStars rating={ratingAverage} size={12} />}
        <Text variant="caption" tone="secondary">
          {ratingCount > 0 ? t('book.rating.count', { count: ratingCount }) : t('book.rating.none')}
        </Text>
      </View>
    </Card>
  );
});

const useStyles = createStyles(({ colors, radii, spacing }) => ({
  card: { flexGrow: 1, gap: 2, minWidth: 168, maxWidth: 256, padding: 12, borderRadius: radii.md },
  currentCard: { borderColor: colors.primary },
  titleLine: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, minHeight: 24 },
  name: { flexGrow: 1, flexShrink: 1 },
  rating: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.sm },
}));
