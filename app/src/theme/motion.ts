/** The `withTiming` configuration of small transitions. Reanimated skips them under reduced motion. */
export const TRANSITION = { duration: 180 };
