import { createContext } from 'react';

/** What Enter in a one-line field calls. Null without a desktop keyboard, where it only blurs. */
export const SubmitFormContext = createContext<(() => void) | null>(null);
