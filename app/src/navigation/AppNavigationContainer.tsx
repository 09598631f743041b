import {
  DarkTheme,
  DefaultTheme,
  NavigationContainer,
  type NavigationContainerRefWithCurrent,
} from '@react-navigation/native';
import * as SplashScreen from 'expo-splash-screen';
import { useMemo, type ReactElement, type ReactNode } from 'react';
import { useTheme } from '../context/ThemeContext';
import { recordNavigation } from '../services/errorReporting';

interface AppNavigationContainerProps {
  navigationRef: NavigationContainerRefWithCurrent<ReactNavigation.RootParamList>;
  onReady?: () => void;
  children: ReactNode;
}

/** A NavigationContainer in the app's theme, which records screen names for crash reports. */
export function AppNavigationContainer({
  navigationRef,
  onReady,
  children,
}: AppNavigationContainerProps): ReactElement {
  const { colors, isDark } = useTheme();
  const theme = useMemo(() => {
    const baseTheme = isDark ? DarkTheme : DefaultTheme;
    return { ...baseTheme, colors: { ...baseTheme.colors, background: colors.background } };
  }, [colors.background, isDark]);

  function handleReady(): void {
    SplashScreen.hide();
    onReady?.();
  }

  function handleStateChange(): void {
    const route = navigationRef.getCurrentRoute();
    if (route) recordNavigation(route.name);
  }

  return (
    <NavigationContainer
      ref={navigationRef}
      theme={theme}
      documentTitle={{ enabled: false }}
      onReady={handleReady}
      onStateChange={handleStateChange}
    >
      {children}
    </NavigationContainer>
  );
}
