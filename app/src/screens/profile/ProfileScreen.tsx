import type { ReactElement } from 'react';
import { View } from 'react-native';

export function ProfileScreen(): ReactElement {
  return <View />;
}
