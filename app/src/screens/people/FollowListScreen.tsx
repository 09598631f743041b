import type { ReactElement } from 'react';
import { View } from 'react-native';

export function FollowListScreen(): ReactElement {
  return <View />;
}
