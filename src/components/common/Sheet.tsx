import type { ReactNode } from 'react';
import { Overlay } from './Overlay';
import { SheetPanel, type SheetPanelProps } from './SheetPanel';

interface SheetProps extends SheetPanelProps {
  isOpen: boolean;
}

/** A bottom sheet, or a centred dialog in the wide layout. Its content mounts only while open. */
export function Sheet({ isOpen, ...panelProps }: SheetProps): ReactNode {
  return (
    isOpen && (
      <Overlay label={panelProps.title} onClose={panelProps.onClose}>
        <SheetPanel {...panelProps} />
      </Overlay>
    )
  );
}
