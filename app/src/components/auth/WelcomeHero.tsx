import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaFrame, useSafeAreaInsets } from 'react-native-safe-area-context';
import Svg, { Path } from 'react-native-svg';
import { useTheme } from '../../context/ThemeContext';
import { createStyles } from '../../hooks/ui/createStyles';
import { BookCover } from '../book/BookCover';
import { Text } from '../ui/Text';

const MAX_COVER_WIDTH = 126;
const COVERS = [
  { position: 'leftCover', scale: 0.84, title: 'Mai ve Siyah', author: 'Halid Ziya Uşaklıgil' },
  { position: 'centerCover', scale: 1, title: 'Kürk Mantolu Madonna', author: 'Sabahattin Ali' },
  {
    position: 'rightCover',
    scale: 0.84,
    title: 'Saatleri Ayarlama Enstitüsü',
    author: 'Ahmet Hamdi Tanpınar',
  },
] as const;

/** Three fanned classics and a margin note; smaller on a small phone, to leave room for the form. */
export function WelcomeHero(): ReactElement {
  const { t } = useTranslation();
  const { colors, spacing } = useTheme();
  const styles = useStyles();
  const frame = useSafeAreaFrame();
  const { top: topInset } = useSafeAreaInsets();
  const coverWidth = Math.min(MAX_COVER_WIDTH, frame.width * 0.32, frame.height * 0.15);

  return (
    <View aria-hidden style={[styles.hero, { paddingTop: topInset + spacing.xl }]}>
      <View style={styles.disc} />
      <View style={styles.covers}>
        {COVERS.map(({ position, scale, ...book }) => (
          <BookCover key={position} {...book} width={coverWidth * scale} style={styles[position]} />
        ))}
      </View>
      <View style={styles.note}>
        <Text variant="quote" tone="link" allowFontScaling={false}>
          {t('auth.welcome.marginNote')}
        </Text>
        <Svg width="100%" height={8} viewBox="0 0 190 8" preserveAspectRatio="none">
          <Path
            d="M1 6Q45 0 100 3T189 2"
            stroke={colors.star}
            strokeWidth={2}
            strokeLinecap="round"
            fill="none"
          />
        </Svg>
      </View>
    </View>
  );
}

const useStyles = createStyles(({ colors, spacing }) => ({
  hero: { alignItems: 'center', paddingBottom: spacing.xl, overflow: 'hidden' },
  disc: {
    position: 'absolute',
    bottom: 0,
    width: 560,
    height: 560,
    borderRadius: 280,
    backgroundColor: colors.illustrationSurface,
  },
  covers: { flexDirection: 'row', alignItems: 'flex-end' },
  leftCover: { transform: [{ translateX: 4 }, { translateY: 4 }, { rotate: '-8deg' }] },
  centerCover: { zIndex: 1 },
  rightCover: { transform: [{ translateX: -4 }, { translateY: 4 }, { rotate: '8deg' }] },
  note: { marginTop: spacing.lg, transform: [{ rotate: '-3deg' }] },
}));
