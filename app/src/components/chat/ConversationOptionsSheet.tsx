import type { ConversationDetail } from '@derkenar/contract';
import { useNavigation } from '@react-navigation/native';
import Ban from 'lucide-react-native/icons/ban';
import Bell from 'lucide-react-native/icons/bell';
import BellOff from 'lucide-react-native/icons/bell-off';
import Trash from 'lucide-react-native/icons/trash';
import UserRound from 'lucide-react-native/icons/user-round';
import UsersRound from 'lucide-react-native/icons/users-round';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useMuteConversationMutation } from '../../hooks/chat/useChatMutations';
import { useConversationRemoval } from '../../hooks/chat/useConversationRemoval';
import { useReport } from '../../hooks/moderation/useReport';
import { useShowScreen } from '../../hooks/navigation/useShowScreen';
import { OptionsSheet, type SheetOption } from '../ui/OptionsSheet';
import type { SheetProps } from '../ui/Sheet';

interface ConversationOptionsSheetProps extends Pick<SheetProps, 'visible' | 'onClose' | 'title'> {
  conversation: Pick<ConversationDetail, 'id' | 'club' | 'otherUser' | 'isMuted'>;
}

export function ConversationOptionsSheet({
  conversation,
  ...sheetProps
}: ConversationOptionsSheetProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const showScreen = useShowScreen();
  const { id, club, otherUser, isMuted } = conversation;
  const { mutate: setMuted } = useMuteConversationMutation(id);
  const { confirmBlock, confirmDeletion } = useConversationRemoval(conversation);
  const { getReportOption } = useReport();
  const reader = otherUser?.status === 'deleted' ? null : otherUser;

  const options: (SheetOption | null)[] = [
    club && {
      icon: UsersRound,
      label: t('chat.options.viewClub'),
      onPress: () => showScreen('ClubHome', { clubId: club.id }),
    },
    reader && {
      icon: UserRound,
      label: t('chat.options.viewProfile'),
      onPress: () => navigation.navigate('Profile', { handle: reader.handle }),
    },
    {
      icon: isMuted ? Bell : BellOff,
      label: t(isMuted ? 'chat.options.unmute' : 'chat.options.mute'),
      description: isMuted
        ? undefined
        : t(club ? 'chat.options.muteChannelDescription' : 'chat.options.muteDescription'),
      onPress: () => setMuted(!isMuted),
    },
    otherUser && {
      icon: Trash,
      label: t('chat.options.delete'),
      destructive: true,
      onPress: () => void confirmDeletion(),
    },
    reader && getReportOption({ targetType: 'user', targetId: reader.id, author: reader }),
    reader && {
      icon: Ban,
      label: t('post.block.label'),
      destructive: true,
      onPress: () => void confirmBlock(),
    },
  ];
  return <OptionsSheet options={options.filter(option => option !== null)} {...sheetProps} />;
}
