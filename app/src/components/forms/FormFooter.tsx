import type { ReactElement } from 'react';
import type { SchemaForm } from '../../hooks/forms/useSchemaForm';
import { Button } from '../ui/Button';
import { FieldError } from '../ui/FieldError';

interface FormFooterProps {
  form: Pick<SchemaForm<object>, 'errorSummary' | 'isSubmitting' | 'submitForm'>;
  submitLabel: string;
  isSubmitDisabled?: boolean;
}

/** The error summary and submit button of a form, for FormScreenLayout's `footer`. */
export function FormFooter({ form, submitLabel, isSubmitDisabled }: FormFooterProps): ReactElement {
  return (
    <>
      <FieldError message={form.errorSummary} />
      <Button
        size="large"
        label={submitLabel}
        disabled={isSubmitDisabled}
        loading={form.isSubmitting}
        onPress={form.submitForm}
      />
    </>
  );
}
