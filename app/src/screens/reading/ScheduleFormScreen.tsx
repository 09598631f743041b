import { MAX_SCHEDULE_SECTIONS } from '@derkenar/contract';
import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { DateField } from '../../components/forms/DateField';
import { FormScreenLayout } from '../../components/layouts/FormScreenLayout';
import { ScreenHeader } from '../../components/layouts/ScreenHeader';
import { ChannelField } from '../../components/reading/ChannelField';
import { SectionFields } from '../../components/reading/SectionFields';
import { Button } from '../../components/ui/Button';
import { FieldError } from '../../components/ui/FieldError';
import { IconButton } from '../../components/ui/IconButton';
import { Text } from '../../components/ui/Text';
import { useConfirm } from '../../context/ConfirmDialogContext';
import { useErrorToast } from '../../hooks/network/useErrorToast';
import { useScheduleForm } from '../../hooks/reading/useScheduleForm';
import type { RootStackScreenProps } from '../../navigation/types';

const DAY_MS = 24 * 60 * 60 * 1000;

export function ScheduleFormScreen({
  navigation,
  route: { params },
}: RootStackScreenProps<'ScheduleForm'>): ReactElement {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const showError = useErrorToast();
  const { values, today, finishDate, errors, proposeSections, ...form } = useScheduleForm(params);
  const sectionCount = values.sections.length;
  const dayCount = (Date.parse(finishDate) - Date.parse(today)) / DAY_MS;

  async function confirmRemoval(): Promise<void> {
    const isConfirmed = await confirm({
      title: t('reading.schedule.removeTitle'),
      message: t('reading.schedule.removeMessage'),
      confirmLabel: t('common.remove'),
      destructive: true,
    });
    if (isConfirmed) await form.removeSchedule().catch(showError);
  }

  return (
    <FormScreenLayout
      failedSubmitCount={form.failedSubmitCount}
      header={<ScreenHeader title={t('reading.schedule.formTitle')} onCancel={navigation.goBack} />}
      footer={
        <>
          <FieldError message={Object.values(errors)[0]} />
          <Button
            size="large"
            label={t('common.save')}
            loading={form.isSubmitting}
            onPress={form.submitForm}
          />
        </>
      }
    >
      <DateField
        label={t('reading.schedule.finishDate')}
        hint={t(
          params.pageCount ? 'reading.schedule.proposalHint' : 'reading.schedule.noPageCount',
        )}
        value={finishDate}
        minimumDate={today}
        onChange={date => proposeSections(date)}
      />
      <View style={styles.stepper}>
        <Text variant="heading" aria-live="polite" style={styles.count}>
          {t('reading.schedule.sectionCount', { count: sectionCount })}
        </Text>
        <IconButton
          variant="outlined"
          icon={Minus}
          label={t('reading.schedule.removeSection')}
          disabled={sectionCount <= 1}
          onPress={() => proposeSections(finishDate, sectionCount - 1)}
        />
        <IconButton
          variant="outlined"
          icon={Plus}
          label={t('reading.schedule.addSection')}
          disabled={sectionCount >= Math.min(dayCount, MAX_SCHEDULE_SECTIONS)}
          onPress={() => proposeSections(finishDate, sectionCount + 1)}
        />
      </View>
      {values.sections.map((section, index) => (
        <SectionFields
          key={index}
          index={index}
          section={section}
          getError={name => errors[`sections.${index}.${name}`]}
          onChange={(name, value) => form.changeSection(index, name, value)}
        />
      ))}
      <ChannelField
        clubId={params.clubId}
        label={t('reading.schedule.channel')}
        hint={t('reading.schedule.channelHint')}
        value={values.channelId}
        onChange={channelId => form.selectValue('channelId', channelId)}
      />
      {params.sections.length > 0 && (
        <Button
          variant="danger"
          label={t('reading.schedule.remove')}
          onPress={() => void confirmRemoval()}
        />
      )}
    </FormScreenLayout>
  );
}

const styles = StyleSheet.create({
  stepper: { flexDirection: 'row', alignItems: 'center', gap: 8 },
  count: { flex: 1 },
});
