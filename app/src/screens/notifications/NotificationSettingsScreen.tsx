import type { ReactElement } from 'react';
import { View } from 'react-native';

export function NotificationSettingsScreen(): ReactElement {
  return <View />;
}
