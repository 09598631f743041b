import { setStringAsync } from 'expo-clipboard';
import { useTranslation } from 'react-i18next';
import { useSession } from '../../context/SessionContext';
import { buildShareUrl, type LinkTarget } from '../../services/deepLinks';
import { useToast } from '../ui/useToast';

/** Returns a function that copies the link to `target` and reports the result. */
export function useCopyLink(): (target: LinkTarget) => void {
  const { t } = useTranslation();
  const { apiUrl } = useSession();
  const { showSuccess, showError } = useToast();
  return target =>
    void setStringAsync(buildShareUrl(apiUrl, target))
      .catch(() => false)
      .then(isCopied =>
        isCopied ? showSuccess(t('clubs.link.copied')) : showError(t('clubs.link.copyFailed')),
      );
}
