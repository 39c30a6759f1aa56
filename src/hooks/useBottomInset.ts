import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { usePane } from '@/contexts/PaneContext';

/** Returns the height of the home bar under the calling screen. A centred dialog has none. */
export function useBottomInset(): number {
  const { bottom } = useSafeAreaInsets();
  return usePane().kind === 'dialog' ? 0 : bottom;
}
