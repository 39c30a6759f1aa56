import type { ReactNode } from 'react';
import { Button } from '@/components/common/Button';
import { useCurrentTime } from '@/hooks/useCurrentTime';
import { MS_PER_SECOND } from '@/utils/units';

const RESEND_DELAY_SECONDS = 30;

interface ResendButtonProps {
  sentAtMs: number;
  isLoading: boolean;
  disabled: boolean;
  onPress: () => void;
}

export function ResendButton({ sentAtMs, disabled, ...buttonProps }: ResendButtonProps): ReactNode {
  const elapsedSeconds = Math.floor((useCurrentTime(MS_PER_SECOND) - sentAtMs) / MS_PER_SECOND);
  const remainingSeconds = RESEND_DELAY_SECONDS - elapsedSeconds;
  const isWaiting = remainingSeconds > 0;
  return (
    <Button
      variant="text"
      label={isWaiting ? `Send a new code in ${remainingSeconds} s` : 'Send a new code'}
      disabled={disabled || isWaiting}
      {...buttonProps}
    />
  );
}
