import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { usePane } from '@/contexts/PaneContext';
import { useAppNavigation } from '@/navigation/useAppNavigation';
import { HeaderBar } from './HeaderBar';
import { IconButton } from './IconButton';

interface ScreenHeaderProps {
  title: string;
  /** `large` is for a list or a tab's first screen; `detail` centres a smaller title. */
  variant?: 'large' | 'detail';
  /** The buttons at the trailing edge. */
  children?: ReactNode;
}

export function ScreenHeader({
  title,
  variant = 'detail',
  children,
}: ScreenHeaderProps): ReactNode {
  const { kind, canGoBack } = usePane();
  const { goBack } = useAppNavigation();
  const isInDialog = kind === 'dialog';

  return (
    <HeaderBar
      title={title}
      isTitleLarge={variant === 'large'}
      isInDialog={isInDialog}
      leading={
        canGoBack && (
          <IconButton
            icon={isInDialog ? X : ChevronLeft}
            label={isInDialog ? 'Close' : 'Back'}
            onPress={() => goBack()}
          />
        )
      }
      trailing={children}
    />
  );
}
