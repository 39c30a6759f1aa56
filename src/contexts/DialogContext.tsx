import { createContext, useMemo, useRef, useState, type ReactNode } from 'react';
import { Portal } from 'react-native-paper';
import { ChoiceDialog, type ChoiceOptions } from '@/components/common/ChoiceDialog';
import { useRequiredContext } from './useRequiredContext';

interface ConfirmOptions extends Omit<ChoiceOptions<never>, 'choices'> {
  confirmLabel: string;
  isDestructive?: boolean;
}

interface Dialogs {
  /** Resolves to the chosen value, or to null if the user cancels. */
  choose: <const Value>(options: ChoiceOptions<Value>) => Promise<Value | null>;
  confirm: (options: ConfirmOptions) => Promise<boolean>;
}

const DialogContext = createContext<Dialogs | null>(null);

interface DialogProviderProps {
  children: ReactNode;
}

/** Also hosts the portals of sheets, so that their content can open dialogs and toasts. */
export function DialogProvider({ children }: DialogProviderProps): ReactNode {
  const [dialog, setDialog] = useState<ReactNode>(null);
  const cancelOpenDialog = useRef<(() => void) | null>(null);

  const dialogs = useMemo<Dialogs>(() => {
    function choose<Value>(options: ChoiceOptions<Value>): Promise<Value | null> {
      cancelOpenDialog.current?.();
      return new Promise(resolve => {
        function closeDialog(value: Value | null): void {
          setDialog(null);
          resolve(value);
        }

        cancelOpenDialog.current = () => resolve(null);
        setDialog(<ChoiceDialog {...options} onChoose={closeDialog} />);
      });
    }

    async function confirm({
      confirmLabel,
      isDestructive,
      ...options
    }: ConfirmOptions): Promise<boolean> {
      const variant = isDestructive ? 'destructive' : 'primary';
      const choice = await choose({
        ...options,
        choices: [{ value: true, label: confirmLabel, variant }],
      });
      return choice === true;
    }

    return { choose, confirm };
  }, []);

  return (
    <DialogContext value={dialogs}>
      <Portal.Host>
        {children}
        {dialog}
      </Portal.Host>
    </DialogContext>
  );
}

export function useDialog(): Dialogs {
  return useRequiredContext(DialogContext, 'DialogProvider');
}
