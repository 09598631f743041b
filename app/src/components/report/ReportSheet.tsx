import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useReportForm } from '../../hooks/moderation/useReportForm';
import type { ReportParams } from '../../navigation/types';
import { FormSheet } from '../forms/FormSheet';
import type { SheetProps } from '../ui/Sheet';
import { ReportFields } from './ReportFields';
import { ReportThanks } from './ReportThanks';

interface ReportSheetProps extends Pick<SheetProps, 'visible' | 'onClose'> {
  params: ReportParams;
}

/** The report flow for a screen that must stay focused. It holds the form, so key it by the target. */
export function ReportSheet({ params, ...sheetProps }: ReportSheetProps): ReactElement {
  const { t } = useTranslation();
  const { form, isSent } = useReportForm(params);
  return (
    <FormSheet
      {...sheetProps}
      title={t('report.action')}
      form={isSent ? { isSubmitting: false, submitForm: sheetProps.onClose } : form}
      submitLabel={t(isSent ? 'common.done' : 'report.submit')}
      isSubmitDisabled={!form.values.reason}
    >
      {isSent ? <ReportThanks author={params.author} /> : <ReportFields form={form} />}
    </FormSheet>
  );
}
