import {
  moderationRoutes,
  reportInputSchema,
  type ReportReason,
  type ReportTarget,
} from '@derkenar/contract';
import { useState } from 'react';
import { useAccount } from '../../context/AccountContext';
import { refreshQueries } from '../../services/cache/cacheUpdate';
import { useSchemaForm, type SchemaForm } from '../forms/useSchemaForm';
import { REPORTABLE_QUERY_KEYS } from './useModerationQueries';

export type ReportForm = SchemaForm<ReportTarget & { reason: ReportReason | null; note: string }>;

export function useReportForm({ targetType, targetId }: ReportTarget): {
  form: ReportForm;
  isSent: boolean;
} {
  const { apiClient, queryClient } = useAccount();
  const [isSent, setIsSent] = useState(false);
  const form = useSchemaForm({
    schema: reportInputSchema,
    initialValues: { targetType, targetId, reason: null as ReportReason | null, note: '' },
    onSubmit: async body => {
      await apiClient.call(moderationRoutes.createReport, { body });
      setIsSent(true);
      // This report can be the one that hides the item.
      refreshQueries(queryClient, REPORTABLE_QUERY_KEYS);
    },
  });
  return { form, isSent };
}
