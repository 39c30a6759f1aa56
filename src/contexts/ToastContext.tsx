import { createContext, useCallback, useMemo, useState, type ReactNode } from 'react';
import { Toast, type ToastOptions } from '@/components/common/Toast';
import { useRequiredContext } from './useRequiredContext';

interface Toasts {
  /** Shows a toast in place of the current one. */
  showToast: (options: ToastOptions) => void;
}

const ToastContext = createContext<Toasts | null>(null);

/** The toast to draw, which `ToastOutlet` places. */
export const CurrentToastContext = createContext<ReactNode>(null);

interface ToastProviderProps {
  children: ReactNode;
}

export function ToastProvider({ children }: ToastProviderProps): ReactNode {
  const [toast, setToast] = useState<(ToastOptions & { id: number }) | null>(null);
  const dismissToast = useCallback(() => setToast(null), []);
  const toasts = useMemo<Toasts>(
    () => ({
      showToast: options => setToast(previous => ({ ...options, id: (previous?.id ?? 0) + 1 })),
    }),
    [],
  );

  return (
    <ToastContext value={toasts}>
      <CurrentToastContext
        value={toast && <Toast key={toast.id} {...toast} onDismiss={dismissToast} />}
      >
        {children}
      </CurrentToastContext>
    </ToastContext>
  );
}

export function useToast(): Toasts {
  return useRequiredContext(ToastContext, 'ToastProvider');
}
