import { useQuery } from '@tanstack/react-query';
import axios, { HttpStatusCode } from 'axios';
import type { ReactNode } from 'react';
import { AppText } from '@/components/common/AppText';
import { Card } from '@/components/common/Card';
import { Section } from '@/components/common/Section';
import { useServices } from '@/contexts/ServicesContext';

const TIMEOUT_MS = 5000;

interface SignInMail {
  recipient: string;
  code: string;
}

/** Returns null if the dev server has sent no mail since it started. */
async function fetchLastMail(apiBaseUrl: string | null): Promise<SignInMail | null> {
  if (apiBaseUrl === null) {
    throw new Error('API_BASE_URL is not set.');
  }
  const { status, data } = await axios.get<SignInMail>(`${apiBaseUrl}/dev/last-mail`, {
    timeout: TIMEOUT_MS,
    validateStatus: statusCode =>
      statusCode === HttpStatusCode.Ok || statusCode === HttpStatusCode.NotFound,
  });
  return status === HttpStatusCode.Ok ? data : null;
}

export function LastMailSection(): ReactNode {
  const { apiBaseUrl } = useServices();
  const {
    data: mail,
    isError,
    refetch,
  } = useQuery({
    queryKey: ['lastMail'],
    queryFn: () => fetchLastMail(apiBaseUrl),
    enabled: false,
  });

  function describeStatus(): string {
    if (isError) {
      return 'The dev server didn’t answer. Start it with npm run dev.';
    }
    if (mail === undefined) {
      return 'Ask for a sign-in code, then check here. The dev server also prints it.';
    }
    return mail === null ? 'No mail has been sent yet.' : `Sent to ${mail.recipient}`;
  }

  return (
    <Section
      title="Last sign-in mail"
      action={{ label: 'Check mail', onPress: () => void refetch() }}
    >
      <Card>
        {mail && !isError && (
          <AppText variant="display" isTabular selectable>
            {mail.code}
          </AppText>
        )}
        <AppText color="textSecondary">{describeStatus()}</AppText>
      </Card>
    </Section>
  );
}
