import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Clock from 'lucide-react-native/icons/clock';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useEventFormatters } from '../../hooks/events/useEventFormatters';
import { useServerClock } from '../../hooks/events/useServerClock';
import { useIsLargeText } from '../../hooks/ui/useIsLargeText';
import { toCalendarDate, toLocalDate, toTimeOfDay } from '../../utils/dates';
import { FieldFrame, useFieldStyles, type FieldProps } from '../ui/FieldFrame';
import { Icon } from '../ui/Icon';
import { Pressable } from '../ui/Pressable';
import { Text } from '../ui/Text';
import { DatePickerSheet } from './DatePickerSheet';

const PARTS = ['date', 'time'] as const;
/** The years that the API accepts. */
const DATE_RANGE = { minimumDate: '2000-01-02', maximumDate: '2999-12-30' };

interface DateTimeFieldProps extends Pick<FieldProps, 'error' | 'hint'> {
  /** The names of the field and of its two parts. */
  labels: Record<'label' | 'date' | 'time', string>;
  /** An instant, which is shown and chosen in the device's time zone. */
  value: string;
  onChange: (date: Date) => void;
}

/** A day and a time, each opening the platform's picker, above one error. */
export function DateTimeField({
  labels,
  value,
  onChange,
  ...fieldProps
}: DateTimeFieldProps): ReactElement {
  const { t } = useTranslation();
  const { formatDay, formatClockTime } = useEventFormatters();
  const fieldStyles = useFieldStyles();
  const isStacked = useIsLargeText();
  const [openPart, setOpenPart] = useState<(typeof PARTS)[number] | null>(null);
  const texts = {
    date: useServerClock(nowMs => formatDay(value, nowMs)),
    time: formatClockTime(value),
  };
  const date = toCalendarDate(new Date(value));
  const time = toTimeOfDay(new Date(value));
  return (
    <View>
      <FieldFrame label={labels.label} {...fieldProps}>
        <View style={[styles.parts, !isStacked && styles.row]}>
          {PARTS.map(part => (
            <Pressable
              key={part}
              aria-label={t('common.labelWithValue', {
                label: labels[part],
                value: texts[part],
              })}
              accessibilityHint={fieldProps.error}
              onPress={() => setOpenPart(part)}
              style={[
                fieldStyles.box,
                styles.part,
                part === 'date' && !isStacked && styles.date,
                !!fieldProps.error && fieldStyles.invalidBox,
              ]}
            >
              <Icon icon={part === 'date' ? CalendarDays : Clock} size={18} tone="secondary" />
              <Text style={styles.text}>{texts[part]}</Text>
            </Pressable>
          ))}
        </View>
      </FieldFrame>
      <DatePickerSheet
        {...DATE_RANGE}
        visible={openPart === 'date'}
        title={labels.date}
        value={date}
        onChange={nextDate => onChange(toLocalDate(nextDate, time))}
        onClose={() => setOpenPart(null)}
      />
      <DatePickerSheet
        visible={openPart === 'time'}
        title={labels.time}
        value={time}
        onChange={nextTime => onChange(toLocalDate(date, nextTime))}
        onClose={() => setOpenPart(null)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  parts: { gap: 8 },
  row: { flexDirection: 'row' },
  part: { gap: 8, paddingHorizontal: 12 },
  date: { flex: 1 },
  text: { flexShrink: 1, paddingVertical: 8 },
});
