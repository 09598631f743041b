import { TEXT_LIMITS } from '@derkenar/contract';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { BookFieldName, BookFormValues } from '../../hooks/books/useBookForm';
import type { SchemaForm } from '../../hooks/forms/useSchemaForm';
import { FormFooter } from '../forms/FormFooter';
import { FormScreenLayout } from '../layouts/FormScreenLayout';
import { ScreenHeader } from '../layouts/ScreenHeader';
import { Text } from '../ui/Text';
import { TextField, type TextFieldProps } from '../ui/TextField';

interface BookFormProps {
  form: SchemaForm<BookFormValues>;
  title: string;
  intro: string;
  submitLabel: string;
  coverField?: ReactNode;
  /** Shown below the fields that identify the book. */
  warning?: ReactNode;
}

/** The screen on which a book is suggested or corrected. */
export function BookForm({
  form,
  title,
  intro,
  submitLabel,
  coverField,
  warning,
}: BookFormProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const getFieldProps = (name: BookFieldName): TextFieldProps => ({
    ...form.getTextFieldProps(name),
    label: t(`bookForm.fields.${name}`),
    autoCapitalize: 'words',
    autoCorrect: false,
  });
  return (
    <FormScreenLayout
      failedSubmitCount={form.failedSubmitCount}
      header={<ScreenHeader title={title} onBack={() => navigation.goBack()} />}
      footer={<FormFooter form={form} submitLabel={submitLabel} />}
    >
      <Text tone="secondary">{intro}</Text>
      <TextField {...getFieldProps('title')} />
      <TextField {...getFieldProps('authors')} hint={t('bookForm.namesHint')} />
      <TextField
        {...getFieldProps('isbn13')}
        autoCapitalize="characters"
        keyboardType="numbers-and-punctuation"
      />
      {warning}
      {coverField}
      <TextField {...getFieldProps('subtitle')} />
      <TextField {...getFieldProps('translators')} />
      <TextField {...getFieldProps('publisher')} />
      <View style={styles.row}>
        <TextField {...getFieldProps('year')} inputMode="numeric" style={styles.column} />
        <TextField {...getFieldProps('pageCount')} inputMode="numeric" style={styles.column} />
      </View>
      <TextField
        {...getFieldProps('blurb')}
        multiline
        autoCorrect
        autoCapitalize="sentences"
        characterLimit={TEXT_LIMITS.blurb}
      />
    </FormScreenLayout>
  );
}

const styles = StyleSheet.create({ row: { flexDirection: 'row', gap: 12 }, column: { flex: 1 } });
