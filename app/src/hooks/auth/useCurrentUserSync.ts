import { userRoutes, type Locale } from '@derkenar/contract';
import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import { usePreferences } from '../../context/PreferencesContext';
import { useSession } from '../../context/SessionContext';
import { userKeys } from '../../services/cache/userCache';
import { reportError } from '../../services/errorReporting';
import { useCurrentUser } from '../users/useCurrentUser';

/** Keeps the session's stored profile current, and the language of email equal to the app's. */
export function useCurrentUserSync(): void {
  const user = useCurrentUser();
  const { apiClient, saveUser } = useSession();
  const { locale } = usePreferences();
  const queryClient = useQueryClient();

  const { mutate: saveLocale } = useMutation({
    // Waits for a connection. If the app closes first, the next start finds the same difference.
    networkMode: 'online',
    mutationFn: (nextLocale: Locale) =>
      apiClient.call(userRoutes.updateSettings, { body: { locale: nextLocale } }),
    onSuccess: savedUser => queryClient.setQueryData(userKeys.current, savedUser),
  });

  useEffect(() => {
    saveUser(user).catch(reportError);
  }, [saveUser, user]);

  useEffect(() => {
    if (user.locale !== locale) saveLocale(locale);
  }, [locale, saveLocale, user.locale]);
}
