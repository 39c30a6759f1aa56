import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { usePane } from '@/contexts/PaneContext';
import { useIsWideDetailPane } from '@/hooks/useIsWideDetailPane';
import { useAppNavigation } from '@/navigation/useAppNavigation';
import { SPACING } from '@/theme';
import { Button } from './Button';
import { ScreenHeader } from './ScreenHeader';

interface DetailHeaderProps {
  title: string;
  /** The buttons of the bar. In a wide pane, `DetailScreen` shows its own instead. */
  children?: ReactNode;
}

/** The bar above a record's detail. In a wide pane, only Back remains of it. */
export function DetailHeader({ title, children }: DetailHeaderProps): ReactNode {
  const isWidePane = useIsWideDetailPane();
  const insets = useSafeAreaInsets();
  const { canGoBack } = usePane();
  const { goBack } = useAppNavigation();

  if (!isWidePane) {
    return <ScreenHeader title={title}>{children}</ScreenHeader>;
  }

  return (
    <View style={{ paddingTop: insets.top }}>
      {canGoBack && (
        <Button
          variant="text"
          icon={ChevronLeft}
          label="Back"
          onPress={() => goBack()}
          style={styles.back}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  back: { alignSelf: 'flex-start', marginTop: SPACING.sm, marginLeft: SPACING.xs },
});
