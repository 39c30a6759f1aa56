import type { ReactNode } from 'react';
import { View } from 'react-native';
import { createThemedStyles } from '@/theme';

interface ScreenProps {
  header?: ReactNode;
  children: ReactNode;
}

/** A header above content that scrolls by itself, such as a `CardList`. */
export function Screen({ header, children }: ScreenProps): ReactNode {
  const styles = useStyles();

  return (
    <View style={styles.screen}>
      {header}
      {children}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
}));
