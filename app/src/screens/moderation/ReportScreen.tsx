import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FormScreenLayout } from '../../components/layouts/FormScreenLayout';
import { ScreenHeader } from '../../components/layouts/ScreenHeader';
import { ReportFields } from '../../components/report/ReportFields';
import { ReportThanks } from '../../components/report/ReportThanks';
import { Button } from '../../components/ui/Button';
import { useDiscardGuard } from '../../hooks/forms/useDiscardGuard';
import { useReportForm } from '../../hooks/moderation/useReportForm';
import type { RootStackScreenProps } from '../../navigation/types';

export function ReportScreen({ navigation, route }: RootStackScreenProps<'Report'>): ReactElement {
  const { t } = useTranslation();
  const { form, isSent } = useReportForm(route.params);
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
        <ReportThanks author={route.params.author} />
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
      <ReportFields form={form} />
    </FormScreenLayout>
  );
}
