import CalendarDays from 'lucide-react-native/icons/calendar-days';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useFormatters } from '../../hooks/ui/useFormatters';
import type { FieldProps } from '../ui/FieldFrame';
import { SelectField } from '../ui/SelectField';
import { DatePickerSheet } from './DatePickerSheet';

interface DateFieldProps extends FieldProps {
  /** A calendar date. Without one the picker opens on `maximumDate`. */
  value: string | null;
  minimumDate?: string;
  maximumDate?: string;
  onChange: (date: string) => void;
}

export function DateField({
  value,
  minimumDate = '1900-01-01',
  maximumDate = '2999-12-30',
  onChange,
  ...fieldProps
}: DateFieldProps): ReactElement {
  const { t } = useTranslation();
  const { formatCalendarDate } = useFormatters();
  const [isPickerVisible, setIsPickerVisible] = useState(false);
  return (
    <View>
      <SelectField
        {...fieldProps}
        icon={CalendarDays}
        value={value && formatCalendarDate(value)}
        placeholder={t('reading.history.noDate')}
        onPress={() => setIsPickerVisible(true)}
      />
      <DatePickerSheet
        {...{ minimumDate, maximumDate, onChange }}
        visible={isPickerVisible}
        title={fieldProps.label}
        value={value ?? maximumDate}
        onClose={() => setIsPickerVisible(false)}
      />
    </View>
  );
}
