import ArrowUp from 'lucide-react-native/icons/arrow-up';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Animated, { interpolate, useAnimatedStyle } from 'react-native-reanimated';
import { createStyles } from '../../hooks/ui/createStyles';
import { useEntranceProgress } from '../../hooks/ui/useEntranceProgress';
import { Button } from '../ui/Button';

/** A pill that floats over the top of a feed without moving its rows. */
export function NewPostsButton({ onPress }: { onPress: () => void }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const progress = useEntranceProgress();
  const slideStyle = useAnimatedStyle(() => ({
    opacity: progress.get(),
    transform: [{ translateY: interpolate(progress.get(), [0, 1], [-12, 0]) }],
  }));

  return (
    <Animated.View aria-live="polite" style={[styles.container, slideStyle]}>
      <View style={styles.shadow} />
      <Button size="small" icon={ArrowUp} label={t('feed.newPosts')} onPress={onPress} />
    </Animated.View>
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
