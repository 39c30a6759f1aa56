import { useDatabase } from '@/contexts/DatabaseContext';
import { useDialog } from '@/contexts/DialogContext';
import { findSpoolInNumberRange, getNextSpoolNumber } from '@/database/spools/readSpools';

/**
 * Returns a function that resolves to the first number for `quantity` spools. It asks if another
 * spool has one of their numbers, and resolves to null if the user goes back to the form.
 */
export function useConfirmSpoolNumber(): (
  firstNumber: number,
  quantity: number,
) => Promise<number | null> {
  const database = useDatabase();
  const { choose } = useDialog();

  return async (firstNumber, quantity) => {
    const spool = await findSpoolInNumberRange(database, firstNumber, firstNumber + quantity - 1);
    if (spool === null) {
      return firstNumber;
    }
    const nextNumber = await getNextSpoolNumber(database);
    return choose({
      title: `#${spool.spoolNumber} is taken`,
      message: `${spool.brand} ${spool.colorName} already has that number.`,
      choices: [
        { value: nextNumber, label: `${quantity > 1 ? 'Start at' : 'Use'} #${nextNumber}` },
        { value: firstNumber, label: 'Use it twice' },
      ],
      cancelLabel: 'Keep editing',
    });
  };
}
