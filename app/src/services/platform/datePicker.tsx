import DateTimePicker from '@react-native-community/datetimepicker';
import type { ReactElement } from 'react';
import { Platform } from 'react-native';
import type { DatePicker, DatePickerProps } from './types';

// The native picker shows local time. Both conversions use local fields, so no offset applies.
function toLocalDate(calendarDate: string, time: string): Date {
  return new Date(`${calendarDate}T${time}`);
}

function toCalendarDate(date: Date): string {
  return [date.getFullYear(), date.getMonth() + 1, date.getDate()]
    .map(part => String(part).padStart(2, '0'))
    .join('-');
}

function NativeDatePicker({
  value,
  minimumDate,
  maximumDate,
  colorScheme,
  onChange,
  ...props
}: DatePickerProps): ReactElement {
  return (
    <DateTimePicker
      {...props}
      mode="date"
      display={Platform.OS === 'ios' ? 'inline' : 'default'}
      themeVariant={colorScheme}
      value={toLocalDate(value, '12:00:00')}
      minimumDate={minimumDate ? toLocalDate(minimumDate, '00:00:00') : undefined}
      maximumDate={maximumDate ? toLocalDate(maximumDate, '23:59:59') : undefined}
      onValueChange={(_event, date) => onChange(toCalendarDate(date))}
    />
  );
}

export const datePicker: DatePicker = {
  presentation: Platform.OS === 'android' ? 'dialog' : 'inline',
  Component: NativeDatePicker,
};
