import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { createStyles } from '../../hooks/ui/createStyles';
import { useIsLargeText } from '../../hooks/ui/useIsLargeText';
import { Button } from './Button';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { Text } from './Text';

interface BannerProps {
  icon: LucideIcon;
  title: string;
  message?: string;
  /** An icon button when it has `icon`, otherwise a text link. */
  action?: { label: string; onPress: () => void; icon?: LucideIcon };
  style?: StyleProp<ViewStyle>;
}

/** A tinted notice that stays while a condition lasts, such as being offline. */
export function Banner({ icon, title, message, action, style }: BannerProps): ReactElement {
  const styles = useStyles();
  const isLargeText = useIsLargeText();
  const textAction = action && !action.icon && (
    <Button
      {...action}
      variant="link"
      size="small"
      style={isLargeText ? styles.stackedAction : styles.textAction}
    />
  );
  return (
    <View role="status" aria-live="polite" style={[styles.banner, style]}>
      {!isLargeText && <Icon icon={icon} tone="warning" />}
      <View style={styles.text}>
        <Text variant="label">{title}</Text>
        {message ? (
          <Text variant="small" tone="secondary">
            {message}
          </Text>
        ) : null}
        {isLargeText && textAction}
      </View>
      {action?.icon && (
        <IconButton {...action} icon={action.icon} tone="warning" style={styles.iconAction} />
      )}
      {!isLargeText && textAction}
    </View>
  );
}

const useStyles = createStyles(({ colors, radii, spacing }) => ({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingHorizontal: 14,
    borderRadius: radii.md,
    borderWidth: 1,
    borderColor: colors.warningBorder,
    backgroundColor: colors.warningSurface,
  },
  text: { flex: 1, paddingVertical: spacing.sm },
  iconAction: { marginRight: -12 },
  stackedAction: { alignSelf: 'flex-start' },
  textAction: { maxWidth: '40%' },
}));
