import { useNavigationContainerRef } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { QueryClientProvider } from '@tanstack/react-query';
import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { useSession } from '../context/SessionContext';
import { DeleteAccountScreen } from '../screens/account/DeleteAccountScreen';
import { ProfileSetupScreen } from '../screens/auth/ProfileSetupScreen';
import { SignInCodeScreen } from '../screens/auth/SignInCodeScreen';
import { WelcomeScreen } from '../screens/auth/WelcomeScreen';
import { CommunityRulesScreen } from '../screens/settings/CommunityRulesScreen';
import { LegalDocumentScreen } from '../screens/settings/LegalDocumentScreen';
import { trackDeviceState } from '../services/account/deviceState';
import { createQueryClient } from '../services/cache/queryClient';
import { AppNavigationContainer } from './AppNavigationContainer';
import type { AuthStackParamList } from './types';

const Stack = createNativeStackNavigator<AuthStackParamList>();

/** Sign-in and profile setup, with a query cache that is never stored. */
export function AuthNavigator({ welcomeFooter }: { welcomeFooter?: ReactNode }): ReactElement {
  const { status } = useSession();
  const navigationRef = useNavigationContainerRef();
  const [queryClient] = useState(createQueryClient);
  useEffect(() => trackDeviceState(), []);

  return (
    <QueryClientProvider client={queryClient}>
      <AppNavigationContainer navigationRef={navigationRef}>
        <Stack.Navigator screenOptions={{ headerShown: false }}>
          {status === 'needsProfile' ? (
            <Stack.Screen name="ProfileSetup" component={ProfileSetupScreen} />
          ) : (
            <>
              <Stack.Screen name="Welcome">
                {props => <WelcomeScreen {...props} footer={welcomeFooter} />}
              </Stack.Screen>
              <Stack.Screen name="SignInCode" component={SignInCodeScreen} />
            </>
          )}
          <Stack.Screen name="CommunityRules" component={CommunityRulesScreen} />
          <Stack.Screen name="LegalDocument" component={LegalDocumentScreen} />
          <Stack.Screen name="DeleteAccount" component={DeleteAccountScreen} />
        </Stack.Navigator>
      </AppNavigationContainer>
    </QueryClientProvider>
  );
}
