import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';
import { layoutStyles } from './layoutStyles';

export function IconCaption({ icon, text }: { icon: LucideIcon; text: string }): ReactElement {
  return (
    <View style={[layoutStyles.row, layoutStyles.column, layoutStyles.trailing]}>
      <Icon icon={icon} size={13} tone="secondary" />
      <Text variant="small" tone="secondary">
        {text}
      </Text>
    </View>
  );
}

export function LabelledCaption({
  label,
  text,
  lineCount,
}: {
  label: string;
  text: string;
  lineCount?: number;
}): ReactElement {
  return (
    <Text variant="caption" tone="secondary" numberOfLines={lineCount}>
      <Text variant="captionStrong">{`${label}: `}</Text>
      {text}
    </Text>
  );
}
