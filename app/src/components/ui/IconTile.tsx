import { LinearGradient } from 'expo-linear-gradient';
import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { iconTileGradients } from '../../theme/colors';
import { Icon } from './Icon';

interface IconTileProps {
  icon: LucideIcon;
  destructive?: boolean;
}

/** An icon on a gradient square, as in the side menu and settings. */
export function IconTile({ icon, destructive }: IconTileProps): ReactElement {
  return (
    <LinearGradient
      colors={iconTileGradients[destructive ? 'destructive' : 'default']}
      start={{ x: 0, y: 0 }}
      end={{ x: 1, y: 1 }}
      style={styles.tile}
    >
      <Icon icon={icon} size={18} tone="onHero" />
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  tile: { width: 36, height: 36, borderRadius: 12, alignItems: 'center', justifyContent: 'center' },
});
