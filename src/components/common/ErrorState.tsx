import RotateCw from 'lucide-react-native/icons/rotate-cw';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { Button } from './Button';
import { EmptyState } from './EmptyState';

interface ErrorStateProps {
  title?: string;
  message?: string;
  onRetry: () => void;
}

export function ErrorState({
  title = 'Couldn’t load this',
  message = 'Nothing in your logbook has changed.',
  onRetry,
}: ErrorStateProps): ReactNode {
  return (
    <EmptyState icon={TriangleAlert} tone="error" title={title} message={message}>
      <Button label="Retry" icon={RotateCw} onPress={onRetry} />
    </EmptyState>
  );
}
