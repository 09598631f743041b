import type { ReactElement } from 'react';
import { View } from 'react-native';

export function BookDetailScreen(): ReactElement {
  return <View />;
}
