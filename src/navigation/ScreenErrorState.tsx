import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import type { FallbackProps } from 'react-error-boundary';
import { Button } from '@/components/common/Button';
import { EmptyState } from '@/components/common/EmptyState';
import { usePane } from '@/contexts/PaneContext';
import { useAppNavigation } from './useAppNavigation';

/** Replaces a screen that threw while rendering. Other screens keep their drafts. */
export function ScreenErrorState({ resetErrorBoundary }: FallbackProps): ReactNode {
  const { canGoBack } = usePane();
  const { goBack } = useAppNavigation();

  return (
    <EmptyState
      icon={TriangleAlert}
      tone="error"
      title="Couldn’t show this screen"
      message="Everything you saved is still in your logbook."
    >
      <Button label="Retry" onPress={() => resetErrorBoundary()} />
      {canGoBack && <Button label="Back" variant="text" onPress={goBack} />}
    </EmptyState>
  );
}
