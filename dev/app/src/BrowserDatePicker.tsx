import { useTheme } from '@derkenar/app/src/context/ThemeContext';
import { isTimeOfDay } from '@derkenar/app/src/utils/dates';
import type { DatePickerProps } from '@derkenar/app/src/services/platform/types';
import type { ReactElement } from 'react';

export function BrowserDatePicker({
  value,
  minimumDate,
  maximumDate,
  accessibilityLabel,
  colorScheme,
  onChange,
}: DatePickerProps): ReactElement {
  const { colors, fonts, radii, spacing } = useTheme();
  return (
    <input
      type={isTimeOfDay(value) ? 'time' : 'date'}
      required
      aria-label={accessibilityLabel}
      defaultValue={value}
      min={minimumDate}
      max={maximumDate}
      onChange={({ target }) => {
        if (target.validity.valid) onChange(target.value);
      }}
      style={{
        colorScheme,
        padding: spacing.md,
        border: `1px solid ${colors.border}`,
        borderRadius: radii.md,
        background: colors.input,
        color: colors.text,
        font: `16px ${fonts.regular}`,
      }}
    />
  );
}
