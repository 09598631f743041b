import { useTranslation } from 'react-i18next';
import { useConfirm } from '../../context/ConfirmDialogContext';

type ConfirmedAction =
  | 'leave'
  | 'leaveArchived'
  | 'withdraw'
  | 'archive'
  | 'decline'
  | 'removeMember'
  | 'barMember'
  | 'promote'
  | 'resign'
  | 'revokeInvite'
  | 'removePost';

/** Returns a function that asks before `action`, and calls `onConfirm` if the reader agrees. */
export function useConfirmClubAction(): (
  action: ConfirmedAction,
  onConfirm: () => void,
  name?: string,
) => void {
  const { t } = useTranslation();
  const confirm = useConfirm();
  return (action, onConfirm, name = '') =>
    void confirm({
      title: t(`clubs.confirm.${action}.title`, { name }),
      message: t(`clubs.confirm.${action}.message`),
      confirmLabel: t(`clubs.confirm.${action}.label`),
      destructive: action !== 'promote',
    }).then(isConfirmed => isConfirmed && onConfirm());
}
