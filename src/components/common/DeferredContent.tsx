import { useDeferredValue, type ReactNode } from 'react';

interface DeferredContentProps {
  children: ReactNode;
}

/** Mounts `children` after the rest of the screen. For content that is not visible at first. */
export function DeferredContent({ children }: DeferredContentProps): ReactNode {
  const isMounted = useDeferredValue(true, false);
  return isMounted && children;
}
