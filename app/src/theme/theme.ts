import { blackColors, darkColors, lightColors, type ThemeColors } from './colors';
import { fontFamilies, typography } from './typography';

const sharedTokens = {
  spacing: { xs: 4, sm: 8, md: 16, lg: 24, xl: 32 },
  radii: { sm: 8, md: 16, lg: 24, xl: 32, pill: 999 },
  sizes: {
    touchTarget: 44,
    field: 52,
    header: 56,
    tabBar: 60,
    /** Bottom padding that keeps a tab's last row clear of the raised "+". */
    tabBarClearance: 48,
    hero: 320,
    heroOverlap: 40,
    /** The widest that a screen's content gets, on a tablet. */
    column: 680,
  },
  fonts: fontFamilies,
  typography,
} as const;

type ThemeName = 'light' | 'dark' | 'black';

export type Theme = typeof sharedTokens & {
  name: ThemeName;
  isDark: boolean;
  colors: ThemeColors;
  /** Values of the boxShadow style. */
  shadows: { card: string; floating: string; cover: string };
};

const lightShadows = {
  card: '0px 10px 20px rgba(61, 40, 23, 0.05)',
  floating: '0px 8px 24px rgba(61, 40, 23, 0.18)',
  cover: '0px 2px 6px rgba(40, 22, 10, 0.28)',
};

const darkShadows = {
  card: '0px 10px 20px rgba(0, 0, 0, 0.12)',
  floating: '0px 8px 24px rgba(0, 0, 0, 0.5)',
  cover: '0px 2px 6px rgba(0, 0, 0, 0.4)',
};

export const themes: Record<ThemeName, Theme> = {
  light: {
    ...sharedTokens,
    name: 'light',
    isDark: false,
    colors: lightColors,
    shadows: lightShadows,
  },
  dark: { ...sharedTokens, name: 'dark', isDark: true, colors: darkColors, shadows: darkShadows },
  black: {
    ...sharedTokens,
    name: 'black',
    isDark: true,
    colors: blackColors,
    shadows: darkShadows,
  },
};
