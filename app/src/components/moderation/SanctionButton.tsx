import { createTextSchema, decisionInputSchema, type ModerationCase } from '@derkenar/contract';
import Ban from 'lucide-react-native/icons/ban';
import EyeOff from 'lucide-react-native/icons/eye-off';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useSchemaForm } from '../../hooks/forms/useSchemaForm';
import { useCaseMutation } from '../../hooks/moderation/useModerationMutations';
import { FormSheet } from '../forms/FormSheet';
import { AuthorHeader } from '../post/AuthorHeader';
import { Button } from '../ui/Button';
import { ChipGroup } from '../ui/ChipGroup';
import { TextField } from '../ui/TextField';
import { layoutStyles } from './layoutStyles';
import { REASON_PRESETS } from './reasonPresets';

const SUSPENSION_DAYS = [1, 7, 30, null];
// The affected reader is told why, so the form requires a reason.
const sanctionFormSchema = decisionInputSchema.extend({ reason: createTextSchema('reportNote') });
const BUTTON_PROPS = {
  hide: { variant: 'primary', icon: EyeOff },
  suspend: { variant: 'danger', icon: Ban },
} as const;

/** "Gizle" or "Askıya al", with the sheet that takes the reason and the duration. */
export function SanctionButton({
  moderationCase,
  action,
}: {
  moderationCase: ModerationCase;
  action: keyof typeof BUTTON_PROPS;
}): ReactElement {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const mutation = useCaseMutation(moderationCase.id);
  const form = useSchemaForm({
    schema: sanctionFormSchema,
    initialValues: { action, reason: '', suspensionDays: action === 'suspend' ? 7 : null },
    onSubmit: async input => {
      await mutation.mutateAsync(input);
      setIsOpen(false);
    },
  });
  const label = t(`moderation.actions.${action}`);
  return (
    <>
      <Button
        {...BUTTON_PROPS[action]}
        label={label}
        onPress={() => setIsOpen(true)}
        style={layoutStyles.grow}
      />
      <FormSheet
        title={t(`moderation.decision.titles.${action}`)}
        visible={isOpen}
        onClose={() => setIsOpen(false)}
        form={form}
        submitLabel={label}
      >
        <AuthorHeader author={moderationCase.author} opensProfile={false} />
        {action === 'suspend' && (
          <ChipGroup
            label={t('moderation.decision.duration')}
            options={SUSPENSION_DAYS}
            value={form.values.suspensionDays}
            getOptionLabel={count =>
              count ? t('moderation.decision.days', { count }) : t('moderation.decision.indefinite')
            }
            onChange={days => form.selectValue('suspensionDays', days)}
          />
        )}
        <ChipGroup<(typeof REASON_PRESETS)[number]>
          label={t('moderation.decision.preset')}
          options={REASON_PRESETS}
          value={REASON_PRESETS.find(
            preset => t(`moderation.decision.presets.${preset}`) === form.values.reason,
          )}
          getOptionLabel={preset => t(`report.reasons.${preset}`)}
          onChange={preset =>
            form.selectValue('reason', t(`moderation.decision.presets.${preset}`))
          }
        />
        <TextField
          {...form.getTextFieldProps('reason')}
          multiline
          label={t('moderation.decision.reason')}
          placeholder={t('moderation.decision.reasonPlaceholder')}
          hint={t(`moderation.decision.hints.${action}`)}
        />
      </FormSheet>
    </>
  );
}
