import {
  ImpactFeedbackStyle,
  impactAsync,
  NotificationFeedbackType,
  notificationAsync,
  selectionAsync,
} from 'expo-haptics';

const HAPTICS = {
  /** A choice changed. */
  selection: () => selectionAsync(),
  /** An action took effect at once, such as a like. */
  impact: () => impactAsync(ImpactFeedbackStyle.Light),
  success: () => notificationAsync(NotificationFeedbackType.Success),
  error: () => notificationAsync(NotificationFeedbackType.Error),
};

/** Plays haptic feedback. A device without a haptic engine rejects, which is ignored. */
export function playHaptic(kind: keyof typeof HAPTICS): void {
  HAPTICS[kind]().catch(() => undefined);
}
