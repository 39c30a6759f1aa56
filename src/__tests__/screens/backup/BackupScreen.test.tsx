import { screen } from '@testing-library/react-native';
import { listAllSpools } from '@/database/spools/readSpools';
import { createInMemoryFile } from '../../../../test/files/createInMemoryFile';
import { exportBytes, openLogbook } from '../../../../test/files/exportLogbook';
import { renderApp } from '../../../../test/renderApp';
import { pressButton } from '../../../../test/screenActions';
import { seedPrintWithPhoto } from '../../../../test/seedPrintWithPhoto';

async function createBackupFile(kind = 'backup') {
  const logbook = await openLogbook();
  await seedPrintWithPhoto(logbook);
  return createInMemoryFile('backup.zip', await exportBytes(logbook, kind));
}

async function openBackupFile(file) {
  const app = await renderApp({ route: ['Backup'] });
  app.services.filePicker.file = file;
  await pressButton(/Restore a backup/);
  return app;
}

describe('exporting', () => {
  it.each([
    [/Export backup/, /^nozzlebook-backup-[\d-]{10}\.zip$/],
    [/All data as JSON/, /^nozzlebook-data-[\d-]{10}\.json$/],
    [/Prints as CSV/, /^nozzlebook-prints-[\d-]{10}\.csv$/],
    [/Spools as CSV/, /^nozzlebook-spools-[\d-]{10}\.csv$/],
  ])('shares a dated file from %s on the free plan', async (name, fileName) => {
    const { services } = await renderApp({ route: ['Backup'] });

    await pressButton(name);

    await screen.findByText(/exported$/);
    expect(services.fileSharing.sharedFiles).toMatchObject([
      { fileName: expect.stringMatching(fileName) },
    ]);
  });

  it('offers Retry when the file cannot be written', async () => {
    jest.spyOn(console, 'warn').mockImplementationOnce(() => {});
    const { services } = await renderApp({ route: ['Backup'] });
    jest.spyOn(services.fileSharing, 'createFile').mockRejectedValueOnce(new Error('ENOSPC'));
    await pressButton('Export backup');

    await pressButton('Retry');

    expect(await screen.findByText('Backup exported')).toBeOnTheScreen();
  });
});

describe('restoring', () => {
  it('previews the counts and changes nothing yet', async () => {
    const { database } = await openBackupFile(await createBackupFile());

    expect(await screen.findAllByText('1 to add')).toHaveLength(4);
    expect(await listAllSpools(database)).toEqual([]);
  });

  it('restores the logbook on confirmation', async () => {
    const { database } = await openBackupFile(await createBackupFile());

    await pressButton('Restore');

    await screen.findByText('Backup restored');
    expect(await listAllSpools(database)).toMatchObject([{ remainingG: 950 }]);
  });

  it('says that a second restore has nothing to add', async () => {
    await openBackupFile(await createBackupFile());
    await pressButton('Restore');
    await screen.findByText('Backup restored');

    await pressButton(/Restore a backup/);

    expect(await screen.findByText(/already has everything/)).toBeOnTheScreen();
  });

  it('warns that a JSON file has no photos', async () => {
    await openBackupFile(await createBackupFile('data'));

    expect(await screen.findByText('1 photo not in this file')).toBeOnTheScreen();
  });

  it('gives the reason for refusing a file', async () => {
    await openBackupFile(createInMemoryFile('notes.txt', 'Buy filament'));

    expect(await screen.findByText(/isn’t a Nozzlebook backup/)).toBeOnTheScreen();
  });

  it('reports a failed write', async () => {
    const { services } = await openBackupFile(await createBackupFile());
    services.photoStorage.writeError = new Error('ENOSPC');

    await pressButton('Restore');

    expect(await screen.findByText('Nothing was restored')).toBeOnTheScreen();
  });

  it('releases the file when the preview is closed', async () => {
    const file = { ...(await createBackupFile()), release: jest.fn(async () => {}) };
    await openBackupFile(file);
    await screen.findByRole('button', { name: 'Restore' });

    await pressButton('Close');

    expect(file.release).toHaveBeenCalledTimes(1);
  });
});
