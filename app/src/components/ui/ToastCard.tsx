import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { createStyles } from '../../hooks/ui/createStyles';
import type { ToastContent } from '../../hooks/ui/useToast';
import { Button } from './Button';
import { Icon } from './Icon';
import { Text } from './Text';

const KIND_ICONS = {
  success: { icon: CircleCheck, tone: 'success' },
  error: { icon: CircleAlert, tone: 'error' },
  info: { icon: Info, tone: 'primary' },
} as const;

/** The content of one toast. */
export function ToastCard({
  kind,
  message,
  action,
  onHide,
}: ToastContent & { onHide: () => void }): ReactElement {
  const styles = useStyles();

  function handleActionPress(): void {
    onHide();
    action?.onPress();
  }

  return (
    <View role="alert" style={styles.card}>
      <Icon {...KIND_ICONS[kind]} />
      <Text variant="label" style={styles.message}>
        {message}
      </Text>
      {action && <Button variant="link" label={action.label} onPress={handleActionPress} />}
    </View>
  );
}

const useStyles = createStyles(({ colors, radii, shadows, spacing }) => ({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    width: '92%',
    maxWidth: 358,
    paddingHorizontal: spacing.md,
    borderRadius: radii.md,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.elevatedSurface,
    boxShadow: shadows.floating,
  },
  message: { flex: 1, paddingVertical: spacing.md },
}));
