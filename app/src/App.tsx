import { ErrorBoundary } from '@sentry/react-native';
import * as SplashScreen from 'expo-splash-screen';
import type { ReactElement, ReactNode } from 'react';
import { SystemAppearance } from './components/app/SystemAppearance';
import { ReminderSync } from './components/event/ReminderSync';
import { AlertSync } from './components/notification/AlertSync';
import { AppProviders } from './context/AppProviders';
import { RealtimeProvider } from './context/RealtimeContext';
import { usePendingLink } from './hooks/navigation/usePendingLink';
import { useStartupState } from './hooks/startup/useStartupState';
import { RootNavigator } from './navigation/RootNavigator';
import { CrashScreen } from './screens/app/CrashScreen';
import type { PlatformServices } from './services/platform/types';

// The splash screen stays until the first navigator is ready.
void SplashScreen.preventAutoHideAsync();

interface AppProps {
  /** The server's PUBLIC_URL, without a trailing slash. */
  apiUrl: string;
  platform: PlatformServices;
  /** Shown on the Welcome screen, below the ways to sign in. */
  welcomeFooter?: ReactNode;
}

export function App({ apiUrl, platform, welcomeFooter }: AppProps): ReactElement | null {
  const startupState = useStartupState(platform.secureStorage);
  // Outside the error boundary, so that a restart does not open the launch link again.
  const linkState = usePendingLink();
  if (!startupState) return null;
  return (
    <AppProviders
      apiUrl={apiUrl}
      platform={platform}
      initialPreferences={startupState.preferences}
      initialSession={startupState.session}
    >
      <SystemAppearance />
      <ErrorBoundary fallback={CrashScreen} onError={() => SplashScreen.hide()}>
        <RealtimeProvider>
          <AlertSync />
          <ReminderSync />
          <RootNavigator {...linkState} welcomeFooter={welcomeFooter} />
        </RealtimeProvider>
      </ErrorBoundary>
    </AppProviders>
  );
}
