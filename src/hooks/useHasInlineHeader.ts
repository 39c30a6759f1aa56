import { useWindowDimensions } from 'react-native';
import { usePane } from '@/contexts/PaneContext';

/** At normal text size. */
const INLINE_HEADER_MIN_WINDOW_WIDTH = 1000;

/** True in a detail pane with room for the record's name and its buttons in one row. */
export function useHasInlineHeader(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return usePane().kind === 'detail' && width >= INLINE_HEADER_MIN_WINDOW_WIDTH * fontScale;
}
