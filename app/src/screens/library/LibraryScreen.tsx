import type { ReactElement } from 'react';
import { View } from 'react-native';

export function LibraryScreen(): ReactElement {
  return <View />;
}
