import { createContext, use, type ReactElement, type ReactNode } from 'react';
import { useColorScheme } from 'react-native';
import { themes, type Theme } from '../theme/theme';

export type ThemePreference = 'system' | Theme['name'];

const ThemeContext = createContext(themes.light);

interface ThemeProviderProps {
  preference: ThemePreference;
  children: ReactNode;
}

/** Provides the theme named by `preference`, or the system's for 'system'. */
export function ThemeProvider({ preference, children }: ThemeProviderProps): ReactElement {
  const systemThemeName = useColorScheme() === 'dark' ? 'dark' : 'light';
  const theme = themes[preference === 'system' ? systemThemeName : preference];
  return <ThemeContext value={theme}>{children}</ThemeContext>;
}

/** Returns the active theme. */
export function useTheme(): Theme {
  return use(ThemeContext);
}
