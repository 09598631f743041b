import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useIsLargeText } from '../../hooks/ui/useIsLargeText';
import type { ForegroundTone } from '../../theme/tones';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';

interface ClubFactProps {
  icon: LucideIcon;
  text: string;
  tone?: ForegroundTone;
}

/** One detail of a club, after its icon. */
export function ClubFact({ icon, text, tone = 'secondary' }: ClubFactProps): ReactElement {
  const isLargeText = useIsLargeText();
  return (
    <View style={styles.row}>
      <View style={isLargeText ? styles.centeredIcon : styles.icon}>
        <Icon icon={icon} size={14} tone={tone} />
      </View>
      <Text variant="caption" tone={tone} numberOfLines={2} style={styles.text}>
        {text}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: 5 },
  icon: { paddingTop: 2 },
  centeredIcon: { alignSelf: 'center' },
  text: { flex: 1 },
});
