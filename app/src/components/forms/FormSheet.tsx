import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Sheet, type SheetProps } from '../ui/Sheet';
import { SubmitButton, type SubmitButtonProps } from './SubmitButton';

/** A short form in a sheet. The caller holds the form, so closing the sheet keeps typed text. */
export function FormSheet({
  form,
  submitLabel,
  isSubmitDisabled,
  children,
  ...sheetProps
}: SheetProps & SubmitButtonProps): ReactElement {
  return (
    <Sheet {...sheetProps}>
      <View style={styles.form}>
        {children}
        <SubmitButton form={form} submitLabel={submitLabel} isSubmitDisabled={isSubmitDisabled} />
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({ form: { gap: 12 } });
