import type { ReactElement, ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { ToastHost } from '../components/ui/ToastHost';
import type { PlatformServices } from '../services/platform/types';
import type { Preferences } from '../services/preferences';
import type { Session } from '../services/session/sessionStore';
import { ConfirmDialogProvider } from './ConfirmDialogContext';
import { PlatformContext } from './PlatformContext';
import { PreferencesProvider } from './PreferencesContext';
import { SessionProvider } from './SessionContext';

interface AppProvidersProps {
  apiUrl: string;
  platform: PlatformServices;
  initialPreferences: Preferences;
  initialSession: Session | null;
  children: ReactNode;
}

/** Every provider that does not depend on who is signed in. */
export function AppProviders({
  apiUrl,
  platform,
  initialPreferences,
  initialSession,
  children,
}: AppProvidersProps): ReactElement {
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <KeyboardProvider>
          <PlatformContext value={platform}>
            <PreferencesProvider initialPreferences={initialPreferences}>
              <SessionProvider apiUrl={apiUrl} initialSession={initialSession}>
                <ConfirmDialogProvider>{children}</ConfirmDialogProvider>
                <ToastHost />
              </SessionProvider>
            </PreferencesProvider>
          </PlatformContext>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
