import { loadAsync as loadFonts } from 'expo-font';
import { useEffect, useState } from 'react';
import { i18n } from '../../i18n/index';
import { reportError } from '../../services/errorReporting';
import type { SecureStorage } from '../../services/platform/types';
import {
  DEFAULT_PREFERENCES,
  loadPreferences,
  resolveLocale,
  type Preferences,
} from '../../services/preferences';
import { loadSession, type Session } from '../../services/session/sessionStore';
import { fontAssets } from '../../theme/fonts';

interface StartupState {
  preferences: Preferences;
  session: Session | null;
}

async function loadStartupState(secureStorage: SecureStorage): Promise<StartupState> {
  // A failed read must not leave the reader on the splash screen.
  const [preferences = DEFAULT_PREFERENCES, session = null] = await Promise.all([
    loadPreferences().catch(reportError),
    loadSession(secureStorage).catch(reportError),
    loadFonts(fontAssets).catch(reportError),
  ]);
  await i18n.changeLanguage(resolveLocale(preferences));
  return { preferences, session };
}

/** Loads what the first frame needs, from the device alone. Returns null until then. */
export function useStartupState(secureStorage: SecureStorage): StartupState | null {
  const [startupState, setStartupState] = useState<StartupState | null>(null);
  useEffect(() => {
    void loadStartupState(secureStorage).then(setStartupState);
  }, [secureStorage]);
  return startupState;
}
