import type { ReactElement } from 'react';
import type { SchemaForm } from '../../hooks/forms/useSchemaForm';
import { FieldError } from '../ui/FieldError';
import { SubmitButton, type SubmitButtonProps } from './SubmitButton';

type FormFooterProps = SubmitButtonProps & { form: Pick<SchemaForm<object>, 'errorSummary'> };

/** The error summary and submit button of a form, for FormScreenLayout's `footer`. */
export function FormFooter(props: FormFooterProps): ReactElement {
  return (
    <>
      <FieldError message={props.form.errorSummary} />
      <SubmitButton {...props} />
    </>
  );
}
