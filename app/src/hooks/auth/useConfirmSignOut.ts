import { useTranslation } from 'react-i18next';
import { useConfirm } from '../../context/ConfirmDialogContext';
import { useSession } from '../../context/SessionContext';
import { reportError } from '../../services/errorReporting';

/** Returns a function that asks, mentioning any unsent writes, and then signs out. */
export function useConfirmSignOut(unsentCount = 0): () => void {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const { signOut } = useSession();

  async function confirmSignOut(): Promise<void> {
    const isConfirmed = await confirm({
      title: t('settings.signOut.title'),
      message:
        unsentCount > 0
          ? t('settings.signOut.unsentMessage', { count: unsentCount })
          : t('settings.signOut.message'),
      confirmLabel: t('settings.signOut.action'),
      destructive: true,
    });
    if (isConfirmed) await signOut();
  }

  return () => void confirmSignOut().catch(reportError);
}
