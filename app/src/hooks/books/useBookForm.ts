import { bookFieldsSchema, type BookFields } from '@derkenar/contract';
import { useState } from 'react';
import { z } from 'zod';
import { ApiError } from '../../services/api/errors';
import type { LocalPhoto } from '../../services/photos/preparePhoto';
import { useFormExit } from '../forms/useFormExit';
import { useSchemaForm, type SchemaForm } from '../forms/useSchemaForm';

export type BookFieldName = keyof BookFields;
export type BookFormValues = Record<BookFieldName, string> & { cover: LocalPhoto | null };

export const BOOK_FIELD_NAMES = bookFieldsSchema.keyof().options;

interface BookFormOutput {
  fields: BookFields;
  /** The fields whose text differs from the initial text. */
  changedFields: Partial<BookFields>;
  cover: LocalPhoto | null;
}

export function formatFieldValue(value: BookFields[BookFieldName] | undefined): string {
  return Array.isArray(value) ? value.join(', ') : String(value ?? '');
}

/** Validates `parseText`'s result with `schema`, and reports an item's error on the whole field. */
function createFieldSchema<Output>(
  schema: z.ZodType<Output>,
  parseText: (text: string) => unknown = text => text || null,
): z.ZodType<Output> {
  return z.string().transform((text, context) => {
    const result = schema.safeParse(parseText(text.trim()));
    if (result.success) return result.data;
    result.error.issues.forEach(issue => context.addIssue({ ...issue, path: [] }));
    return z.NEVER;
  });
}

const parseNames = (text: string): string[] =>
  text
    .split(',')
    .map(name => name.trim())
    .filter(Boolean);
const parseNumber = (text: string): number | null => (text ? Number(text) : null);

const { shape } = bookFieldsSchema;
const formSchema = z.object({
  isbn13: createFieldSchema(shape.isbn13),
  title: shape.title,
  subtitle: createFieldSchema(shape.subtitle),
  authors: createFieldSchema(shape.authors, parseNames),
  translators: createFieldSchema(shape.translators, parseNames),
  publisher: createFieldSchema(shape.publisher),
  year: createFieldSchema(shape.year, parseNumber),
  pageCount: createFieldSchema(shape.pageCount, parseNumber),
  blurb: createFieldSchema(shape.blurb),
  cover: z.custom<LocalPhoto | null>(),
});

/** Renames the server's `fields.title` to the form's `title`. */
function rethrowWithFormPaths(error: unknown): never {
  if (!(error instanceof ApiError)) throw error;
  const fields = Object.fromEntries(
    Object.entries(error.fields).map(([path, message]) => [
      path.replace(/^fields\.(\w+).*/, '$1'),
      message,
    ]),
  );
  throw new ApiError({ code: error.code, message: error.message, fields });
}

/** `onSubmit` resolves to the function that leaves the screen, which runs without the discard guard. */
export function useBookForm(
  initialFields: Partial<BookFields>,
  onSubmit: (output: BookFormOutput) => Promise<() => void>,
): SchemaForm<BookFormValues> & { exitForm: ReturnType<typeof useFormExit> } {
  const [initialValues] = useState(
    () =>
      ({
        ...Object.fromEntries(
          BOOK_FIELD_NAMES.map(name => [name, formatFieldValue(initialFields[name])]),
        ),
        cover: null,
      }) as BookFormValues,
  );
  const form: SchemaForm<BookFormValues> = useSchemaForm({
    schema: formSchema,
    initialValues,
    onSubmit: ({ cover, ...fields }): Promise<void> => {
      const changedNames = BOOK_FIELD_NAMES.filter(
        name => form.values[name] !== initialValues[name],
      );
      const changedFields = Object.fromEntries(changedNames.map(name => [name, fields[name]]));
      return onSubmit({ fields, changedFields, cover }).then(exitForm, rethrowWithFormPaths);
    },
  });
  const exitForm = useFormExit(form.isDirty);
  return { ...form, exitForm };
}
