import { useWindowDimensions } from 'react-native';
import { useIsWideLayout } from './useIsWideLayout';

/** At normal text size. In the wide layout a row gets one pane or column of the window. */
const SIDE_BY_SIDE_MIN_WINDOW_WIDTHS = { phone: 350, wide: 900 };

/** True where a row's trailing pills belong under its text: in a narrow window, or with large text. */
export function useIsRowStacked(): boolean {
  const { width, fontScale } = useWindowDimensions();
  const minWidth = SIDE_BY_SIDE_MIN_WINDOW_WIDTHS[useIsWideLayout() ? 'wide' : 'phone'];
  return width < minWidth * fontScale;
}
