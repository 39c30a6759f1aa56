export type HapticFeedback = 'success' | 'warning' | 'selection';

export interface Haptics {
  playFeedback(feedback: HapticFeedback): void;
}
