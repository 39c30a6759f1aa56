import CircleArrowUp from 'lucide-react-native/icons/circle-arrow-up';
import X from 'lucide-react-native/icons/x';
import { useEffect, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { AppText } from '@/components/common/AppText';
import { Button } from '@/components/common/Button';
import { Icon } from '@/components/common/Icon';
import { IconButton } from '@/components/common/IconButton';
import { useServices } from '@/contexts/ServicesContext';
import { createThemedStyles, SPACING } from '@/theme';

interface UpdatePromptProps {
  isDeferred: boolean;
}

/** Offers a downloaded update. Installing reloads the window, so it waits while `isDeferred`. */
export function UpdatePrompt({ isDeferred }: UpdatePromptProps): ReactNode {
  const styles = useStyles();
  const { appWindow } = useServices();
  const [update, setUpdate] = useState<{ install: () => void } | null>(null);

  useEffect(() => appWindow?.subscribeToUpdate(install => setUpdate({ install })), [appWindow]);

  if (update === null || isDeferred) {
    return null;
  }

  return (
    <View role="status" style={styles.bar}>
      <Icon icon={CircleArrowUp} color="accent" />
      <AppText variant="bodyStrong" style={styles.message}>
        A new version is ready
      </AppText>
      <Button variant="text" label="Update now" onPress={() => update.install()} />
      <IconButton icon={X} label="Update later" variant="muted" onPress={() => setUpdate(null)} />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: SPACING.lg,
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
    backgroundColor: colors.elevated,
  },
  message: { flex: 1, paddingLeft: SPACING.sm },
}));
