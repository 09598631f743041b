import { socialAuthRoutes, type IdentityProviderSummary } from '@derkenar/contract';
import { useMutation, useQuery } from '@tanstack/react-query';
import { usePlatform } from '../../context/PlatformContext';
import { usePreferences } from '../../context/PreferencesContext';
import { useSession } from '../../context/SessionContext';
import { signInWithProvider } from '../../services/session/signIn';
import { useErrorToast } from '../network/useErrorToast';

const PROVIDERS_RETRY_INTERVAL_MS = 5000;

interface SocialSignIn {
  providers: IdentityProviderSummary[];
  pendingProviderId: string | undefined;
  startSignIn: (providerId: string) => void;
}

export function useSocialSignIn(): SocialSignIn {
  const { apiClient, signIn } = useSession();
  const { authBrowser } = usePlatform();
  const { locale } = usePreferences();
  const showError = useErrorToast();

  const { data } = useQuery({
    queryKey: ['identityProviders'],
    queryFn: ({ signal }) => apiClient.call(socialAuthRoutes.listIdentityProviders, {}, { signal }),
    refetchInterval: query => query.state.status === 'error' && PROVIDERS_RETRY_INTERVAL_MS,
    networkMode: 'always',
  });

  const { mutate, isPending, variables } = useMutation({
    mutationFn: async (providerId: string) => {
      const result = await signInWithProvider({ apiClient, authBrowser, providerId, locale });
      if (result) await signIn(result);
    },
    onError: showError,
  });

  return {
    providers: data?.items ?? [],
    pendingProviderId: isPending ? variables : undefined,
    startSignIn: mutate,
  };
}
