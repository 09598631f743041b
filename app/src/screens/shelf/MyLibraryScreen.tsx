import type { ReactElement } from 'react';
import { View } from 'react-native';

export function MyLibraryScreen(): ReactElement {
  return <View />;
}
