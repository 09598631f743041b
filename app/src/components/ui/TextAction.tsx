import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { ForegroundTone } from '../../theme/tones';
import { Pressable } from './Pressable';
import { Text } from './Text';

interface TextActionProps {
  label: string;
  tone?: ForegroundTone;
  onPress: () => void;
}

/** A small text-only button. */
export function TextAction({ label, tone = 'primary', onPress }: TextActionProps): ReactElement {
  return (
    <Pressable onPress={onPress} style={styles.action}>
      <Text variant="captionStrong" tone={tone}>
        {label}
      </Text>
    </Pressable>
  );
}

const styles = StyleSheet.create({ action: { alignItems: 'center', justifyContent: 'center' } });
