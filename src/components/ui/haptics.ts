import { NotificationFeedbackType, notificationAsync, selectionAsync } from 'expo-haptics';

const HAPTICS = {
  success: () => notificationAsync(NotificationFeedbackType.Success),
  warning: () => notificationAsync(NotificationFeedbackType.Warning),
  selection: () => selectionAsync(),
};

export function playHaptic(kind: keyof typeof HAPTICS): void {
  // A device without a vibration motor rejects; the action that asked for feedback still succeeded.
  void Promise.allSettled([HAPTICS[kind]()]);
}
