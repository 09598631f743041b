import { useEffect } from 'react';
import { useSharedValue, withTiming, type SharedValue } from 'react-native-reanimated';
import { TRANSITION } from '../../theme/motion';

/** Returns a value that goes from 0 to 1 after the component mounts. */
export function useEntranceProgress(): SharedValue<number> {
  const progress = useSharedValue(0);
  useEffect(() => progress.set(withTiming(1, TRANSITION)), [progress]);
  return progress;
}
