import { useTranslation } from 'react-i18next';
import { usePlatform } from '../../context/PlatformContext';
import { useSession } from '../../context/SessionContext';
import { buildShareUrl, type LinkTarget } from '../../services/deepLinks';
import { useToast } from '../ui/useToast';

/** Returns a function that opens the share sheet with the link to a post, book or profile. */
export function useShareLink(): (target: LinkTarget, title: string) => void {
  const { t } = useTranslation();
  const { sharing } = usePlatform();
  const { apiUrl } = useSession();
  const { showError } = useToast();
  return (target, title) => {
    sharing
      .shareLink({ url: buildShareUrl(apiUrl, target), title })
      .catch(() => showError(t('navigation.shareFailed')));
  };
}
