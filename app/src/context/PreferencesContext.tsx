import type { Locale } from '@derkenar/contract';
import { createContext, use, useMemo, useState, type ReactElement, type ReactNode } from 'react';
import { useToast } from '../hooks/ui/useToast';
import { i18n } from '../i18n/index';
import { resolveLocale, savePreferences, type Preferences } from '../services/preferences';
import { ThemeProvider } from './ThemeContext';

interface PreferencesContextValue {
  themePreference: Preferences['theme'];
  isTrueBlack: boolean;
  locale: Locale;
  setThemePreference: (theme: Preferences['theme']) => void;
  setIsTrueBlack: (isTrueBlack: boolean) => void;
  setLocale: (locale: Locale) => void;
}

const PreferencesContext = createContext<PreferencesContextValue | null>(null);

interface PreferencesProviderProps {
  initialPreferences: Preferences;
  children: ReactNode;
}

/** Applies and stores the theme and the language. */
export function PreferencesProvider({
  initialPreferences,
  children,
}: PreferencesProviderProps): ReactElement {
  const [preferences, setPreferences] = useState(initialPreferences);
  const { showError } = useToast();

  const value = useMemo<PreferencesContextValue>(() => {
    function updatePreferences(change: Partial<Preferences>): void {
      const nextPreferences = { ...preferences, ...change };
      setPreferences(nextPreferences);
      savePreferences(nextPreferences).catch(() => showError(i18n.t('settings.saveFailed')));
    }
    return {
      themePreference: preferences.theme,
      isTrueBlack: preferences.isTrueBlack,
      locale: resolveLocale(preferences),
      setThemePreference: theme => updatePreferences({ theme }),
      setIsTrueBlack: isTrueBlack => updatePreferences({ isTrueBlack }),
      setLocale: locale => {
        void i18n.changeLanguage(locale);
        updatePreferences({ locale });
      },
    };
  }, [preferences, showError]);

  return (
    <PreferencesContext value={value}>
      <ThemeProvider preference={preferences.theme} isTrueBlack={preferences.isTrueBlack}>
        {children}
      </ThemeProvider>
    </PreferencesContext>
  );
}

export function usePreferences(): PreferencesContextValue {
  const preferences = use(PreferencesContext);
  if (!preferences) throw new Error('usePreferences requires a PreferencesProvider ancestor');
  return preferences;
}
