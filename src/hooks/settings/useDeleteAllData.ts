import { useDatabase } from '@/contexts/DatabaseContext';
import { useDialog } from '@/contexts/DialogContext';
import { useServices } from '@/contexts/ServicesContext';
import { useSyncEngine } from '@/contexts/SyncContext';
import { useToast } from '@/contexts/ToastContext';
import { eraseLogbook } from '@/database/eraseLogbook';
import { getLimitUsage } from '@/database/limits';
import type { LimitUsage } from '@/domain/limits';
import { useIsPro } from '@/hooks/pro/useEntitlement';
import { useAppNavigation } from '@/navigation/useAppNavigation';
import { formatCount } from '@/utils/formatNumber';

function describeRecords({ printJob, spool, printer, project, todo }: LimitUsage): string {
  return `${formatCount(printJob, 'print')}, ${formatCount(spool, 'spool')}, ${formatCount(printer, 'printer')}, ${formatCount(project, 'project')} and ${formatCount(todo, 'to-do')}`;
}

/** Returns a function that asks first, then erases this device's logbook. Pro is kept. */
export function useDeleteAllData(): () => Promise<void> {
  const database = useDatabase();
  const { photoStorage } = useServices();
  const syncEngine = useSyncEngine();
  const { choose } = useDialog();
  const { showToast } = useToast();
  const { navigate } = useAppNavigation();
  const isPro = useIsPro();

  async function deleteAllData(): Promise<void> {
    await syncEngine.signOut();
    await eraseLogbook(database);
    // The next launch removes any file that this fails to delete.
    await photoStorage
      .listPhotoIds()
      .then(photoIds => photoStorage.deletePhotos(photoIds))
      .catch(() => undefined);
    showToast({ message: 'All data deleted' });
  }

  return async () => {
    const sentences = [
      `This erases ${describeRecords(await getLimitUsage(database))} from this device, with their photos, maintenance and your cost settings. It can’t be undone.`,
      isPro && 'You keep Pro.',
      syncEngine.store.getState().accountEmail !== null &&
        'You are signed out, and the cloud copy stays until you delete your account in Sync.',
    ];
    const choice = await choose({
      title: 'Delete all data?',
      message: sentences.filter(Boolean).join(' '),
      choices: [
        { value: 'backUp', label: 'Back up first', variant: 'secondary' },
        { value: 'delete', label: 'Delete everything', variant: 'destructive' },
      ],
    });
    if (choice === 'backUp') {
      navigate('Backup');
    } else if (choice === 'delete') {
      await deleteAllData();
    }
  };
}
