import { useServices } from '@/contexts/ServicesContext';
import type { Haptics } from '@/services/Haptics';

const NO_HAPTICS: Haptics = { playFeedback: () => undefined };

/** Returns the device's haptics, which do nothing on a desktop. */
export function useHaptics(): Haptics {
  return useServices().haptics ?? NO_HAPTICS;
}
