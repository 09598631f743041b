import { normalizeText } from '@derkenar/contract';
import { useNavigation } from '@react-navigation/native';
import { useFormik } from 'formik';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useAccount } from '../../context/AccountContext';
import { findPostRefusal } from '../../services/api/findPostRefusal';
import type { PostDraft } from '../../services/drafts/postDraft';
import { toSpoilerEdit } from '../../services/spoilerMark';
import { validateDraft } from '../../services/validation/validateDraft';
import { useDraftAutosave } from '../drafts/useDraftAutosave';
import { useDiscardGuard } from '../forms/useDiscardGuard';
import { useErrorToast } from '../network/useErrorToast';
import { useIsOffline } from '../network/useIsOffline';
import { useDraftPause } from '../outbox/useDraftActions';
import { useSubmitPost } from '../posts/usePendingPosts';
import { useEditPostMutation } from '../posts/usePostMutations';
import { useSpoilerControl, type SpoilerControl } from '../spoiler/useSpoilerControl';
import { useToast } from '../ui/useToast';
import type { ComposerParams } from './useInitialDraft';

interface ComposerForm {
  draft: PostDraft;
  updateDraft: (fields: Partial<PostDraft>) => void;
  spoiler: SpoilerControl;
  errorMessage: string | undefined;
  /** What the draft still lacks, unless it is blank. */
  requirement: string | undefined;
  canSubmit: boolean;
  isSubmitting: boolean;
  submitDraft: () => void;
}

/** Holds the draft, queues or saves it, and closes the screen only once it is stored. */
export function useComposerForm(
  initialDraft: PostDraft,
  { postId, outboxEntryId, draftId }: ComposerParams,
): ComposerForm {
  const { t } = useTranslation();
  const { showInfo } = useToast();
  const showError = useErrorToast();
  const navigation = useNavigation();
  const isOffline = useIsOffline();
  const submitPost = useSubmitPost();
  const { mutateAsync: editPost } = useEditPostMutation();
  const { apiClient } = useAccount();
  const [isStored, setIsStored] = useState(false);
  const [refusal, setRefusal] = useState<string>();

  async function findRefusal({ text, quotation, book }: PostDraft): Promise<string | undefined> {
    const texts = [quotation?.text ?? '', text].filter(item => item.trim() !== '');
    const messages = await Promise.all(
      texts.map(item => findPostRefusal(apiClient, { text: item, bookId: book?.id })),
    );
    return messages.find(Boolean);
  }

  const { values, dirty, isSubmitting, setValues, submitForm } = useFormik({
    initialValues: initialDraft,
    onSubmit: async draft => {
      try {
        if (postId) {
          await editPost({
            postId,
            text: normalizeText(draft.text),
            quotation: draft.quotation ?? undefined,
            ...toSpoilerEdit(initialDraft.spoilerMark, draft.spoilerMark),
          });
        } else {
          const message = isOffline ? undefined : await findRefusal(draft);
          setRefusal(message);
          if (message) return;
          await submitPost(draft, outboxEntryId);
          showInfo(t(isOffline ? 'composer.queuedOffline' : 'composer.queued'));
        }
        setIsStored(true);
      } catch (error) {
        // The edit mutation shows its own failure.
        if (!postId) showError(error);
      }
    },
  });

  function updateDraft(fields: Partial<PostDraft>): void {
    void setValues({ ...values, ...fields }, false);
  }

  const spoiler = useSpoilerControl(values.book, values.spoilerMark, spoilerMark =>
    updateDraft({ spoilerMark }),
  );
  // An edit of a published or queued post is not kept as a draft, so leaving it asks first.
  const isEdit = !!(postId ?? outboxEntryId);
  const autosave = useDraftAutosave(isEdit || isStored ? null : values, draftId);
  useDraftPause(outboxEntryId);
  useDiscardGuard(dirty && !isStored && (isEdit || autosave.hasFailed));
  useEffect(() => {
    if (isStored) navigation.goBack();
  }, [isStored, navigation]);

  const { isValid, errorMessage, requirement } = validateDraft(values, t);
  return {
    draft: values,
    updateDraft,
    spoiler,
    errorMessage: errorMessage ?? refusal,
    requirement,
    canSubmit: isValid && !spoiler.errorMessage && (dirty || !postId),
    isSubmitting: isSubmitting || isStored,
    submitDraft: () => void submitForm(),
  };
}
