import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/common/Button';
import type { LimitUsage } from '@/domain/limits';
import { useIsPro } from '@/hooks/pro/useEntitlement';
import { useAppNavigation } from '@/navigation/useAppNavigation';
import { SPACING } from '@/theme';
import { FirstSteps } from './FirstSteps';
import { WelcomeHero } from './WelcomeHero';

interface WelcomeProps {
  recordCounts: LimitUsage;
}

/** Home for a logbook without any record. */
export function Welcome({ recordCounts }: WelcomeProps): ReactNode {
  const { navigate } = useAppNavigation();
  const isPro = useIsPro();

  return (
    <View style={styles.column}>
      <WelcomeHero />
      <FirstSteps recordCounts={recordCounts} />
      <View style={styles.links}>
        <Button variant="text" label="Import spools" onPress={() => navigate('SpoolImport')} />
        <Button variant="text" label="Restore a backup" onPress={() => navigate('Backup')} />
        {!isPro && (
          <Button
            variant="text"
            label="Already have Pro? Sign in"
            onPress={() => navigate('SignIn')}
          />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  column: {
    flexGrow: 1,
    alignSelf: 'center',
    justifyContent: 'center',
    gap: SPACING.md,
    width: '100%',
    maxWidth: 480,
  },
  links: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center' },
});
