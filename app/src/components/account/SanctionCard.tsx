import { appealInputSchema, TEXT_LIMITS, type Sanction } from '@derkenar/contract';
import Clock from 'lucide-react-native/icons/clock';
import Scale from 'lucide-react-native/icons/scale';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useAppealMutation } from '../../hooks/account/useAccountStatus';
import { useSchemaForm } from '../../hooks/forms/useSchemaForm';
import { FormSheet } from '../forms/FormSheet';
import { AppealSummary } from '../moderation/AppealSummary';
import { DecisionSummary } from '../moderation/DecisionSummary';
import { LabelledCaption } from '../moderation/captions';
import { layoutStyles } from '../moderation/layoutStyles';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { ExpandableText } from '../ui/ExpandableText';
import { Tag } from '../ui/Tag';
import { Text } from '../ui/Text';
import { TextField } from '../ui/TextField';

/** What was hidden or led to a suspension, why, and the one appeal against it. */
export function SanctionCard({ sanction }: { sanction: Sanction }): ReactElement {
  const { t } = useTranslation();
  const { id, targetType, text, reasons, decision, appeal, canAppeal } = sanction;
  const [isAppealOpen, setIsAppealOpen] = useState(false);
  const mutation = useAppealMutation(id);
  const form = useSchemaForm({
    schema: appealInputSchema,
    initialValues: { text: '' },
    onSubmit: async body => {
      await mutation.mutateAsync(body);
      setIsAppealOpen(false);
    },
  });
  return (
    <Card role="article" style={layoutStyles.card}>
      <View style={layoutStyles.row}>
        <Text role="heading" variant="subheading">
          {t(`moderation.targetTypes.${targetType}`)}
        </Text>
        {!decision && <Tag icon={Clock} tone="warning" label={t('account.status.underReview')} />}
      </View>
      {text ? (
        <Card variant="inset">
          <ExpandableText text={text} lineCount={4} />
        </Card>
      ) : null}
      {reasons.length > 0 && (
        <LabelledCaption
          label={t('account.status.reportedFor')}
          text={reasons.map(reason => t(`report.reasons.${reason}`)).join(', ')}
        />
      )}
      {!decision && (
        <Text variant="caption" tone="secondary">
          {t('account.status.underReviewMessage')}
        </Text>
      )}
      {decision && decision.action !== 'dismiss' && <DecisionSummary decision={decision} />}
      {appeal && <AppealSummary appeal={appeal} />}
      {canAppeal && (
        <Button
          variant="tonal"
          icon={Scale}
          label={t('account.appeal.action')}
          onPress={() => setIsAppealOpen(true)}
        />
      )}
      <FormSheet
        title={t('account.appeal.action')}
        visible={isAppealOpen}
        onClose={() => setIsAppealOpen(false)}
        form={form}
        submitLabel={t('account.appeal.submit')}
      >
        <TextField
          {...form.getTextFieldProps('text')}
          multiline
          label={t('account.appeal.label')}
          placeholder={t('account.appeal.placeholder')}
          hint={t('account.appeal.hint')}
          characterLimit={TEXT_LIMITS.reportNote}
        />
      </FormSheet>
    </Card>
  );
}
