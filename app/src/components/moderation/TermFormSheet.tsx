import { prohibitedTermRoutes, type ProhibitedTermInput } from '@derkenar/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSchemaForm } from '../../hooks/forms/useSchemaForm';
import { useTermMutation } from '../../hooks/moderation/useModerationMutations';
import { FormSheet } from '../forms/FormSheet';
import { ChipGroup } from '../ui/ChipGroup';
import type { SheetProps } from '../ui/Sheet';
import { Text } from '../ui/Text';
import { TextField } from '../ui/TextField';

const termFormSchema = prohibitedTermRoutes.saveTerm.body;
export const TERM_LEVELS = termFormSchema.shape.level.options;
const MATCH_MODES = termFormSchema.shape.matchMode.unwrap().options;

interface TermFormSheetProps extends Pick<SheetProps, 'visible' | 'onClose'> {
  initialText: string;
}

/** Adds a term or an exception. A listed term with the same text is replaced. */
export function TermFormSheet({ initialText, ...sheetProps }: TermFormSheetProps): ReactElement {
  const { t } = useTranslation();
  const mutation = useTermMutation();
  const form = useSchemaForm<ProhibitedTermInput, ProhibitedTermInput>({
    schema: termFormSchema,
    initialValues: { text: initialText, level: 'flag', matchMode: 'turkish' },
    onSubmit: async term => {
      await mutation.mutateAsync({ action: 'save_term', term });
      sheetProps.onClose();
    },
  });
  return (
    <FormSheet
      {...sheetProps}
      title={t('moderation.terms.add')}
      form={form}
      submitLabel={t('common.save')}
    >
      <TextField
        {...form.getTextFieldProps('text')}
        label={t('moderation.terms.text')}
        hint={t('moderation.terms.textHint')}
        autoCapitalize="none"
        autoCorrect={false}
      />
      <View>
        <ChipGroup
          label={t('moderation.terms.level')}
          options={TERM_LEVELS}
          value={form.values.level}
          getOptionLabel={level => t(`moderation.terms.levels.${level}`)}
          onChange={level => form.selectValue('level', level)}
        />
        <Text variant="caption" tone="secondary">
          {t(`moderation.terms.levelHints.${form.values.level}`)}
        </Text>
      </View>
      <ChipGroup
        label={t('moderation.terms.matchMode')}
        options={MATCH_MODES}
        value={form.values.matchMode}
        getOptionLabel={mode => t(`moderation.terms.matchModes.${mode}`)}
        onChange={mode => form.selectValue('matchMode', mode)}
      />
    </FormSheet>
  );
}
