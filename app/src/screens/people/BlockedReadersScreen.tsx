import type { ReactElement } from 'react';
import { View } from 'react-native';

export function BlockedReadersScreen(): ReactElement {
  return <View />;
}
