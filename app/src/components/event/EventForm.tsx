import type { ClubEvent } from '@derkenar/contract';
import { StackActions, useNavigation } from '@react-navigation/native';
import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useSaveEvent } from '../../hooks/events/useSaveEvent';
import { useDiscardGuard } from '../../hooks/forms/useDiscardGuard';
import { useSchemaForm } from '../../hooks/forms/useSchemaForm';
import { useToast } from '../../hooks/ui/useToast';
import {
  eventFormSchema,
  getDefaultValues,
  getDuplicateValues,
  getEventValues,
} from '../../services/events/eventForm';
import { getServerTime } from '../../services/events/serverClock';
import { FormScreenLayout } from '../layouts/FormScreenLayout';
import { ScreenHeader } from '../layouts/ScreenHeader';
import { Button } from '../ui/Button';
import { FieldError } from '../ui/FieldError';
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
  const [savedId, setSavedId] = useState<string>();
  const [initialValues] = useState(() => {
    if (!event) return getDefaultValues(getServerTime());
    return isDuplicate ? getDuplicateValues(event, getServerTime()) : getEventValues(event);
  });
  const form = useSchemaForm({
    schema: eventFormSchema,
    initialValues,
    onSubmit: async input => {
      setSavedId((await saveEvent(input)).id);
      showSuccess(t(editedId ? 'events.form.saved' : 'events.form.created'));
    },
  });

  useDiscardGuard(form.isDirty && !savedId);
  useEffect(() => {
    if (!savedId) return;
    if (editedId) navigation.goBack();
    else navigation.dispatch(StackActions.replace('Event', { eventId: savedId }));
  }, [editedId, navigation, savedId]);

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
        <>
          <FieldError message={form.errorSummary} />
          <Button
            size="large"
            label={t(editedId ? 'common.save' : 'events.form.submit')}
            loading={form.isSubmitting}
            onPress={form.submitForm}
          />
        </>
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
