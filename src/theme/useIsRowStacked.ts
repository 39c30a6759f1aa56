import { useWindowDimensions } from 'react-native';

/** At normal text size. */
const SIDE_BY_SIDE_MIN_WINDOW_WIDTH = 350;

/** True where a row's trailing pills belong under its text: in a narrow window, or with large text. */
export function useIsRowStacked(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width < SIDE_BY_SIDE_MIN_WINDOW_WIDTH * fontScale;
}
