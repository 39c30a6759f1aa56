import { createContext } from 'react';

/** Tells the editor a field's label, so that it can name the field that keeps Save disabled. */
export const FieldLabelContext = createContext<((name: string, label: string) => void) | null>(
  null,
);
