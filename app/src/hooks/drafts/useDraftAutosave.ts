import { useNavigation } from '@react-navigation/native';
import { randomUUID } from 'expo-crypto';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useAccount } from '../../context/AccountContext';
import { hasDraftContent, type PostDraft } from '../../services/drafts/postDraft';
import { useToast } from '../ui/useToast';
import { useDeleteDraft } from './useSavedDrafts';

/**
 * Stores each change of `draft`, under `savedDraftId` or a new id. A null or empty `draft` deletes
 * the stored one. `hasFailed` is true while the last write did not succeed.
 */
export function useDraftAutosave(
  draft: PostDraft | null,
  savedDraftId: string | undefined,
): { hasFailed: boolean } {
  const { t } = useTranslation();
  const { draftStore } = useAccount();
  const { showError, showInfo } = useToast();
  const navigation = useNavigation();
  const deleteDraft = useDeleteDraft();
  const [draftId] = useState(() => savedDraftId ?? randomUUID());
  const [initialDraft] = useState(draft);
  const [hasFailed, setHasFailed] = useState(false);
  const isChanged = draft !== initialDraft;
  const content = draft && hasDraftContent(draft) ? draft : null;
  const isKept = content !== null && !hasFailed;

  useEffect(() => {
    if (!isChanged) return;
    draftStore.writeDraft(draftId, content).then(
      () => setHasFailed(false),
      () => {
        setHasFailed(true);
        if (content) showError(t('drafts.saveFailed'));
      },
    );
  }, [content, draftId, draftStore, isChanged, showError, t]);

  useEffect(() => {
    if (!isChanged || !isKept) return undefined;
    return navigation.addListener('beforeRemove', () =>
      showInfo(t('drafts.saved'), {
        label: t('common.delete'),
        onPress: () => void deleteDraft(draftId),
      }),
    );
  }, [deleteDraft, draftId, isChanged, isKept, navigation, showInfo, t]);

  return { hasFailed };
}
