import Hash from 'lucide-react-native/icons/hash';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { useChannelsQuery } from '../../hooks/chat/useChatQueries';
import type { FieldProps } from '../ui/FieldFrame';
import { OptionsSheet } from '../ui/OptionsSheet';
import { SelectField } from '../ui/SelectField';

interface ChannelFieldProps extends FieldProps {
  clubId: string;
  /** Null stands for the club's first channel. */
  value: string | null;
  onChange: (channelId: string) => void;
}

export function ChannelField({
  clubId,
  value,
  onChange,
  ...fieldProps
}: ChannelFieldProps): ReactElement | null {
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const channels = useChannelsQuery(clubId).items.filter(channel => !channel.isArchived);
  const selectedChannel = channels.find(channel => channel.id === value) ?? channels[0];
  if (!selectedChannel) return null;
  return (
    <View>
      <SelectField
        {...fieldProps}
        icon={Hash}
        value={selectedChannel.name}
        placeholder={fieldProps.label}
        onPress={() => setIsSheetVisible(true)}
      />
      <OptionsSheet
        visible={isSheetVisible}
        title={fieldProps.label}
        options={channels.map(({ id, name }) => ({
          label: name,
          selected: id === selectedChannel.id,
          onPress: () => onChange(id),
        }))}
        onClose={() => setIsSheetVisible(false)}
      />
    </View>
  );
}
