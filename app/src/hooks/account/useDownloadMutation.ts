import { ERROR_STATUSES, getErrorMessage, type RouteDefinition } from '@derkenar/contract';
import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { usePlatform } from '../../context/PlatformContext';
import { useSession } from '../../context/SessionContext';
import { DownloadError } from '../../services/platform/downloadError';
import type { Mutation } from '../network/useOptimisticMutation';
import { useToast } from '../ui/useToast';

/** Downloads a route's file with the session's token and opens the share sheet. */
export function useDownloadMutation(
  route: RouteDefinition,
  file: { fileName: string; mimeType: string },
): Mutation<void> {
  const { t } = useTranslation();
  const { apiClient, apiUrl } = useSession();
  const platform = usePlatform();
  const { showError } = useToast();
  const url = apiUrl.replace(/\/+$/, '') + route.path;
  return useMutation({
    mutationFn: () =>
      platform.files.shareDownload({ ...file, url, headers: apiClient.getAuthHeaders(url) }),
    onError: error =>
      showError(
        error instanceof DownloadError && error.status === ERROR_STATUSES.rate_limited
          ? getErrorMessage('rate_limited', apiClient.getLocale())
          : t('account.downloadFailed'),
      ),
  });
}
