import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { createStyles } from '../../hooks/ui/createStyles';
import { SpotIllustration, type SpotIllustrationName } from '../illustrations/SpotIllustration';
import { Button } from './Button';
import { Text } from './Text';

interface EmptyStateProps {
  illustration: SpotIllustrationName;
  title: string;
  message: string;
  action?: { label: string; onPress: () => void; icon?: LucideIcon };
}

/** An illustration, an explanation and the next step, for a screen or list without content. */
export function EmptyState({
  illustration,
  title,
  message,
  action,
}: EmptyStateProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.container}>
      <SpotIllustration name={illustration} />
      <Text role="heading" variant="heading" align="center" style={styles.text}>
        {title}
      </Text>
      <Text tone="secondary" align="center" style={styles.text}>
        {message}
      </Text>
      {action && <Button {...action} style={styles.action} />}
    </View>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  container: {
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xl,
  },
  text: { width: '100%', maxWidth: 300 },
  action: { marginTop: 12 },
}));
