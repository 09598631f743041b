import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { SectionValues } from '../../services/reading/scheduleForm';
import { DateField } from '../forms/DateField';
import { Card } from '../ui/Card';
import { Text } from '../ui/Text';
import { TextField } from '../ui/TextField';

const PAGE_FIELDS = ['firstPage', 'lastPage'] as const;

interface SectionFieldsProps {
  index: number;
  section: SectionValues;
  getError: (name: keyof SectionValues) => string | undefined;
  onChange: (name: keyof SectionValues, value: string) => void;
}

export function SectionFields({
  index,
  section,
  getError,
  onChange,
}: SectionFieldsProps): ReactElement {
  const { t } = useTranslation();
  const title = t('reading.schedule.section', { number: index + 1 });
  return (
    <Card role="group" aria-label={title} style={styles.card}>
      <Text variant="subheading">{title}</Text>
      <View style={styles.row}>
        {PAGE_FIELDS.map(name => (
          <TextField
            key={name}
            inputMode="numeric"
            label={t(`reading.schedule.${name}`)}
            value={section[name]}
            error={getError(name)}
            onChangeText={text => onChange(name, text)}
            style={styles.page}
          />
        ))}
      </View>
      <DateField
        label={t('reading.schedule.dueOn')}
        value={section.dueOn}
        error={getError('dueOn')}
        onChange={date => onChange('dueOn', date)}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 10 },
  row: { flexDirection: 'row', gap: 10 },
  page: { flex: 1 },
});
