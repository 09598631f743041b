import type { BookSummary } from '@derkenar/contract';
import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';
import { createStyles } from '../../hooks/ui/createStyles';
import { getCoverColor } from '../../utils/coverColor';
import { HeroGradient } from '../illustrations/HeroGradient';
import { BookCover } from './BookCover';

const MAX_COVER_WIDTH = 132;
/** The width that the top bar's two buttons take beside the cover. */
const SIDE_CLEARANCE = 106;

export function BookHero({
  book: { title, authors, coverUrl },
}: {
  book: BookSummary;
}): ReactElement {
  const styles = useStyles();
  const width = Math.min(MAX_COVER_WIDTH, useSafeAreaFrame().width - 2 * SIDE_CLEARANCE);
  return (
    <View style={styles.hero}>
      <HeroGradient color={getCoverColor(title)} />
      {coverUrl && (
        <Image
          aria-hidden
          source={coverUrl}
          blurRadius={32}
          accessibilityLabel=""
          style={styles.backdrop}
        />
      )}
      <BookCover title={title} author={authors[0]} coverUrl={coverUrl} width={width} />
    </View>
  );
}

const useStyles = createStyles(({ sizes }) => ({
  hero: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'flex-end',
    paddingBottom: sizes.heroOverlap + 18,
  },
  // A blur fades at its edges. The gradient shows through, which keeps the status bar legible.
  backdrop: { position: 'absolute', inset: -64, opacity: 0.4 },
}));
