import type { Club } from '@derkenar/contract';
import Archive from 'lucide-react-native/icons/archive';
import Link from 'lucide-react-native/icons/link';
import LogOut from 'lucide-react-native/icons/log-out';
import Settings from 'lucide-react-native/icons/settings';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import UserRoundPlus from 'lucide-react-native/icons/user-round-plus';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useClubStateMutation, useLeaveClubMutation } from '../../hooks/clubs/useClubMutations';
import { useConfirmClubAction } from '../../hooks/clubs/useConfirmClubAction';
import { useReport } from '../../hooks/moderation/useReport';
import { useCopyLink } from '../../hooks/navigation/useCopyLink';
import { usePushScreen } from '../../hooks/navigation/usePushScreen';
import { useErrorToast } from '../../hooks/network/useErrorToast';
import { ApiError } from '../../services/api/errors';
import { isClubAdmin, isClubMember } from '../../services/cache/clubCache';
import { OptionsSheet, type SheetOption } from '../ui/OptionsSheet';
import type { SheetProps } from '../ui/Sheet';

interface ClubOptionsSheetProps extends Pick<SheetProps, 'visible' | 'onClose'> {
  club: Club;
}

/** Copy link, manage and leave. The last admin, who cannot leave, is offered what they can do. */
export function ClubOptionsSheet({ club, ...sheetProps }: ClubOptionsSheetProps): ReactElement {
  const { t } = useTranslation();
  const pushScreen = usePushScreen();
  const { getReportOption } = useReport();
  const copyLink = useCopyLink();
  const showError = useErrorToast();
  const confirmAction = useConfirmClubAction();
  const leaveMutation = useLeaveClubMutation(club.id);
  const { mutate: setClubState } = useClubStateMutation();
  const [isLastAdminSheetVisible, setIsLastAdminSheetVisible] = useState(false);
  const clubId = club.id;

  function leaveClub(): void {
    leaveMutation.mutate(undefined, {
      onError: error => {
        if (error instanceof ApiError && error.code === 'last_admin')
          setIsLastAdminSheetVisible(true);
        else showError(error);
      },
    });
  }

  const options: SheetOption[] = [
    {
      label: t('clubs.link.copy'),
      icon: Link,
      onPress: () => copyLink({ name: 'ClubHome', params: { clubId } }),
    },
  ];
  if (isClubAdmin(club) && !club.isArchived) {
    options.push({
      label: t('clubs.invites.invite'),
      icon: UserRoundPlus,
      onPress: () => pushScreen('ClubInviteLinks', { clubId }),
    });
  }
  if (isClubAdmin(club)) {
    options.push({
      label: t('clubs.settings.title'),
      icon: Settings,
      onPress: () => pushScreen('ClubSettings', { clubId }),
    });
  }
  if (!isClubAdmin(club)) options.push(getReportOption({ targetType: 'club', targetId: clubId }));
  if (isClubMember(club)) {
    options.push({
      label: t('clubs.confirm.leave.label'),
      icon: LogOut,
      destructive: true,
      onPress: () => confirmAction(club.isArchived ? 'leaveArchived' : 'leave', leaveClub),
    });
  }

  const promoteOption: SheetOption = {
    label: t('clubs.lastAdmin.promote'),
    description: t('clubs.lastAdmin.promoteHint'),
    icon: ShieldCheck,
    onPress: () => pushScreen('ClubMembers', { clubId }),
  };
  const archiveOption: SheetOption = {
    label: t('clubs.confirm.archive.label'),
    description: t('clubs.lastAdmin.archiveHint'),
    icon: Archive,
    onPress: () => confirmAction('archive', () => setClubState({ clubId, isArchived: true })),
  };

  return (
    <>
      <OptionsSheet title={club.name} options={options} {...sheetProps} />
      <OptionsSheet
        title={t('clubs.lastAdmin.title')}
        options={club.memberCount > 1 ? [promoteOption, archiveOption] : [archiveOption]}
        visible={isLastAdminSheetVisible}
        onClose={() => setIsLastAdminSheetVisible(false)}
      />
    </>
  );
}
