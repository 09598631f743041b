import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from './Icon';
import { Text } from './Text';

/** A validation or submission error; renders nothing without a `message`. */
export function FieldError({ message }: { message?: string }): ReactElement | null {
  if (!message) return null;
  return (
    <View style={styles.row}>
      <Icon icon={CircleAlert} size={15} tone="error" />
      <Text role="alert" aria-live="polite" variant="caption" tone="error" style={styles.message}>
        {message}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  message: { flex: 1 },
});
