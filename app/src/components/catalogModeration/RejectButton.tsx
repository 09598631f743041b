import {
  bookSuggestionRoutes,
  suggestionDecisionSchema,
  type BookSuggestion,
  type SuggestionDecision,
} from '@derkenar/contract';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useCatalogMutation } from '../../hooks/books/useCatalogModeration';
import { useSchemaForm } from '../../hooks/forms/useSchemaForm';
import { FormSheet } from '../forms/FormSheet';
import { layoutStyles } from '../moderation/layoutStyles';
import { Button } from '../ui/Button';
import { Checkbox } from '../ui/Checkbox';
import { TextField } from '../ui/TextField';

/** "Reddet", with the sheet that takes an optional reason and whether a missing book is hidden. */
export function RejectButton({
  suggestion: { id, kind },
  disabled,
}: {
  suggestion: BookSuggestion;
  disabled: boolean;
}): ReactElement {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const { mutateAsync } = useCatalogMutation(
    (body: SuggestionDecision, apiClient) =>
      apiClient.call(bookSuggestionRoutes.decideSuggestion, { params: { id }, body }),
    () => t('catalogModeration.rejected'),
  );
  const form = useSchemaForm({
    schema: suggestionDecisionSchema,
    initialValues: { isApproved: false, reason: '', hidesBook: true },
    onSubmit: async decision => {
      await mutateAsync(decision);
      setIsOpen(false);
    },
  });
  const label = t('catalogModeration.reject');
  return (
    <>
      <Button
        variant="danger"
        size="small"
        label={label}
        disabled={disabled}
        onPress={() => setIsOpen(true)}
        style={layoutStyles.grow}
      />
      <FormSheet
        title={t('catalogModeration.rejectQuestion')}
        visible={isOpen}
        onClose={() => setIsOpen(false)}
        form={form}
        submitLabel={label}
      >
        <TextField
          {...form.getTextFieldProps('reason')}
          multiline
          label={t('catalogModeration.rejectReason')}
          hint={t('catalogModeration.rejectMessage')}
        />
        {kind === 'missing_book' && (
          <Checkbox
            label={t('catalogModeration.hideBook')}
            checked={form.values.hidesBook}
            onChange={hidesBook => form.selectValue('hidesBook', hidesBook)}
          />
        )}
      </FormSheet>
    </>
  );
}
