import { useSafeAreaFrame } from 'react-native-safe-area-context';

const NARROW_FRAME_WIDTH = 360;

/** True on the smallest phones, where bars and headers use their compact form. */
export function useIsNarrow(): boolean {
  return useSafeAreaFrame().width < NARROW_FRAME_WIDTH;
}
