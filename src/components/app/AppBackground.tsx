import type { ReactNode } from 'react';
import { ErrorBoundary, type FallbackProps } from 'react-error-boundary';
import { View } from 'react-native';
import { ErrorState } from '@/components/common/ErrorState';
import { createThemedStyles } from '@/theme';

function renderErrorState({ resetErrorBoundary }: FallbackProps): ReactNode {
  return (
    <ErrorState
      title="Something went wrong"
      message="Everything you saved is still in your logbook."
      onRetry={() => resetErrorBoundary()}
    />
  );
}

interface AppBackgroundProps {
  children: ReactNode;
}

/** Paints the window, and shows an error in it if anything outside a screen fails to render. */
export function AppBackground({ children }: AppBackgroundProps): ReactNode {
  const styles = useStyles();

  return (
    <View style={styles.background}>
      <ErrorBoundary fallbackRender={renderErrorState}>{children}</ErrorBoundary>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  background: { flex: 1, backgroundColor: colors.background },
}));
