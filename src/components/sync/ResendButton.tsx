import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/common/AppText';
import { Button } from '@/components/common/Button';
import { useCurrentTime } from '@/hooks/useCurrentTime';
import { MIN_TARGET_SIZE } from '@/theme';
import { MS_PER_SECOND } from '@/utils/units';

const RESEND_DELAY_SECONDS = 30;

interface ResendButtonProps {
  sentAtMs: number;
  isLoading: boolean;
  disabled: boolean;
  onPress: () => void;
}

export function ResendButton({ sentAtMs, ...buttonProps }: ResendButtonProps): ReactNode {
  const elapsedSeconds = Math.floor((useCurrentTime(MS_PER_SECOND) - sentAtMs) / MS_PER_SECOND);
  const remainingSeconds = RESEND_DELAY_SECONDS - elapsedSeconds;

  if (remainingSeconds <= 0) {
    return <Button variant="text" label="Send a new code" {...buttonProps} />;
  }

  return (
    <View style={styles.countdown}>
      <AppText color="textSecondary" align="center" isTabular>
        {`You can ask for a new code in ${remainingSeconds} s`}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  countdown: { justifyContent: 'center', minHeight: MIN_TARGET_SIZE },
});
