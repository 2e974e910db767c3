import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';
import type { Haptics } from './haptics';

const FEEDBACK_TYPES = {
  success: NotificationFeedbackType.Success,
  warning: NotificationFeedbackType.Warning,
  error: NotificationFeedbackType.Error,
};

export const expoHaptics: Haptics = {
  playFeedback: (kind) => void notificationAsync(FEEDBACK_TYPES[kind]),
};
