import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { useShortcut } from '@/hooks/useShortcut';
import { IconButton } from './IconButton';
import { ScreenHeader } from './ScreenHeader';

interface ListScreenHeaderProps {
  title: string;
  addLabel: string;
  /** Called by the add button and by the `new` shortcut. */
  onAdd: () => void;
  /** The buttons before the add button. */
  children?: ReactNode;
}

export function ListScreenHeader({
  title,
  addLabel,
  onAdd,
  children,
}: ListScreenHeaderProps): ReactNode {
  useShortcut('new', onAdd);

  return (
    <ScreenHeader title={title} variant="large">
      {children}
      <IconButton icon={Plus} label={addLabel} variant="primary" onPress={() => onAdd()} />
    </ScreenHeader>
  );
}
