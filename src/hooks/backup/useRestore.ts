import { useEffect, useRef, useState } from 'react';
import { useDatabase } from '@/contexts/DatabaseContext';
import { useServices } from '@/contexts/ServicesContext';
import { useToast } from '@/contexts/ToastContext';
import { useHaptics } from '@/hooks/useHaptics';
import type { Backup } from '@/importers/backup/Backup';
import { planRestore, type RestorePlan } from '@/importers/backup/planRestore';
import { readBackup } from '@/importers/backup/readBackup';
import { restoreBackup } from '@/importers/backup/restoreBackup';
import { describeImportError } from '@/importers/ImportError';
import type { PickedFile } from '@/services/FilePicker';

export type RestoreStep = { fileName: string } & (
  | { name: 'reading' | 'restoring'; progress: number }
  | { name: 'preview'; backup: Backup; plan: RestorePlan }
  | { name: 'failed'; message: string }
);

export interface Restore {
  /** Null while no file is open. */
  step: RestoreStep | null;
  openFile: (file: PickedFile) => Promise<void>;
  confirmRestore: () => Promise<void>;
  /** Has no effect while the restore is being written. */
  closeFile: () => void;
}

export function useRestore(): Restore {
  const database = useDatabase();
  const { photoStorage } = useServices();
  const { showToast } = useToast();
  const { playFeedback } = useHaptics();
  const [step, setStep] = useState<RestoreStep | null>(null);
  const fileRef = useRef<PickedFile | null>(null);
  const isRestoringRef = useRef(false);

  function closeFile(): void {
    if (!isRestoringRef.current) {
      fileRef.current?.release().catch(console.warn);
      fileRef.current = null;
      setStep(null);
    }
  }

  useEffect(() => closeFile, []);

  async function openFile(file: PickedFile): Promise<void> {
    closeFile();
    fileRef.current = file;
    const fileName = file.name;
    // The user can close the file while it is being read.
    const showStep = (next: RestoreStep): unknown => fileRef.current === file && setStep(next);
    const showProgress = (progress: number): unknown =>
      showStep({ name: 'reading', fileName, progress });

    showProgress(0);
    try {
      const backup = await readBackup(file, showProgress);
      showStep({ name: 'preview', fileName, backup, plan: await planRestore(database, backup) });
    } catch (error) {
      const message = describeImportError(error, 'This file couldn’t be read.');
      showStep({ name: 'failed', fileName, message });
    }
  }

  async function confirmRestore(): Promise<void> {
    if (step?.name !== 'preview' || isRestoringRef.current) {
      return;
    }
    const { fileName, backup } = step;
    const onProgress = (progress: number): void =>
      setStep({ name: 'restoring', fileName, progress });

    isRestoringRef.current = true;
    onProgress(0);
    try {
      await restoreBackup({ database, photoStorage, backup, onProgress });
    } catch (error) {
      const message = describeImportError(error, 'Check that the device has free storage.');
      setStep({ name: 'failed', fileName, message });
      return;
    } finally {
      isRestoringRef.current = false;
    }
    closeFile();
    playFeedback('success');
    showToast({ message: 'Backup restored' });
  }

  return { step, openFile, confirmRestore, closeFile };
}
