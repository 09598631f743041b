import { userRoutes } from '@derkenar/contract';
import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { usePlatform } from '../../context/PlatformContext';
import { useSession } from '../../context/SessionContext';
import { deleteAccountStorage } from '../../services/account/deleteAccountStorage';
import { reportError } from '../../services/errorReporting';
import { useErrorToast } from '../network/useErrorToast';
import type { Mutation } from '../network/useOptimisticMutation';
import { useToast } from '../ui/useToast';

/** Deletes the account on the server, then everything of it on this device. Needs no profile. */
export function useDeleteAccountMutation(): Mutation<void> {
  const { t } = useTranslation();
  const session = useSession();
  const platform = usePlatform();
  const { showSuccess } = useToast();
  const showError = useErrorToast();
  return useMutation<void, Error, void>({
    mutationFn: () => session.apiClient.call(userRoutes.deleteAccount),
    onSuccess: async () => {
      await session.signOut().catch(reportError);
      if (session.status === 'signedIn')
        await deleteAccountStorage(session.initialUser.id, platform.fileStore).catch(reportError);
      await platform.files.deleteTemporaryFiles().catch(reportError);
      showSuccess(t('account.deletion.done'));
    },
    onError: showError,
  });
}
