import type { ReactElement } from 'react';
import type { SchemaForm } from '../../hooks/forms/useSchemaForm';
import { Button } from '../ui/Button';

export interface SubmitButtonProps {
  form: Pick<SchemaForm<object>, 'isSubmitting' | 'submitForm'>;
  submitLabel: string;
  isSubmitDisabled?: boolean;
}

export function SubmitButton({
  form,
  submitLabel,
  isSubmitDisabled,
}: SubmitButtonProps): ReactElement {
  return (
    <Button
      size="large"
      label={submitLabel}
      disabled={isSubmitDisabled}
      loading={form.isSubmitting}
      onPress={form.submitForm}
    />
  );
}
