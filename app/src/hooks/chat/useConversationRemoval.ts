import type { ConversationDetail } from '@derkenar/contract';
import { StackActions, useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useConfirm } from '../../context/ConfirmDialogContext';
import { useToast } from '../ui/useToast';
import { useBlockMutation } from '../users/useRelationshipMutations';
import { useClearConversationMutation } from './useChatMutations';

/** The two ways to end a direct conversation. Each asks first and then leaves the screen. */
export function useConversationRemoval({ id, otherUser }: ConversationDetail): {
  confirmDeletion: () => Promise<void>;
  confirmBlock: () => Promise<void>;
} {
  const { t } = useTranslation();
  const { showInfo } = useToast();
  const navigation = useNavigation();
  const confirm = useConfirm();
  const { mutate: clearConversation } = useClearConversationMutation();
  const { mutate: setBlock } = useBlockMutation();
  return {
    confirmDeletion: async () => {
      const isConfirmed = await confirm({
        title: t('chat.options.deleteTitle'),
        message: t('chat.options.deleteMessage'),
        confirmLabel: t('common.delete'),
        destructive: true,
      });
      if (!isConfirmed) return;
      clearConversation(id);
      navigation.goBack();
    },
    confirmBlock: async () => {
      const name = otherUser?.displayName;
      const isConfirmed = await confirm({
        title: t('post.block.title', { name }),
        message: t('post.block.message'),
        confirmLabel: t('post.block.label'),
        destructive: true,
      });
      if (!isConfirmed || !otherUser?.id) return;
      showInfo(t('profile.blocked', { name }));
      setBlock({ userId: otherUser.id, isBlocked: true });
      // The previous screen can be the blocked reader's profile.
      navigation.dispatch(StackActions.popToTop());
    },
  };
}
