import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/common/AppText';
import { Button } from '@/components/common/Button';
import { Card } from '@/components/common/Card';
import { useRunAction } from '@/hooks/useRunAction';
import { SPACING } from '@/theme';

interface NotificationOfferProps {
  onAnswer: (isAccepted: boolean) => Promise<void>;
}

/** Comes before the system's prompt, which can be shown only once. */
export function NotificationOffer({ onAnswer }: NotificationOfferProps): ReactNode {
  const runAction = useRunAction();

  return (
    <Card>
      <View>
        <AppText variant="bodyStrong">Know when to reorder</AppText>
        <AppText variant="caption" color="textSecondary">
          Get one notification when a spool without a spare is running out.
        </AppText>
      </View>
      <View style={styles.buttons}>
        <Button
          variant="secondary"
          label="No thanks"
          onPress={() => runAction(() => onAnswer(false))}
          style={styles.button}
        />
        <Button
          variant="tonal"
          label="Notify me"
          onPress={() => runAction(() => onAnswer(true))}
          style={styles.button}
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm, marginTop: SPACING.xs },
  button: { flexGrow: 1 },
});
