import type { User } from '@derkenar/contract';
import Ban from 'lucide-react-native/icons/ban';
import UserRoundMinus from 'lucide-react-native/icons/user-round-minus';
import Volume2 from 'lucide-react-native/icons/volume-2';
import VolumeX from 'lucide-react-native/icons/volume-x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useReport } from '../../hooks/moderation/useReport';
import { useBlockUser } from '../../hooks/users/useBlockUser';
import { useMuteMutation } from '../../hooks/users/useRelationshipMutations';
import { useRemoveFollower } from '../../hooks/users/useRemoveFollower';
import { OptionsSheet, type SheetOption } from '../ui/OptionsSheet';

interface ProfileOptionsSheetProps {
  user: User;
  visible: boolean;
  onClose: () => void;
  onBlock: () => void;
}

/** Mute, remove as a follower, and block, for another reader. */
export function ProfileOptionsSheet({
  user,
  onBlock,
  ...sheetProps
}: ProfileOptionsSheetProps): ReactElement {
  const { t } = useTranslation();
  const { getReportOption } = useReport();
  const removeFollower = useRemoveFollower();
  const { mutate: setMute } = useMuteMutation();
  const blockUser = useBlockUser();
  const { id: userId, displayName: name, isMuted } = user;

  const removeOption: SheetOption = {
    label: t('people.removeFollower.label'),
    icon: UserRoundMinus,
    onPress: () => void removeFollower(user),
  };
  const options: SheetOption[] = [
    {
      label: t(isMuted ? 'people.muted.action' : 'post.mute.label'),
      description: isMuted ? undefined : t('post.mute.description'),
      icon: isMuted ? Volume2 : VolumeX,
      onPress: () => setMute({ userId, isMuted: !isMuted }),
    },
    ...(user.followerState === 'active' ? [removeOption] : []),
    getReportOption({ targetType: 'user', targetId: userId, author: user }),
    {
      label: t('post.block.label'),
      icon: Ban,
      destructive: true,
      onPress: () => void blockUser(user, onBlock),
    },
  ];

  return <OptionsSheet title={name} options={options} {...sheetProps} />;
}
