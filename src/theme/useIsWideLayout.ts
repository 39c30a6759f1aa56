import { useWindowDimensions } from 'react-native';

const WIDE_LAYOUT_MIN_WIDTH = 768;

/** True on desktops and tablets, which get a sidebar and centred dialogs. */
export function useIsWideLayout(): boolean {
  return useWindowDimensions().width >= WIDE_LAYOUT_MIN_WIDTH;
}
