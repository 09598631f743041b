import { useTranslation } from 'react-i18next';
import { useSession } from '../../context/SessionContext';
import { buildShareUrl, type LinkTarget } from '../../services/deepLinks';
import { useCopyText } from '../ui/useCopyText';

/** Returns a function that copies the link to `target` and reports the result. */
export function useCopyLink(): (target: LinkTarget) => void {
  const { t } = useTranslation();
  const { apiUrl } = useSession();
  const copyText = useCopyText(t('clubs.link.copied'));
  return target => copyText(buildShareUrl(apiUrl, target));
}
