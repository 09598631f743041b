import type { ReactElement } from 'react';
import { View } from 'react-native';

export function PrivacySettingsScreen(): ReactElement {
  return <View />;
}
