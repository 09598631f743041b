import { eventRoutes } from '@derkenar/contract';
import { randomUUID } from 'expo-crypto';
import Video from 'lucide-react-native/icons/video';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useAccount } from '../../context/AccountContext';
import { useStoreEvent } from '../../hooks/events/useEventMutations';
import { useSchemaForm } from '../../hooks/forms/useSchemaForm';
import { usePushScreen } from '../../hooks/navigation/usePushScreen';
import { Button } from '../ui/Button';
import { Sheet, type SheetProps } from '../ui/Sheet';
import { Text } from '../ui/Text';
import { TextField } from '../ui/TextField';

interface StartMeetingFormProps extends Pick<SheetProps, 'onClose'> {
  clubId: string;
}

function StartMeetingForm({ clubId, onClose }: StartMeetingFormProps): ReactElement {
  const { t } = useTranslation();
  const { apiClient } = useAccount();
  const pushScreen = usePushScreen();
  const storeEvent = useStoreEvent();
  const [idempotencyKey] = useState(() => randomUUID());
  const title: string = t('events.startNow.defaultTitle');
  const form = useSchemaForm({
    schema: eventRoutes.startMeetingNow.body,
    initialValues: { idempotencyKey, title },
    onSubmit: async body => {
      const event = await apiClient.call(eventRoutes.startMeetingNow, {
        params: { id: clubId },
        body,
      });
      storeEvent(event);
      onClose();
      pushScreen('Meeting', { eventId: event.id });
    },
  });
  return (
    <View style={styles.form}>
      <Text tone="secondary">{t('events.startNow.message')}</Text>
      <TextField
        label={t('events.form.title')}
        selectTextOnFocus
        {...form.getTextFieldProps('title')}
      />
      <Button
        size="large"
        icon={Video}
        label={t('events.startNow.confirm')}
        loading={form.isSubmitting}
        onPress={form.submitForm}
      />
    </View>
  );
}

/** Names a meeting that starts at once, and opens it. */
export function StartMeetingSheet({
  visible,
  ...formProps
}: StartMeetingFormProps & Pick<SheetProps, 'visible'>): ReactElement {
  const { t } = useTranslation();
  return (
    <Sheet visible={visible} title={t('events.startNow.label')} onClose={formProps.onClose}>
      <StartMeetingForm {...formProps} />
    </Sheet>
  );
}

const styles = StyleSheet.create({ form: { gap: 16 } });
