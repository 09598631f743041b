import type { ReactElement } from 'react';
import { View } from 'react-native';

export function ReaderSearchScreen(): ReactElement {
  return <View />;
}
