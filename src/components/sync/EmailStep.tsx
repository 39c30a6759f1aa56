import MonitorSmartphone from 'lucide-react-native/icons/monitor-smartphone';
import type { ReactNode } from 'react';
import { z } from 'zod';
import { AppText } from '@/components/common/AppText';
import { Button } from '@/components/common/Button';
import { TextField } from '@/components/form/TextField';
import { useEditorForm } from '@/components/form/useEditorForm';
import { useIsPro } from '@/hooks/pro/useEntitlement';
import { useCodeRequest } from '@/hooks/sync/useSignIn';
import { describeSignInError } from './describeSignInError';
import { StatusHeading } from './StatusHeading';

const EMAIL_MESSAGE = 'Enter an email address, like name@example.com';
const emailFormSchema = z.object({
  email: z
    .string()
    .trim()
    .toLowerCase()
    .pipe(z.email({ pattern: z.regexes.unicodeEmail, message: EMAIL_MESSAGE })),
});

interface EmailStepProps {
  initialEmail: string;
  isOnline: boolean;
  onCodeSent: (email: string) => void;
}

export function EmailStep({ initialEmail, isOnline, onCodeSent }: EmailStepProps): ReactNode {
  const isPro = useIsPro();
  const form = useEditorForm(emailFormSchema, { email: initialEmail });
  const codeRequest = useCodeRequest();

  const sendCode = form.handleSubmit(({ email }) => {
    if (isOnline && !codeRequest.isPending) {
      codeRequest.mutate(email, {
        onSuccess: () => onCodeSent(email),
        onError: error => form.setError('email', { message: describeSignInError(error) }),
      });
    }
  });

  return (
    <>
      <StatusHeading
        icon={MonitorSmartphone}
        title={isPro ? 'One logbook, everywhere' : 'Bring Pro to this device'}
      >
        {isPro
          ? 'Use the same email on each device. We’ll send you a code, so there’s no password.'
          : 'Enter the email you sync with on your other device, and we’ll send you a code.'}
      </StatusHeading>
      <TextField
        control={form.control}
        name="email"
        label="Email"
        placeholder="name@example.com"
        autoFocus
        autoCapitalize="none"
        autoComplete="email"
        autoCorrect={false}
        inputMode="email"
        returnKeyType="send"
        submitBehavior="submit"
        onSubmitEditing={() => void sendCode()}
      />
      <Button
        label="Send code"
        isLoading={codeRequest.isPending}
        disabled={!isOnline}
        onPress={() => void sendCode()}
      />
      <AppText variant="caption" color="textSecondary" align="center">
        Your email is only used to sign you in.
      </AppText>
    </>
  );
}
