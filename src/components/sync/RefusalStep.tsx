import UserX from 'lucide-react-native/icons/user-x';
import type { ReactNode } from 'react';
import { Button } from '@/components/common/Button';
import { useUpgrade } from '@/contexts/UpgradeContext';
import { useIsPro } from '@/hooks/pro/useEntitlement';
import type { SignInRefusal } from '@/hooks/sync/useSignIn';
import { StatusHeading } from './StatusHeading';

const TEXTS: Record<SignInRefusal, { title: string; message: string }> = {
  noPro: {
    title: 'This account doesn’t have Pro',
    message:
      'On the device where you bought Pro, sign in from Settings first. Then use the same email here.',
  },
  receiptClaimed: {
    title: 'Your Pro is on another account',
    message: 'A purchase syncs with one account. Sign in with the email that you used first.',
  },
  receiptInvalid: {
    title: 'The store didn’t confirm Pro',
    message: 'Use Restore purchase in Settings, then sign in again.',
  },
};

interface RefusalStepProps {
  refusal: SignInRefusal;
  onRestart: () => void;
}

export function RefusalStep({ refusal, onRestart }: RefusalStepProps): ReactNode {
  const isPro = useIsPro();
  const { showUpgrade } = useUpgrade();
  const { title, message } = TEXTS[refusal];

  async function offerPro(): Promise<void> {
    if (await showUpgrade()) {
      onRestart();
    }
  }

  return (
    <>
      <StatusHeading icon={UserX} tone="warning" title={title}>
        {message}
      </StatusHeading>
      <Button label="Try another email" onPress={onRestart} />
      {!isPro && <Button variant="text" label="See Pro" onPress={() => void offerPro()} />}
    </>
  );
}
