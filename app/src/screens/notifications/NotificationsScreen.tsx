import type { ReactElement } from 'react';
import { View } from 'react-native';

export function NotificationsScreen(): ReactElement {
  return <View />;
}
