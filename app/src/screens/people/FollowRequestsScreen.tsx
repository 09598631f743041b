import type { ReactElement } from 'react';
import { View } from 'react-native';

export function FollowRequestsScreen(): ReactElement {
  return <View />;
}
