import Ellipsis from 'lucide-react-native/icons/ellipsis';
import { useState, type ReactNode } from 'react';
import { ActionSheet, type MenuAction } from './ActionSheet';
import { IconButton } from './IconButton';

interface ActionMenuProps {
  title: string;
  actions: readonly MenuAction[];
  variant?: 'plain' | 'secondary';
}

/** A "More actions" button for a header, and the sheet that it opens. */
export function ActionMenu({ title, actions, variant }: ActionMenuProps): ReactNode {
  const [isOpen, setIsOpen] = useState(false);

  return (
    <>
      <IconButton
        icon={Ellipsis}
        label="More actions"
        variant={variant}
        onPress={() => setIsOpen(true)}
      />
      <ActionSheet
        isOpen={isOpen}
        title={title}
        actions={actions}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}
