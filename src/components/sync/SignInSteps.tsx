import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useState, type ReactNode } from 'react';
import { Banner } from '@/components/common/Banner';
import { useSyncEngine } from '@/contexts/SyncContext';
import { useToast } from '@/contexts/ToastContext';
import { useIsOnline } from '@/hooks/sync/useIsOnline';
import type { SignInOutcome, SignInRefusal } from '@/hooks/sync/useSignIn';
import { useHaptics } from '@/hooks/useHaptics';
import { useAppNavigation } from '@/navigation/useAppNavigation';
import { CodeStep } from './CodeStep';
import { EmailStep } from './EmailStep';
import { RefusalStep } from './RefusalStep';

export function SignInSteps(): ReactNode {
  const engine = useSyncEngine();
  const isOnline = useIsOnline();
  const haptics = useHaptics();
  const { showToast } = useToast();
  const { goBack } = useAppNavigation();
  const [email, setEmail] = useState(() => engine.store.getState().accountEmail ?? '');
  const [step, setStep] = useState<'email' | 'code' | SignInRefusal>('email');

  function showCodeStep(recipient: string): void {
    setEmail(recipient);
    setStep('code');
  }

  function handleOutcome(outcome: SignInOutcome): void {
    if (outcome === 'signedIn' || outcome === 'proRestored') {
      haptics.playFeedback('success');
      const result = outcome === 'proRestored' ? 'Pro is restored' : 'Signed in';
      showToast({ message: `${result}. Sync is on.` });
      goBack();
    } else {
      setStep(outcome === 'mergeDeclined' ? 'email' : outcome);
    }
  }

  if (step !== 'email' && step !== 'code') {
    return <RefusalStep refusal={step} onRestart={() => setStep('email')} />;
  }

  return (
    <>
      {!isOnline && (
        <Banner
          tone="neutral"
          icon={WifiOff}
          title="You’re offline"
          message="Connect to sign in."
        />
      )}
      {step === 'email' ? (
        <EmailStep initialEmail={email} isOnline={isOnline} onCodeSent={showCodeStep} />
      ) : (
        <CodeStep
          email={email}
          isOnline={isOnline}
          onChangeEmail={() => setStep('email')}
          onComplete={handleOutcome}
        />
      )}
    </>
  );
}
