import { useEffect, useRef, useState, type RefObject } from 'react';
import type { View } from 'react-native';
import type { KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';
import { useReducedMotion } from 'react-native-reanimated';
import { playHaptic } from '../../services/haptics';

/** Space kept above the error, for its field and label. */
const FIELD_CLEARANCE = 160;

interface ErrorScroll {
  scrollViewRef: RefObject<KeyboardAwareScrollViewRef | null>;
  contentRef: RefObject<View | null>;
  errorViews: Set<View>;
}

function measureTop(view: View): Promise<number> {
  return new Promise(resolve => view.measureInWindow((_left, top) => resolve(top)));
}

/** Scrolls to the topmost of `errorViews` each time `failedSubmitCount` increases. */
export function useErrorScroll(failedSubmitCount: number): ErrorScroll {
  const scrollViewRef = useRef<KeyboardAwareScrollViewRef>(null);
  const contentRef = useRef<View>(null);
  const handledCountRef = useRef(0);
  const [errorViews] = useState(() => new Set<View>());
  const animated = !useReducedMotion();

  useEffect(() => {
    if (failedSubmitCount <= handledCountRef.current) return;
    handledCountRef.current = failedSubmitCount;
    playHaptic('error');
    if (!contentRef.current || errorViews.size === 0) return;
    void Promise.all([contentRef.current, ...errorViews].map(measureTop)).then(
      ([contentTop = 0, ...errorTops]) => {
        const y = Math.max(Math.min(...errorTops) - contentTop - FIELD_CLEARANCE, 0);
        scrollViewRef.current?.scrollTo({ y, animated });
      },
    );
  }, [animated, errorViews, failedSubmitCount]);

  return { scrollViewRef, contentRef, errorViews };
}
