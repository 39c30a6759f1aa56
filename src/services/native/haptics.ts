import { HapticFeedbackTypes, trigger } from 'react-native-haptic-feedback';
import type { HapticFeedback, Haptics } from '@/services/Haptics';

const FEEDBACK_TYPES: Record<HapticFeedback, HapticFeedbackTypes> = {
  success: HapticFeedbackTypes.notificationSuccess,
  warning: HapticFeedbackTypes.notificationWarning,
  selection: HapticFeedbackTypes.selection,
};

export const nativeHaptics: Haptics = {
  playFeedback: feedback => trigger(FEEDBACK_TYPES[feedback]),
};
