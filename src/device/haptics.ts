import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';

import type { HapticFeedback, Haptics } from '../services/Haptics';

const FEEDBACK_TYPES: Record<HapticFeedback, NotificationFeedbackType> = {
  success: NotificationFeedbackType.Success,
  warning: NotificationFeedbackType.Warning,
  error: NotificationFeedbackType.Error,
};

export const haptics: Haptics = {
  playFeedback(feedback) {
    // The screen shows the same outcome, so a phone that cannot vibrate needs no error.
    notificationAsync(FEEDBACK_TYPES[feedback]).catch(() => undefined);
  },
};
