import type { UserSummary } from '@derkenar/contract';
import { useTranslation } from 'react-i18next';
import { useConfirm } from '../../context/ConfirmDialogContext';
import { useToast } from '../ui/useToast';
import { useBlockMutation } from './useRelationshipMutations';

/** Returns a function that blocks a reader after a confirmation, and then calls `onBlock`. */
export function useBlockUser(): (
  user: Pick<UserSummary, 'id' | 'displayName'>,
  onBlock: () => void,
) => Promise<void> {
  const { t } = useTranslation();
  const { showInfo } = useToast();
  const confirm = useConfirm();
  const { mutate: setBlock } = useBlockMutation();

  return async ({ id: userId, displayName: name }, onBlock) => {
    const isConfirmed = await confirm({
      title: t('post.block.title', { name }),
      message: t('post.block.message'),
      confirmLabel: t('post.block.label'),
      destructive: true,
    });
    if (!isConfirmed || !userId) return;
    showInfo(t('profile.blocked', { name }));
    setBlock({ userId, isBlocked: true });
    onBlock();
  };
}
