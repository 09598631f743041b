import {
  moderationRoutes,
  REPORT_REASONS,
  reportInputSchema,
  TEXT_LIMITS,
  type ReportReason,
} from '@derkenar/contract';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FormScreenLayout } from '../../components/layouts/FormScreenLayout';
import { ScreenHeader } from '../../components/layouts/ScreenHeader';
import { ReportThanks } from '../../components/report/ReportThanks';
import { Button } from '../../components/ui/Button';
import { ListGroup } from '../../components/ui/ListGroup';
import { Radio } from '../../components/ui/Radio';
import { Text } from '../../components/ui/Text';
import { TextField } from '../../components/ui/TextField';
import { useAccount } from '../../context/AccountContext';
import { useDiscardGuard } from '../../hooks/composer/useDiscardGuard';
import { useSchemaForm } from '../../hooks/forms/useSchemaForm';
import { REPORTABLE_QUERY_KEYS } from '../../hooks/moderation/useModerationQueries';
import type { RootStackScreenProps } from '../../navigation/types';
import { refreshQueries } from '../../services/cache/cacheUpdate';

export function ReportScreen({ navigation, route }: RootStackScreenProps<'Report'>): ReactElement {
  const { t } = useTranslation();
  const { apiClient, queryClient } = useAccount();
  const { author, ...target } = route.params;
  const [isSent, setIsSent] = useState(false);
  const form = useSchemaForm({
    schema: reportInputSchema,
    initialValues: { ...target, reason: null as ReportReason | null, note: '' },
    onSubmit: async body => {
      await apiClient.call(moderationRoutes.createReport, { body });
      setIsSent(true);
      // This report can be the one that hides the item.
      refreshQueries(queryClient, REPORTABLE_QUERY_KEYS);
    },
  });
  useDiscardGuard(!isSent && form.values.note.trim() !== '');
  const header = <ScreenHeader title={t('report.action')} onBack={navigation.goBack} />;

  if (isSent) {
    return (
      <FormScreenLayout
        header={header}
        footer={
          <Button size="large" label={t('common.done')} onPress={() => navigation.goBack()} />
        }
      >
        <ReportThanks author={author} />
      </FormScreenLayout>
    );
  }
  return (
    <FormScreenLayout
      header={header}
      footer={
        <Button
          size="large"
          label={t('report.submit')}
          disabled={!form.values.reason}
          loading={form.isSubmitting}
          onPress={form.submitForm}
        />
      }
    >
      <ListGroup
        role="radiogroup"
        title={t(`report.questions.${target.targetType}`)}
        footnote={target.targetType === 'message' ? t('report.messagePrivacy') : undefined}
      >
        {REPORT_REASONS.map(reason => (
          <Radio
            key={reason}
            label={t(`report.reasons.${reason}`)}
            description={t(`report.reasonHints.${reason}`)}
            checked={reason === form.values.reason}
            onPress={() => form.selectValue('reason', reason)}
          />
        ))}
      </ListGroup>
      <TextField
        {...form.getTextFieldProps('note')}
        multiline
        label={t('report.note')}
        placeholder={t('report.notePlaceholder')}
        characterLimit={TEXT_LIMITS.reportNote}
      />
      <Text variant="caption" tone="secondary">
        {t('report.privacy')}
      </Text>
    </FormScreenLayout>
  );
}
