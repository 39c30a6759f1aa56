import type { ReactNode } from 'react';

import { ScreenHeader } from '@/components/common/ScreenHeader';

export function SignInScreen(): ReactNode {
  return <ScreenHeader title="SignIn" />;
}
