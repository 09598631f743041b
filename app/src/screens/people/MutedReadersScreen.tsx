import type { ReactElement } from 'react';
import { View } from 'react-native';

export function MutedReadersScreen(): ReactElement {
  return <View />;
}
