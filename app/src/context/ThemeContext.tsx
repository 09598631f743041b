import { createContext, use, type ReactElement, type ReactNode } from 'react';
import { useColorScheme } from 'react-native';
import { themes, type Theme } from '../theme/theme';

const ThemeContext = createContext(themes.light);

interface ThemeProviderProps {
  preference: 'system' | Theme['name'];
  /** Replaces the dark theme with the black one. */
  isTrueBlack?: boolean;
  children: ReactNode;
}

/** Provides the theme named by `preference`, or the system's for 'system'. */
export function ThemeProvider({
  preference,
  isTrueBlack,
  children,
}: ThemeProviderProps): ReactElement {
  const systemThemeName = useColorScheme() === 'dark' ? 'dark' : 'light';
  const name = preference === 'system' ? systemThemeName : preference;
  const theme = themes[name === 'dark' && isTrueBlack ? 'black' : name];
  return <ThemeContext value={theme}>{children}</ThemeContext>;
}

/** Returns the active theme. */
export function useTheme(): Theme {
  return use(ThemeContext);
}
