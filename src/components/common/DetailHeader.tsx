import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { usePane } from '@/contexts/PaneContext';
import { useHasInlineHeader } from '@/hooks/useHasInlineHeader';
import { useAppNavigation } from '@/navigation/useAppNavigation';
import { SPACING } from '@/theme';
import { Button } from './Button';
import { ScreenHeader } from './ScreenHeader';

interface DetailHeaderProps {
  title: string;
  /** The buttons of the bar. An inline header omits them, because `DetailScreen` shows them. */
  children?: ReactNode;
}

/** The bar above a record's detail. With an inline header, only Back remains of it. */
export function DetailHeader({ title, children }: DetailHeaderProps): ReactNode {
  const hasInlineHeader = useHasInlineHeader();
  const insets = useSafeAreaInsets();
  const { canGoBack } = usePane();
  const { goBack } = useAppNavigation();

  if (!hasInlineHeader) {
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
