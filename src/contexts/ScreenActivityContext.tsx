import { useQueryClient } from '@tanstack/react-query';
import { createContext, useCallback, useContext, useEffect, useRef, type ReactNode } from 'react';
import { refetchStaleQueries } from './databaseQueries';

const IsActiveContext = createContext(true);
const GetIsActiveContext = createContext((): boolean => true);

interface ScreenActivityProviderProps {
  isActive: boolean;
  children: ReactNode;
}

/** Provides `isActive`, and makes the reads that the screen deferred while it was false. */
export function ScreenActivityProvider({
  isActive,
  children,
}: ScreenActivityProviderProps): ReactNode {
  const queryClient = useQueryClient();
  const isActiveRef = useRef(isActive);
  const getIsActive = useCallback(() => isActiveRef.current, []);

  useEffect(() => {
    isActiveRef.current = isActive;
    if (isActive) {
      refetchStaleQueries(queryClient);
    }
  }, [isActive, queryClient]);

  return (
    <GetIsActiveContext value={getIsActive}>
      <IsActiveContext value={isActive}>{children}</IsActiveContext>
    </GetIsActiveContext>
  );
}

/** False while another screen or a dialog is over the calling screen. */
export function useIsScreenActive(): boolean {
  return useContext(IsActiveContext);
}

/** Like `useIsScreenActive`, for a caller that must not render again at each navigation. */
export function useGetIsScreenActive(): () => boolean {
  return useContext(GetIsActiveContext);
}
