import { useEffect, useState } from 'react';
import { useServices } from '@/contexts/ServicesContext';

export function useIsOnline(): boolean {
  const { networkMonitor } = useServices();
  const [isOnline, setIsOnline] = useState(true);
  useEffect(() => networkMonitor.subscribe(setIsOnline), [networkMonitor]);
  return isOnline;
}
