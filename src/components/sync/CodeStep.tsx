import MailOpen from 'lucide-react-native/icons/mail-open';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { getApiErrorCode } from '@/api/ApiError';
import { AppText } from '@/components/common/AppText';
import { Button } from '@/components/common/Button';
import { FieldMessage } from '@/components/form/FieldMessage';
import { useServices } from '@/contexts/ServicesContext';
import { useCodeRequest, useCodeVerification, type SignInOutcome } from '@/hooks/sync/useSignIn';
import { CODE_LENGTH, CodeInput } from './CodeInput';
import { describeSignInError } from './describeSignInError';
import { ResendButton } from './ResendButton';
import { StatusHeading } from './StatusHeading';

interface CodeStepProps {
  email: string;
  isOnline: boolean;
  onChangeEmail: () => void;
  onComplete: (outcome: SignInOutcome) => void;
}

function isCodeError(error: unknown): boolean {
  const errorCode = getApiErrorCode(error);
  return errorCode === 'invalid_code' || errorCode === 'expired_code';
}

export function CodeStep({ email, isOnline, onChangeEmail, onComplete }: CodeStepProps): ReactNode {
  const { clock } = useServices();
  const [code, setCode] = useState('');
  const [sentAtMs, setSentAtMs] = useState(() => clock.getTime());
  const [error, setError] = useState<unknown>(null);
  const codeRequest = useCodeRequest();
  const verification = useCodeVerification(email);

  function submitCode(completeCode: string): void {
    setError(null);
    verification.mutate(completeCode, {
      onSuccess: onComplete,
      onError: failure => {
        setError(failure);
        setCode(isCodeError(failure) ? '' : completeCode);
      },
    });
  }

  function changeCode(nextCode: string): void {
    if (verification.isPending || nextCode === code) {
      return;
    }
    setCode(nextCode);
    setError(null);
    if (nextCode.length === CODE_LENGTH && isOnline) {
      submitCode(nextCode);
    }
  }

  function resendCode(): void {
    setError(null);
    codeRequest.mutate(email, {
      onSuccess: () => {
        setCode('');
        setSentAtMs(clock.getTime());
      },
      onError: setError,
    });
  }

  return (
    <>
      <StatusHeading icon={MailOpen} title="Check your email">
        {`We sent ${codeRequest.isSuccess ? 'a new' : 'a 6-digit'} code to\n`}
        <AppText variant="bodyStrong">{email}</AppText>
      </StatusHeading>
      <View>
        <CodeInput code={code} isInvalid={isCodeError(error)} onChangeCode={changeCode} />
        <FieldMessage
          error={error === null ? undefined : describeSignInError(error)}
          hint="It works for 10 minutes. No email? Check your spam folder."
        />
      </View>
      <Button
        label="Sign in"
        isLoading={verification.isPending}
        disabled={code.length < CODE_LENGTH || !isOnline}
        onPress={() => submitCode(code)}
      />
      <View>
        <ResendButton
          sentAtMs={sentAtMs}
          isLoading={codeRequest.isPending}
          disabled={verification.isPending || !isOnline}
          onPress={resendCode}
        />
        <Button
          variant="text"
          label="Use a different email"
          disabled={verification.isPending}
          onPress={onChangeEmail}
        />
      </View>
    </>
  );
}
