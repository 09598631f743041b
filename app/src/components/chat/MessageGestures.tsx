import Reply from 'lucide-react-native/icons/reply';
import type { ReactElement, ReactNode } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  clamp,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { playHaptic } from '../../services/haptics';
import { Icon } from '../ui/Icon';

const REPLY_OFFSET = 56;
const MAX_OFFSET = 80;
// Shorter than the system's, so that the menu opens before a text selection starts.
const LONG_PRESS_MS = 300;
/** The left edge belongs to the system's back gesture. */
const SWIPE_AREA = { left: -24 };

interface MessageGesturesProps {
  onReply?: () => void;
  onOpenMenu?: () => void;
  children: ReactNode;
}

/** Swipe right to reply. A long press or a right click opens the menu. */
export function MessageGestures({
  onReply,
  onOpenMenu,
  children,
}: MessageGesturesProps): ReactElement {
  const offset = useSharedValue(0);

  function openMenu(): void {
    playHaptic('impact');
    onOpenMenu?.();
  }

  const swipe = Gesture.Pan()
    .enabled(onReply !== undefined)
    .hitSlop(SWIPE_AREA)
    .activeOffsetX(16)
    .failOffsetY([-12, 12])
    .onUpdate(({ translationX }) => {
      if (offset.get() < REPLY_OFFSET && translationX >= REPLY_OFFSET)
        scheduleOnRN(playHaptic, 'selection');
      offset.set(clamp(translationX, 0, MAX_OFFSET));
    })
    .onEnd((_event, isCompleted) => {
      if (onReply && isCompleted && offset.get() >= REPLY_OFFSET) scheduleOnRN(onReply);
    })
    .onFinalize(() => offset.set(withTiming(0, { duration: 160 })));
  const longPress = Gesture.LongPress()
    .enabled(onOpenMenu !== undefined)
    .minDuration(LONG_PRESS_MS)
    .onStart(() => scheduleOnRN(openMenu));

  const contentStyle = useAnimatedStyle(() => ({ transform: [{ translateX: offset.get() }] }));
  const iconStyle = useAnimatedStyle(() => {
    const progress = Math.min(offset.get() / REPLY_OFFSET, 1);
    return { opacity: progress, transform: [{ scale: 0.6 + 0.4 * progress }] };
  });
  const browserProps = Platform.select<object>({
    web: {
      onContextMenu: (event: { preventDefault: () => void }) => {
        event.preventDefault();
        onOpenMenu?.();
      },
    },
  });

  return (
    <GestureDetector gesture={Gesture.Race(swipe, longPress)} touchAction="pan-y">
      <View collapsable={false} style={styles.container} {...browserProps}>
        <Animated.View style={[styles.icon, iconStyle]}>
          <Icon icon={Reply} tone="secondary" />
        </Animated.View>
        <Animated.View style={contentStyle}>{children}</Animated.View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  container: { justifyContent: 'center' },
  icon: { position: 'absolute', left: 20 },
});
