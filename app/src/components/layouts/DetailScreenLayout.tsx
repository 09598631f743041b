import { LinearGradient } from 'expo-linear-gradient';
import { useState, type ReactElement, type ReactNode } from 'react';
import { ScrollView, View, type NativeScrollEvent, type NativeSyntheticEvent } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useTheme } from '../../context/ThemeContext';
import { createStyles } from '../../hooks/ui/createStyles';
import { statusBarScrim } from '../../theme/colors';
import { Card } from '../ui/Card';
import { DetailTopBar, type DetailTopBarProps } from './DetailTopBar';
import { Screen } from './Screen';

type ScrollEvent = NativeSyntheticEvent<NativeScrollEvent>;

interface DetailScreenLayoutProps extends Omit<DetailTopBarProps, 'solid'> {
  /** Fills the hero, which extends under the status bar. */
  hero: ReactNode;
  heroHeight?: number;
  /** The height of text at the hero's bottom. The bar turns solid before it reaches the buttons. */
  heroCaptionHeight?: number;
  /** The content of the card that overlaps the hero. */
  card?: ReactNode;
  /** Sections below the card, padded and spaced. */
  children?: ReactNode;
  /** Renders a PagedList with `listProps` spread on it, in place of the default ScrollView. */
  renderList?: (listProps: {
    header: ReactElement;
    onScroll: (event: ScrollEvent) => void;
  }) => ReactElement;
}

/** A book, club or profile screen: hero, overlapping card, and a top bar that turns solid on scroll. */
export function DetailScreenLayout({
  hero,
  heroHeight,
  heroCaptionHeight = 0,
  card,
  children,
  renderList,
  ...topBarProps
}: DetailScreenLayoutProps): ReactElement {
  const { sizes, spacing } = useTheme();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const [isBarSolid, setIsBarSolid] = useState(false);
  const height = heroHeight ?? sizes.hero;
  const solidBarOffset = Math.max(
    height - heroCaptionHeight - sizes.heroOverlap - sizes.header - insets.top,
    0,
  );

  function handleScroll(event: ScrollEvent): void {
    setIsBarSolid(event.nativeEvent.contentOffset.y > solidBarOffset);
  }

  const header = (
    <View>
      <View style={[styles.hero, { height }]}>
        {hero}
        {/* Keeps the light status bar legible over a pale hero. */}
        <LinearGradient
          colors={statusBarScrim}
          style={[styles.scrim, { height: insets.top * 2 }]}
        />
      </View>
      <View style={styles.content}>
        {card ? <Card style={styles.card}>{card}</Card> : null}
        {children}
      </View>
    </View>
  );

  return (
    <Screen edges={['left', 'right']}>
      <DetailTopBar {...topBarProps} solid={isBarSolid} />
      {renderList ? (
        renderList({ header, onScroll: handleScroll })
      ) : (
        <ScrollView
          onScroll={handleScroll}
          scrollEventThrottle={16}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={{ paddingBottom: insets.bottom + spacing.lg }}
        >
          {header}
        </ScrollView>
      )}
    </Screen>
  );
}

const useStyles = createStyles(({ colors, sizes, spacing }) => ({
  hero: { overflow: 'hidden', backgroundColor: colors.hero },
  scrim: { position: 'absolute', top: 0, width: '100%', pointerEvents: 'none' },
  content: { gap: spacing.md, paddingHorizontal: spacing.md, paddingBottom: 12 },
  card: { marginTop: -sizes.heroOverlap },
}));
