import { useMemo } from 'react';
import { useServices } from '@/contexts/ServicesContext';
import type { Haptics } from '@/services/Haptics';

/** Returns the device's haptics, which do nothing on a desktop. Safe to destructure. */
export function useHaptics(): Haptics {
  const { haptics } = useServices();
  return useMemo(() => ({ playFeedback: feedback => haptics?.playFeedback(feedback) }), [haptics]);
}
