import { socialAuthRoutes, type IdentityProviderSummary } from '@derkenar/contract';
import { useMutation, useQuery } from '@tanstack/react-query';
import { usePlatform } from '../../context/PlatformContext';
import { usePreferences } from '../../context/PreferencesContext';
import { useSession } from '../../context/SessionContext';
import { formatErrorMessage } from '../../services/api/errorMessage';
import { signInWithProvider } from '../../services/session/signIn';
import { useToast } from '../ui/useToast';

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
  const { showError } = useToast();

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
    onError: error => showError(formatErrorMessage(error)),
  });

  return {
    providers: data?.items ?? [],
    pendingProviderId: isPending ? variables : undefined,
    startSignIn: mutate,
  };
}
