import {
  formatFieldErrors,
  getErrorMessage,
  getFieldErrors,
  type ErrorCode,
} from '@derkenar/contract';
import { useFormik } from 'formik';
import { useState } from 'react';
import type { z } from 'zod';
import { usePreferences } from '../../context/PreferencesContext';
import { ApiError } from '../../services/api/errors';
import { useErrorToast } from '../network/useErrorToast';

type FieldName<Values> = keyof Values & string;
type TextFieldName<Values> = {
  [Name in FieldName<Values>]: string extends Values[Name] ? Name : never;
}[FieldName<Values>];

interface SchemaFormOptions<Values, Output> {
  /** A schema of the contract, so that the form and the server apply the same rules. */
  schema: z.ZodType<Output>;
  initialValues: Values;
  /** The field beside which an error is shown when the server's response has no `fields`. */
  fieldsByErrorCode?: Partial<Record<ErrorCode, FieldName<Values>>>;
  /** Receives the parsed values. Its rejection is shown beside a field, or else as a toast. */
  onSubmit: (output: Output) => Promise<void>;
}

interface TextFieldBinding {
  value: string;
  error: string | undefined;
  onChangeText: (text: string) => void;
  onBlur: () => void;
}

export interface SchemaForm<Values> {
  values: Values;
  isDirty: boolean;
  isSubmitting: boolean;
  /** Set while a submitted form has an invalid field, which may be scrolled out of view. */
  errorSummary: string | undefined;
  /** The number of submissions if the last one left an invalid field, otherwise 0. */
  failedSubmitCount: number;
  getError: (name: FieldName<Values>) => string | undefined;
  getTextFieldProps: (name: TextFieldName<Values>) => TextFieldBinding;
  /** Sets a field that is chosen, not typed, and shows its error at once. */
  selectValue: <Name extends FieldName<Values>>(name: Name, value: Values[Name]) => void;
  submitForm: () => void;
}

/** A Formik form that validates with a zod schema and shows the server's field errors too. */
export function useSchemaForm<Values extends object, Output>({
  schema,
  initialValues,
  fieldsByErrorCode,
  onSubmit,
}: SchemaFormOptions<Values, Output>): SchemaForm<Values> {
  const { locale } = usePreferences();
  const showError = useErrorToast();
  // Kept apart from Formik's errors, which each validation replaces.
  const [rejection, setRejection] = useState<{ values: Values; fields: Record<string, string> }>();

  function getServerFieldErrors(error: unknown): Record<string, string> {
    if (!(error instanceof ApiError)) return {};
    const name = fieldsByErrorCode?.[error.code as ErrorCode];
    return name ? { [name]: error.message } : error.fields;
  }

  const formik = useFormik<Values>({
    initialValues,
    validate: values => {
      const { error } = schema.safeParse(values);
      return error ? formatFieldErrors(getFieldErrors(error), locale) : {};
    },
    onSubmit: async values => {
      setRejection(undefined);
      try {
        await onSubmit(schema.parse(values));
      } catch (error) {
        const fields = getServerFieldErrors(error);
        if (Object.keys(fields).some(name => name in values)) setRejection({ values, fields });
        else showError(error);
      }
    },
  });

  function getError(name: FieldName<Values>): string | undefined {
    const { touched, error, value } = formik.getFieldMeta(name);
    if (touched && error) return error;
    return rejection && rejection.values[name] === value ? rejection.fields[name] : undefined;
  }

  const fieldNames = Object.keys(initialValues) as FieldName<Values>[];
  const hasSubmitErrors = formik.submitCount > 0 && fieldNames.some(getError);

  return {
    values: formik.values,
    isDirty: formik.dirty,
    isSubmitting: formik.isSubmitting,
    errorSummary: hasSubmitErrors ? getErrorMessage('invalid_input', locale) : undefined,
    failedSubmitCount: hasSubmitErrors && !formik.isSubmitting ? formik.submitCount : 0,
    getError,
    getTextFieldProps: name => ({
      value: String(formik.values[name] ?? ''),
      error: getError(name),
      onChangeText: text => void formik.setFieldValue(name, text),
      // An empty field is reported on submit, not when the focus passes through it.
      onBlur: () => void (formik.values[name] && formik.setFieldTouched(name)),
    }),
    selectValue: (name, value) => {
      void formik.setFieldTouched(name, true, false);
      void formik.setFieldValue(name, value);
    },
    submitForm: () => {
      if (!formik.isSubmitting) void formik.submitForm();
    },
  };
}
