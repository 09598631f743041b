import type { ReactElement } from 'react';
import { View } from 'react-native';

export function PostLikesScreen(): ReactElement {
  return <View />;
}
