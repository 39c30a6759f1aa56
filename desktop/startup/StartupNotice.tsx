import AppWindow from 'lucide-react-native/icons/app-window';
import HardDrive from 'lucide-react-native/icons/hard-drive';
import type { ComponentProps, ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { AppText } from '@/components/common/AppText';
import { BrandMark } from '@/components/common/BrandMark';
import { EmptyState } from '@/components/common/EmptyState';
import { createThemedStyles, SPACING } from '@/theme';

export type StartupProblem = 'openElsewhere' | 'storageUnavailable';

const NOTICES: Record<StartupProblem, ComponentProps<typeof EmptyState>> = {
  openElsewhere: {
    icon: AppWindow,
    title: 'Your logbook is open in another window',
    message: 'Carry on there, or close it and this window takes over straight away.',
  },
  storageUnavailable: {
    icon: HardDrive,
    tone: 'warning',
    title: 'This browser can’t store your logbook',
    message:
      'Open Nozzlebook at its https address in an up-to-date Chrome, Edge, Firefox or Safari, outside private browsing.',
  },
};

interface StartupNoticeProps {
  problem: StartupProblem;
}

/** Fills the window when the logbook cannot be opened in it. */
export function StartupNotice({ problem }: StartupNoticeProps): ReactNode {
  const styles = useStyles();

  return (
    <ScrollView role="main" style={styles.screen} contentContainerStyle={styles.content}>
      <View style={styles.brand}>
        <BrandMark size={32} />
        <AppText variant="heading">Nozzlebook</AppText>
      </View>
      <EmptyState {...NOTICES[problem]} />
    </ScrollView>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  screen: { backgroundColor: colors.background },
  content: { flexGrow: 1, paddingBottom: SPACING.xxl * 2 },
  brand: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md, padding: SPACING.xl },
}));
