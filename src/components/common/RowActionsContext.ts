import { createContext } from 'react';
import type { TouchableProps } from './Touchable';

export type RowActionProps = Pick<
  TouchableProps,
  'accessibilityActions' | 'onAccessibilityAction' | 'onLongPress' | 'disabled'
>;

/** Passes a `SwipeableRow`'s actions to the row's own control, where screen readers find them. */
export const RowActionsContext = createContext<RowActionProps>({});
