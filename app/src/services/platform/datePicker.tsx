import DateTimePicker from '@react-native-community/datetimepicker';
import type { ReactElement } from 'react';
import { Platform } from 'react-native';
import { isTimeOfDay, toCalendarDate, toLocalDate, toTimeOfDay } from '../events/localDateTime';
import type { DatePicker, DatePickerProps } from './types';

/** The time picker takes a whole date. This day has no change to or from summer time. */
const TIME_PICKER_DATE = '2026-01-07';

function NativeDatePicker({
  value,
  minimumDate,
  maximumDate,
  colorScheme,
  onChange,
  ...props
}: DatePickerProps): ReactElement {
  if (isTimeOfDay(value)) {
    return (
      <DateTimePicker
        {...props}
        mode="time"
        is24Hour
        display={Platform.OS === 'ios' ? 'spinner' : 'default'}
        themeVariant={colorScheme}
        value={toLocalDate(TIME_PICKER_DATE, value)}
        onValueChange={(_event, date) => onChange(toTimeOfDay(date))}
      />
    );
  }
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
