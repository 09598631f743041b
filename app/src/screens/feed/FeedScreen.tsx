import type { ReactElement } from 'react';
import { View } from 'react-native';

export function FeedScreen(): ReactElement {
  return <View />;
}
