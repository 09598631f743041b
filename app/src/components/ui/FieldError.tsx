import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { use, useEffect, useRef, type ReactElement } from 'react';
import { AccessibilityInfo, Platform, StyleSheet, View } from 'react-native';
import { FieldErrorViewsContext } from '../../context/FieldErrorViewsContext';
import { Icon } from './Icon';
import { Text } from './Text';

/** A validation or submission error; renders nothing without a `message`. */
export function FieldError({ message }: { message?: string }): ReactElement | null {
  const errorViews = use(FieldErrorViewsContext);
  const viewRef = useRef<View>(null);

  useEffect(() => {
    const view = viewRef.current;
    if (!view) return undefined;
    errorViews?.add(view);
    return () => void errorViews?.delete(view);
  }, [errorViews, message]);

  useEffect(() => {
    // iOS has no live regions.
    if (message && Platform.OS === 'ios') AccessibilityInfo.announceForAccessibility(message);
  }, [message]);

  if (!message) return null;

  return (
    <View ref={viewRef} collapsable={false} style={styles.row}>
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
