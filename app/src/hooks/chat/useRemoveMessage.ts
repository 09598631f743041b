import { useTranslation } from 'react-i18next';
import { useAccount } from '../../context/AccountContext';
import { useConfirm } from '../../context/ConfirmDialogContext';
import { chatKeys } from '../../services/cache/chatCache';
import { listCachedData } from '../../services/cache/pagedData';
import type { History } from '../../services/chat/history';
import type { ChatMessage } from '../../services/chat/messageRows';
import type { MessagePermissions } from '../../services/chat/permissions';
import { useDraftActions } from '../outbox/useDraftActions';
import { useChangeMessageMutation } from './useChatMutations';

/** Returns a function that asks, then discards, unsends or removes a message. */
export function useRemoveMessage(): (
  message: ChatMessage,
  removal: NonNullable<MessagePermissions['removal']>,
) => Promise<void> {
  const { t } = useTranslation();
  const { outbox, queryClient } = useAccount();
  const confirm = useConfirm();
  const { cancelDraft } = useDraftActions();
  const { mutate: changeMessage } = useChangeMessageMutation();

  // A pending message can be acknowledged while the dialog is open.
  function findStoredMessage({ id, conversationId }: ChatMessage): ChatMessage | undefined {
    if (outbox.getEntries().some(entry => entry.id === id)) return undefined;
    return listCachedData<History>(queryClient, chatKeys.histories(conversationId))
      .flatMap(history => history.messages)
      .find(message => message.idempotencyKey === id);
  }

  return async (message, removal) => {
    const isConfirmed = await confirm({
      title: t(`chat.removal.${removal}.title`),
      message: t(`chat.removal.${removal}.message`),
      confirmLabel: t(`chat.removal.${removal}.label`),
      destructive: true,
    });
    if (!isConfirmed) return;
    const storedMessage = message.pending ? findStoredMessage(message) : message;
    if (storedMessage) changeMessage({ type: 'delete', message: storedMessage });
    else cancelDraft(message.id);
  };
}
