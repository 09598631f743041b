import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { SchemaForm } from '../../hooks/forms/useSchemaForm';
import { Button } from '../ui/Button';
import { Sheet, type SheetProps } from '../ui/Sheet';

interface FormSheetProps extends SheetProps {
  form: Pick<SchemaForm<object>, 'isSubmitting' | 'submitForm'>;
  submitLabel: string;
  isSubmitDisabled?: boolean;
}

/** A short form in a sheet. The caller holds the form, so closing the sheet keeps typed text. */
export function FormSheet({
  form,
  submitLabel,
  isSubmitDisabled,
  children,
  ...sheetProps
}: FormSheetProps): ReactElement {
  return (
    <Sheet {...sheetProps}>
      <View style={styles.form}>
        {children}
        <Button
          size="large"
          label={submitLabel}
          disabled={isSubmitDisabled}
          loading={form.isSubmitting}
          onPress={form.submitForm}
        />
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({ form: { gap: 12 } });
