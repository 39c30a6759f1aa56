import { useDeferredValue, type ReactNode } from 'react';

interface DeferredContentProps {
  children: ReactNode;
}

/** Mounts `children` after the rest of the screen. For content that starts out of view on a phone. */
export function DeferredContent({ children }: DeferredContentProps): ReactNode {
  const isMounted = useDeferredValue(true, false);
  return isMounted && children;
}
