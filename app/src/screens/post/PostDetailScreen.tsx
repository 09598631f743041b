import type { ReactElement } from 'react';
import { View } from 'react-native';

export function PostDetailScreen(): ReactElement {
  return <View />;
}
