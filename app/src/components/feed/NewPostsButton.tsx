import ArrowUp from 'lucide-react-native/icons/arrow-up';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { createStyles } from '../../hooks/ui/createStyles';
import { Button } from '../ui/Button';

/** A pill that floats over the top of a feed without moving its rows. */
export function NewPostsButton({ onPress }: { onPress: () => void }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View aria-live="polite" style={styles.container}>
      <View style={styles.shadow} />
      <Button size="small" icon={ArrowUp} label={t('feed.newPosts')} onPress={onPress} />
    </View>
  );
}

const useStyles = createStyles(({ radii, shadows, spacing }) => ({
  container: { position: 'absolute', top: spacing.xs, alignSelf: 'center' },
  shadow: {
    position: 'absolute',
    inset: spacing.xs,
    borderRadius: radii.pill,
    boxShadow: shadows.floating,
  },
}));
