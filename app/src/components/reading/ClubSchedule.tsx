import type { ScheduleSection } from '@derkenar/contract';
import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { SectionHeader } from '../ui/SectionHeader';
import { Text } from '../ui/Text';
import { ScheduleTiles } from './ScheduleTiles';

interface ClubScheduleProps {
  sections: ScheduleSection[];
  /** Given for an admin. */
  onEdit?: () => void;
}

export function ClubSchedule({ sections, onEdit }: ClubScheduleProps): ReactElement {
  const { t } = useTranslation();
  const isEmpty = sections.length === 0;
  return (
    <View>
      <SectionHeader
        title={t('reading.schedule.title')}
        action={onEdit && !isEmpty ? { label: t('common.edit'), onPress: onEdit } : undefined}
      />
      <Card style={styles.card}>
        {isEmpty ? (
          <Text tone="secondary">{t('reading.schedule.none')}</Text>
        ) : (
          <ScheduleTiles sections={sections} />
        )}
        {isEmpty && onEdit && (
          <Button icon={CalendarPlus} label={t('reading.schedule.create')} onPress={onEdit} />
        )}
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({ card: { gap: 12 } });
