import LogOut from 'lucide-react-native/icons/log-out';
import Mail from 'lucide-react-native/icons/mail';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { ListCard } from '@/components/common/ListCard';
import { ListRow } from '@/components/common/ListRow';
import { Section } from '@/components/common/Section';
import { useAccountActions } from '@/hooks/sync/useAccountActions';

interface AccountSectionProps {
  email: string;
}

export function AccountSection({ email }: AccountSectionProps): ReactNode {
  const { isDeleting, confirmSignOut, confirmAccountDeletion } = useAccountActions();

  return (
    <Section title="Account">
      <ListCard>
        <ListRow icon={Mail} title={email} />
        <ListRow
          icon={LogOut}
          title="Sign out"
          disabled={isDeleting}
          onPress={() => void confirmSignOut()}
        />
        <ListRow
          icon={Trash}
          tone="error"
          title={isDeleting ? 'Deleting…' : 'Delete account and cloud copy'}
          disabled={isDeleting}
          onPress={() => void confirmAccountDeletion()}
        />
      </ListCard>
    </Section>
  );
}
