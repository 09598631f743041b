import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Animated, { interpolate, useAnimatedStyle } from 'react-native-reanimated';
import { createStyles } from '../../hooks/ui/createStyles';
import { useEntranceProgress } from '../../hooks/ui/useEntranceProgress';
import { Button } from './Button';
import { ModalOverlay } from './ModalOverlay';
import { Text } from './Text';

export interface ConfirmOptions {
  title: string;
  message?: string;
  confirmLabel: string;
  cancelLabel?: string;
  destructive?: boolean;
}

interface ConfirmDialogProps extends ConfirmOptions {
  onResult: (isConfirmed: boolean) => void;
}

/** A modal question with two answers; screens open it through useConfirm. */
export function ConfirmDialog({
  title,
  message,
  confirmLabel,
  cancelLabel,
  destructive,
  onResult,
}: ConfirmDialogProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const progress = useEntranceProgress();
  const fadeStyle = useAnimatedStyle(() => ({ opacity: progress.get() }));
  const zoomStyle = useAnimatedStyle(() => ({
    transform: [{ scale: interpolate(progress.get(), [0, 1], [0.92, 1]) }],
  }));

  return (
    <ModalOverlay label={title} onRequestClose={() => onResult(false)}>
      <Animated.ScrollView
        style={[styles.backdrop, fadeStyle]}
        contentContainerStyle={styles.viewport}
        bounces={false}
      >
        <Animated.View style={[styles.dialog, zoomStyle]}>
          <Text role="heading" variant="heading">
            {title}
          </Text>
          {message ? <Text tone="secondary">{message}</Text> : null}
          <View style={styles.actions}>
            <Button
              variant="tonal"
              label={cancelLabel ?? t('common.cancel')}
              onPress={() => onResult(false)}
              style={styles.action}
            />
            <Button
              variant={destructive ? 'danger' : 'primary'}
              label={confirmLabel}
              onPress={() => onResult(true)}
              style={styles.action}
            />
          </View>
        </Animated.View>
      </Animated.ScrollView>
    </ModalOverlay>
  );
}

const useStyles = createStyles(({ colors, radii, shadows, spacing }) => ({
  backdrop: { backgroundColor: colors.overlay },
  viewport: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.lg,
    paddingVertical: 64,
  },
  dialog: {
    width: '100%',
    maxWidth: 342,
    gap: spacing.sm,
    padding: spacing.lg,
    borderRadius: radii.lg,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.elevatedSurface,
    boxShadow: shadows.floating,
  },
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm, marginTop: spacing.md },
  action: { flexGrow: 1, minWidth: '45%' },
}));
