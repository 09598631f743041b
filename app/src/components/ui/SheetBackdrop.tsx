import { useBottomSheet, type BottomSheetBackdropProps } from '@gorhom/bottom-sheet';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { useTheme } from '../../context/ThemeContext';

/** Dims the screen behind a Sheet and closes it on tap; assistive technology uses its close button. */
export function SheetBackdrop({ animatedIndex }: BottomSheetBackdropProps): ReactElement {
  const { colors } = useTheme();
  const { close } = useBottomSheet();
  const fadeStyle = useAnimatedStyle(() => ({ opacity: Math.min(animatedIndex.get() + 1, 1) }));
  const tap = Gesture.Tap()
    .runOnJS(true)
    .onStart(() => close());
  return (
    <GestureDetector gesture={tap}>
      <Animated.View
        style={[StyleSheet.absoluteFill, { backgroundColor: colors.overlay }, fadeStyle]}
      />
    </GestureDetector>
  );
}
