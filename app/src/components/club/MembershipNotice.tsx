import type { Club } from '@derkenar/contract';
import Archive from 'lucide-react-native/icons/archive';
import Clock from 'lucide-react-native/icons/clock';
import MailOpen from 'lucide-react-native/icons/mail-open';
import UserRoundX from 'lucide-react-native/icons/user-round-x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useLeaveClubMutation } from '../../hooks/clubs/useClubMutations';
import { useConfirmClubAction } from '../../hooks/clubs/useConfirmClubAction';
import { useErrorToast } from '../../hooks/network/useErrorToast';
import { Banner } from '../ui/Banner';
import { Button } from '../ui/Button';
import { JoinClubButton } from './JoinClubButton';

const NOTICE_ICONS = {
  archived: Archive,
  removed: UserRoundX,
  requested: Clock,
  invited: MailOpen,
};

/** What limits the reader in a club, and the way in or out for one who is not a member. */
export function MembershipNotice({
  club,
  inviteToken,
}: {
  club: Club;
  inviteToken?: string;
}): ReactElement {
  const { t } = useTranslation();
  const showError = useErrorToast();
  const confirmAction = useConfirmClubAction();
  const leaveMutation = useLeaveClubMutation(club.id);
  const state = club.membership?.state ?? 'left';
  const canJoin =
    !club.isArchived && (state === 'left' || (state === 'requested' && !!inviteToken));

  function getNotice(): keyof typeof NOTICE_ICONS | null {
    if (club.isArchived) return 'archived';
    if (canJoin) return inviteToken ? 'invited' : null;
    return state === 'removed' || state === 'requested' ? state : null;
  }

  const notice = getNotice();
  return (
    <>
      {notice && (
        <Banner
          icon={NOTICE_ICONS[notice]}
          title={t(`clubs.notice.${notice}.title`)}
          message={t(`clubs.notice.${notice}.message`)}
        />
      )}
      {canJoin && <JoinClubButton club={club} inviteToken={inviteToken} />}
      {!canJoin && state === 'requested' && (
        <Button
          variant="secondary"
          label={t('clubs.confirm.withdraw.label')}
          loading={leaveMutation.isPending}
          onPress={() =>
            confirmAction('withdraw', () => leaveMutation.mutate(undefined, { onError: showError }))
          }
        />
      )}
    </>
  );
}
