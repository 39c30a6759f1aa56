import { useWindowDimensions } from 'react-native';
import { clamp } from '@/utils/clamp';

const WINDOW_FRACTION = 0.33;
const MIN_WIDTH = 340;
const MAX_WIDTH = 480;

/** Returns the width of a list beside its detail, in the wide layout. */
export function useListPaneWidth(): number {
  const { width } = useWindowDimensions();
  return clamp(Math.round(width * WINDOW_FRACTION), MIN_WIDTH, MAX_WIDTH);
}
