import type { ClubEvent } from '@derkenar/contract';
import { StackActions, useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useSaveEvent } from '../../hooks/events/useSaveEvent';
import { useFormExit } from '../../hooks/forms/useFormExit';
import { useSchemaForm } from '../../hooks/forms/useSchemaForm';
import { useToast } from '../../hooks/ui/useToast';
import {
  eventFormSchema,
  getDefaultValues,
  getDuplicateValues,
  getEventValues,
} from '../../services/events/eventForm';
import { getServerTime } from '../../services/events/serverClock';
import { FormFooter } from '../forms/FormFooter';
import { FormScreenLayout } from '../layouts/FormScreenLayout';
import { ScreenHeader } from '../layouts/ScreenHeader';
import { Text } from '../ui/Text';
import { EventFields } from './EventFields';

interface EventFormProps {
  clubId: string;
  /** The event to edit or, with `isDuplicate`, to copy. */
  event?: ClubEvent;
  isDuplicate?: boolean;
}

export function EventForm({ clubId, event, isDuplicate }: EventFormProps): ReactElement {
  const { t } = useTranslation();
  const { showSuccess } = useToast();
  const navigation = useNavigation();
  const editedId = isDuplicate ? undefined : event?.id;
  const saveEvent = useSaveEvent(clubId, editedId);
  const [initialValues] = useState(() => {
    if (!event) return getDefaultValues(getServerTime());
    return isDuplicate ? getDuplicateValues(event, getServerTime()) : getEventValues(event);
  });
  const form = useSchemaForm({
    schema: eventFormSchema,
    initialValues,
    onSubmit: async input => {
      const { id: eventId } = await saveEvent(input);
      showSuccess(t(editedId ? 'events.form.saved' : 'events.form.created'));
      exitForm(() =>
        editedId
          ? navigation.goBack()
          : navigation.dispatch(StackActions.replace('Event', { eventId })),
      );
    },
  });
  const exitForm = useFormExit(form.isDirty);

  return (
    <FormScreenLayout
      failedSubmitCount={form.failedSubmitCount}
      header={
        <ScreenHeader
          title={t(editedId ? 'events.form.editTitle' : 'events.form.createTitle')}
          onCancel={navigation.goBack}
        />
      }
      footer={
        <FormFooter form={form} submitLabel={t(editedId ? 'common.save' : 'events.form.submit')} />
      }
    >
      {editedId !== undefined && (
        <Text variant="caption" tone="secondary">
          {t('events.form.moveNotice')}
        </Text>
      )}
      <EventFields clubId={clubId} form={form} />
    </FormScreenLayout>
  );
}
