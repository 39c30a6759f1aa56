import { useWindowDimensions } from 'react-native';
import { usePane } from '@/contexts/PaneContext';

/** At normal text size. */
const WIDE_PANE_MIN_WINDOW_WIDTH = 1000;

/** True in a detail pane with room for the record's name and its buttons in one row. */
export function useIsWideDetailPane(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return usePane().kind === 'detail' && width >= WIDE_PANE_MIN_WINDOW_WIDTH * fontScale;
}
