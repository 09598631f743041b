import { REPORT_REASONS, TEXT_LIMITS } from '@derkenar/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { ReportForm } from '../../hooks/moderation/useReportForm';
import { ListGroup } from '../ui/ListGroup';
import { Radio } from '../ui/Radio';
import { Text } from '../ui/Text';
import { TextField } from '../ui/TextField';

/** A report's reason and note. The parent spaces them. */
export function ReportFields({ form }: { form: ReportForm }): ReactElement {
  const { t } = useTranslation();
  const { targetType } = form.values;
  return (
    <>
      <ListGroup
        role="radiogroup"
        title={t(`report.questions.${targetType}`)}
        footnote={targetType === 'message' ? t('report.messagePrivacy') : undefined}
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
    </>
  );
}
