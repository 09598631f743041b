import type { ReactElement } from 'react';
import { View } from 'react-native';

export function ComposerScreen(): ReactElement {
  return <View />;
}
