import { SHELVES, type Shelf, type User } from '@derkenar/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { usePushScreen } from '../../hooks/navigation/usePushScreen';
import { createStyles } from '../../hooks/ui/createStyles';
import { useFormatters } from '../../hooks/ui/useFormatters';
import { SHELF_ICONS } from '../shelf/shelfIcons';
import { Card } from '../ui/Card';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';

const MIN_CARD_WIDTH = 90;

/** The number of books on each of a reader's shelves, leading to that shelf. */
export function ShelfCountCards({ user, isOwn }: { user: User; isOwn: boolean }): ReactElement {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  const styles = useStyles();
  const pushScreen = usePushScreen();
  const minWidth = MIN_CARD_WIDTH * useWindowDimensions().fontScale;

  function openShelf(shelf: Shelf): void {
    if (isOwn) pushScreen('MyLibrary', { shelf });
    else pushScreen('UserShelves', { userId: user.id, shelf });
  }

  return (
    <View style={styles.cards}>
      {SHELVES.map(shelf => (
        <Card key={shelf} onPress={() => openShelf(shelf)} style={[styles.card, { minWidth }]}>
          <View style={styles.countLine}>
            <Text variant="heading">{formatNumber(user.shelfCounts[shelf])}</Text>
            <Icon icon={SHELF_ICONS[shelf]} size={16} tone="secondary" />
          </View>
          <Text variant="small" tone="secondary">
            {t(`shelf.${isOwn ? 'own' : 'other'}.${shelf}`)}
          </Text>
        </Card>
      ))}
    </View>
  );
}

const useStyles = createStyles(({ radii, spacing }) => ({
  cards: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  card: { flex: 1, padding: 10, borderRadius: radii.md },
  countLine: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
}));
