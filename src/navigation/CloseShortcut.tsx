import { usePane } from '@/contexts/PaneContext';
import { useShortcut } from '@/hooks/useShortcut';
import { useAppNavigation } from './useAppNavigation';

/** Rendered before its screen, so that a `close` shortcut of the screen's own takes precedence. */
export function CloseShortcut(): null {
  const { kind, canGoBack } = usePane();
  const { goBack } = useAppNavigation();
  useShortcut('close', goBack, canGoBack || kind === 'detail');
  return null;
}
