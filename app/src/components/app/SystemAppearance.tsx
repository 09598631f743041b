import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { useEffect, type ReactElement } from 'react';
import { Appearance } from 'react-native';
import { usePreferences } from '../../context/PreferencesContext';
import { useTheme } from '../../context/ThemeContext';

/** Applies the theme to what the system draws: status bar, root view, keyboard and pickers. */
export function SystemAppearance(): ReactElement {
  const { colors, isDark } = useTheme();
  const { themePreference } = usePreferences();

  useEffect(() => {
    void setBackgroundColorAsync(colors.background);
  }, [colors.background]);

  useEffect(() => {
    // Only iOS and Android implement this method.
    Appearance.setColorScheme?.(themePreference === 'system' ? 'unspecified' : themePreference);
  }, [themePreference]);

  return <StatusBar style={isDark ? 'light' : 'dark'} />;
}
