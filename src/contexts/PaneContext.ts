import { createContext, useContext } from 'react';

export interface Pane {
  /** `full` fills the content area. `list`, `detail` and `dialog` exist only in the wide layout. */
  kind: 'full' | 'list' | 'detail' | 'dialog';
  /** Whether the screen's header needs a back or close button. */
  canGoBack: boolean;
  /** In a `list` pane, the id of the record that is open beside it. */
  selectedRecordId: string | null;
}

export const PaneContext = createContext<Pane>({
  kind: 'full',
  canGoBack: false,
  selectedRecordId: null,
});

/** Describes where the calling screen is displayed. */
export function usePane(): Pane {
  return useContext(PaneContext);
}
