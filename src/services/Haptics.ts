export type HapticFeedback = 'success' | 'warning' | 'error';

export interface Haptics {
  playFeedback(feedback: HapticFeedback): void;
}
