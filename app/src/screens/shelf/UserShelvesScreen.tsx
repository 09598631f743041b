import type { ReactElement } from 'react';
import { View } from 'react-native';

export function UserShelvesScreen(): ReactElement {
  return <View />;
}
