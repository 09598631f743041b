import {
  moderationRoutes,
  prohibitedTermRoutes,
  type DecisionInput,
  type ProhibitedTermInput,
  type SentenceCheck,
} from '@derkenar/contract';
import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { useAccount } from '../../context/AccountContext';
import type { ApiClient } from '../../services/api/client';
import { refreshQueries } from '../../services/cache/cacheUpdate';
import { useErrorToast } from '../network/useErrorToast';
import type { Mutation } from '../network/useOptimisticMutation';
import { useToast } from '../ui/useToast';
import { moderationKeys, REPORTABLE_QUERY_KEYS } from './useModerationQueries';

type CaseChange = DecisionInput | { action: 'undo' | 'accept_appeal' | 'reject_appeal' };

function sendCaseChange(apiClient: ApiClient, id: string, change: CaseChange): Promise<void> {
  const params = { id };
  switch (change.action) {
    case 'undo':
      return apiClient.call(moderationRoutes.undoDecision, { params });
    case 'accept_appeal':
    case 'reject_appeal':
      return apiClient.call(moderationRoutes.decideAppeal, {
        params,
        body: { isAccepted: change.action === 'accept_appeal' },
      });
    default:
      return apiClient.call(moderationRoutes.decideCase, { params, body: change });
  }
}

/** Not optimistic, since another moderator can decide first. A decision's toast offers Undo. */
export function useCaseMutation(caseId: string): Mutation<CaseChange> {
  const { t } = useTranslation();
  const { apiClient, queryClient } = useAccount();
  const { showSuccess } = useToast();
  const showError = useErrorToast();
  const mutation: Mutation<CaseChange> = useMutation<void, Error, CaseChange>({
    mutationFn: change => sendCaseChange(apiClient, caseId, change),
    onSuccess: (_result, { action }) => {
      const undo = {
        label: t('common.undo'),
        onPress: (): void => mutation.mutate({ action: 'undo' }),
      };
      showSuccess(
        t(`moderation.outcomes.${action}`),
        ['dismiss', 'hide', 'suspend'].includes(action) ? undo : undefined,
      );
      refreshQueries(queryClient, REPORTABLE_QUERY_KEYS);
    },
    onError: showError,
    onSettled: () => refreshQueries(queryClient, [moderationKeys.cases]),
  });
  return mutation;
}

type TermChange = { action: 'save_term' | 'remove_term'; term: ProhibitedTermInput };

export function useTermMutation(): Mutation<TermChange> {
  const { t } = useTranslation();
  const { apiClient, queryClient } = useAccount();
  const { showSuccess } = useToast();
  return useMutation({
    mutationFn: async ({ action, term }) => {
      if (action === 'save_term')
        await apiClient.call(prohibitedTermRoutes.saveTerm, { body: term });
      else await apiClient.call(prohibitedTermRoutes.removeTerm, { query: { text: term.text } });
    },
    onSuccess: (_result, { action }) => showSuccess(t(`moderation.outcomes.${action}`)),
    onSettled: () => refreshQueries(queryClient, [moderationKeys.terms]),
  });
}

export function useSentenceCheckMutation(): Mutation<{ text: string }, SentenceCheck> {
  const { apiClient } = useAccount();
  return useMutation({
    mutationFn: body => apiClient.call(prohibitedTermRoutes.checkSentence, { body }),
  });
}
