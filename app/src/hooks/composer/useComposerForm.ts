import { normalizeText, postTextSchema } from '@derkenar/contract';
import { useNavigation } from '@react-navigation/native';
import { useFormik } from 'formik';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useAccount } from '../../context/AccountContext';
import { findPostRefusal } from '../../services/api/findPostRefusal';
import { useErrorToast } from '../network/useErrorToast';
import { useIsOffline } from '../network/useIsOffline';
import { useDraftPause } from '../outbox/useDraftActions';
import { useSubmitPost, type PostDraft } from '../posts/usePendingPosts';
import { useEditPostMutation } from '../posts/usePostMutations';
import { useToast } from '../ui/useToast';
import { useDiscardGuard } from './useDiscardGuard';
import type { ComposerParams } from './useInitialDraft';
import { altTextSchema, validateText } from './validateText';

interface ComposerForm {
  draft: PostDraft;
  updateDraft: (fields: Partial<PostDraft>) => void;
  /** Why the draft cannot be shared, unless it is merely blank. */
  errorMessage: string | undefined;
  canSubmit: boolean;
  isSubmitting: boolean;
  submitDraft: () => void;
}

/** Holds the draft, queues or saves it, and closes the screen only once it is stored. */
export function useComposerForm(
  initialDraft: PostDraft,
  { postId, outboxEntryId }: ComposerParams,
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

  const { values, dirty, isSubmitting, setValues, submitForm } = useFormik({
    initialValues: initialDraft,
    onSubmit: async draft => {
      try {
        if (postId) {
          await editPost({ postId, text: normalizeText(draft.text) });
        } else {
          const message = isOffline
            ? undefined
            : await findPostRefusal(apiClient, { text: draft.text, bookId: draft.book?.id });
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

  useDraftPause(outboxEntryId);
  useDiscardGuard(dirty && !isStored);
  useEffect(() => {
    if (isStored) navigation.goBack();
  }, [isStored, navigation]);

  const { isValid, errorMessage } = validateText(postTextSchema, values.text);
  const hasValidAltTexts = values.photos.every(
    ({ altText }) => validateText(altTextSchema, altText).isValid,
  );
  return {
    draft: values,
    updateDraft: fields => void setValues({ ...values, ...fields }, false),
    errorMessage: errorMessage ?? (hasValidAltTexts ? refusal : t('composer.altText.invalid')),
    canSubmit: isValid && hasValidAltTexts && (dirty || !postId),
    isSubmitting: isSubmitting || isStored,
    submitDraft: () => void submitForm(),
  };
}
