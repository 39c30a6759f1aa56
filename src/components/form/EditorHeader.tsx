import type { ReactNode } from 'react';
import { Button } from '@/components/common/Button';
import { HeaderBar } from '@/components/common/HeaderBar';
import { usePane } from '@/contexts/PaneContext';
import { useAppNavigation } from '@/navigation/useAppNavigation';

interface EditorHeaderProps {
  title: string;
}

export function EditorHeader({ title }: EditorHeaderProps): ReactNode {
  const { goBack } = useAppNavigation();

  return (
    <HeaderBar
      title={title}
      isInDialog={usePane().kind === 'dialog'}
      leading={<Button variant="text" label="Cancel" onPress={() => goBack()} />}
    />
  );
}
