import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactNode } from 'react';
import { KeyboardAvoidingView, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Screen } from '@/components/common/Screen';
import { EditorHeader } from '@/components/form/EditorHeader';
import { FormScrollView } from '@/components/form/FormScrollView';
import { SignInSteps } from '@/components/sync/SignInSteps';
import { StatusHeading } from '@/components/sync/StatusHeading';
import { useSyncEngine } from '@/contexts/SyncContext';
import { SPACING } from '@/theme';

export function SignInScreen(): ReactNode {
  const { server } = useSyncEngine();
  const paddingBottom = SPACING.xl + useSafeAreaInsets().bottom;

  return (
    <KeyboardAvoidingView behavior="padding" style={styles.screen}>
      <Screen header={<EditorHeader title="Sign in" />}>
        <FormScrollView contentContainerStyle={[styles.content, { paddingBottom }]}>
          {server === null ? (
            <StatusHeading icon={CloudOff} tone="neutral" title="Sync isn’t available here">
              This copy of Nozzlebook has no sync server. To move your logbook to another device,
              use a backup.
            </StatusHeading>
          ) : (
            <SignInSteps />
          )}
        </FormScrollView>
      </Screen>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  content: {
    alignSelf: 'center',
    gap: SPACING.lg,
    width: '100%',
    maxWidth: 420,
    paddingHorizontal: SPACING.lg,
    paddingTop: SPACING.xl,
  },
});
