import DateTimePicker from '@react-native-community/datetimepicker';
import { useEffect, useMemo, useRef, type ReactElement } from 'react';
import { Platform } from 'react-native';
import { isTimeOfDay, toCalendarDate, toLocalDate, toTimeOfDay } from '../../utils/dates';
import type { DatePicker, DatePickerProps } from './types';

/** The time picker takes a whole date. This day has no change to or from summer time. */
const TIME_PICKER_DATE = '2026-01-07';

function NativeDatePicker({
  value,
  minimumDate,
  maximumDate,
  colorScheme,
  onChange,
  onDismiss,
  ...props
}: DatePickerProps): ReactElement {
  const isTime = isTimeOfDay(value);
  const callbacksRef = useRef({ onChange, onDismiss });
  useEffect(() => {
    callbacksRef.current = { onChange, onDismiss };
  });
  // On Android, a handler with a new identity resets the open dialog's selection to `value`.
  const handlers = useMemo(
    () => ({
      onValueChange: (_event: unknown, date: Date) =>
        callbacksRef.current.onChange(isTime ? toTimeOfDay(date) : toCalendarDate(date)),
      onDismiss: () => callbacksRef.current.onDismiss(),
    }),
    [isTime],
  );

  if (isTime) {
    return (
      <DateTimePicker
        {...props}
        {...handlers}
        mode="time"
        is24Hour
        display={Platform.OS === 'ios' ? 'spinner' : 'default'}
        themeVariant={colorScheme}
        value={toLocalDate(TIME_PICKER_DATE, value)}
      />
    );
  }
  return (
    <DateTimePicker
      {...props}
      {...handlers}
      mode="date"
      display={Platform.OS === 'ios' ? 'inline' : 'default'}
      themeVariant={colorScheme}
      value={toLocalDate(value, '12:00:00')}
      minimumDate={minimumDate ? toLocalDate(minimumDate, '00:00:00') : undefined}
      maximumDate={maximumDate ? toLocalDate(maximumDate, '23:59:59') : undefined}
    />
  );
}

export const datePicker: DatePicker = {
  presentation: Platform.OS === 'android' ? 'dialog' : 'inline',
  Component: NativeDatePicker,
};
