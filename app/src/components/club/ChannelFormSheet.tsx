import {
  channelInputSchema,
  conversationRoutes,
  TEXT_LIMITS,
  type Channel,
} from '@derkenar/contract';
import Archive from 'lucide-react-native/icons/archive';
import Hash from 'lucide-react-native/icons/hash';
import Megaphone from 'lucide-react-native/icons/megaphone';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { z } from 'zod';
import { useAccount } from '../../context/AccountContext';
import { useSchemaForm } from '../../hooks/forms/useSchemaForm';
import { refreshQueries } from '../../services/cache/cacheUpdate';
import { chatKeys } from '../../services/cache/chatCache';
import { Button } from '../ui/Button';
import { Sheet } from '../ui/Sheet';
import { Switch } from '../ui/Switch';
import { TextField } from '../ui/TextField';

interface ChannelFormProps {
  clubId: string;
  /** The channel to edit. Without it the form creates one. */
  channel?: Channel;
  onClose: () => void;
}

const schema = channelInputSchema.extend({ isArchived: z.boolean() });

function ChannelForm({ clubId, channel, onClose }: ChannelFormProps): ReactElement {
  const { t } = useTranslation();
  const { apiClient, queryClient } = useAccount();
  const { values, selectValue, ...form } = useSchemaForm({
    schema,
    initialValues: {
      name: channel?.name ?? '',
      isAnnouncement: channel?.isAnnouncement ?? false,
      isArchived: channel?.isArchived ?? false,
    },
    onSubmit: async ({ isArchived, ...body }) => {
      await (channel
        ? apiClient.call(conversationRoutes.updateChannel, {
            params: { id: channel.id },
            body: { ...body, isArchived },
          })
        : apiClient.call(conversationRoutes.createChannel, { params: { id: clubId }, body }));
      refreshQueries(queryClient, [chatKeys.channels(clubId)]);
      onClose();
    },
  });
  return (
    <View style={styles.form}>
      <TextField
        {...form.getTextFieldProps('name')}
        label={t('clubs.channels.name')}
        icon={Hash}
        characterLimit={TEXT_LIMITS.channelName}
        autoCapitalize="none"
      />
      <Switch
        icon={Megaphone}
        label={t('clubs.channels.announcement')}
        description={t('clubs.channels.announcementHint')}
        checked={values.isAnnouncement}
        onChange={isAnnouncement => selectValue('isAnnouncement', isAnnouncement)}
      />
      {channel && (
        <Switch
          icon={Archive}
          label={t('clubs.channels.archive')}
          description={t('clubs.channels.archiveHint')}
          checked={values.isArchived}
          onChange={isArchived => selectValue('isArchived', isArchived)}
        />
      )}
      <Button
        size="large"
        label={t(channel ? 'common.save' : 'clubs.channels.create')}
        loading={form.isSubmitting}
        onPress={form.submitForm}
      />
    </View>
  );
}

/** Creates a channel, or renames, archives or restores one. */
export function ChannelFormSheet({
  visible,
  ...formProps
}: ChannelFormProps & { visible: boolean }): ReactElement {
  const { t } = useTranslation();
  return (
    <Sheet
      title={t(formProps.channel ? 'clubs.channels.edit' : 'clubs.channels.new')}
      visible={visible}
      onClose={formProps.onClose}
    >
      <ChannelForm key={formProps.channel?.id} {...formProps} />
    </Sheet>
  );
}

const styles = StyleSheet.create({ form: { gap: 12 } });
