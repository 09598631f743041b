import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { usePlatform } from '../../context/PlatformContext';
import { usePreferences } from '../../context/PreferencesContext';
import { useTheme } from '../../context/ThemeContext';
import type { DatePickerProps } from '../../services/platform/types';
import { Button } from '../ui/Button';
import { Sheet, type SheetProps } from '../ui/Sheet';

type DatePickerSheetProps = Pick<SheetProps, 'visible' | 'title' | 'onClose'> &
  Pick<DatePickerProps, 'value' | 'minimumDate' | 'maximumDate' | 'onChange'>;

/** Asks for a calendar date: in a sheet, or in the system's own dialog where it has one. */
export function DatePickerSheet({
  visible,
  title,
  value,
  onChange,
  onClose,
  ...dateRange
}: DatePickerSheetProps): ReactElement | null {
  const { t } = useTranslation();
  const { colors, isDark, spacing } = useTheme();
  const { locale } = usePreferences();
  const { presentation, Component: Picker } = usePlatform().datePicker;
  const [draftDate, setDraftDate] = useState<string>();
  const selectedDate = draftDate ?? value;

  function closePicker(): void {
    setDraftDate(undefined);
    onClose();
  }

  function confirmDate(date: string): void {
    closePicker();
    onChange(date);
  }

  const picker = (
    <Picker
      {...dateRange}
      value={selectedDate}
      accessibilityLabel={title}
      locale={locale}
      colorScheme={isDark ? 'dark' : 'light'}
      accentColor={colors.primary}
      onChange={presentation === 'dialog' ? confirmDate : setDraftDate}
      onDismiss={closePicker}
    />
  );

  if (presentation === 'dialog') return visible ? picker : null;
  return (
    <Sheet visible={visible} title={title} onClose={closePicker}>
      {picker}
      <Button
        label={t('common.done')}
        size="large"
        onPress={() => confirmDate(selectedDate)}
        style={{ marginTop: spacing.md }}
      />
    </Sheet>
  );
}
