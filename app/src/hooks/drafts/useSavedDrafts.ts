import { useSyncExternalStore } from 'react';
import { useTranslation } from 'react-i18next';
import { useAccount } from '../../context/AccountContext';
import { useConfirm } from '../../context/ConfirmDialogContext';
import type { SavedDraft } from '../../services/drafts/draftStore';
import { useErrorToast } from '../network/useErrorToast';

/** Returns the account's Composer drafts, latest changed first. */
export function useSavedDrafts(): readonly SavedDraft[] {
  const { draftStore } = useAccount();
  return useSyncExternalStore(draftStore.subscribe, draftStore.getDrafts);
}

/** Returns a function that asks, then deletes a draft. It shows its own failure. */
export function useDeleteDraft(): (draftId: string) => Promise<void> {
  const { t } = useTranslation();
  const { draftStore } = useAccount();
  const confirm = useConfirm();
  const showError = useErrorToast();
  return async draftId => {
    const isConfirmed = await confirm({
      title: t('post.draft.deleteTitle'),
      message: t('post.draft.deleteMessage'),
      confirmLabel: t('common.delete'),
      destructive: true,
    });
    if (isConfirmed) await draftStore.writeDraft(draftId, null).catch(showError);
  };
}
