import { screen, waitFor } from '@testing-library/react-native';
import type { Database } from '@/database/Database';
import { listPrintPhotos } from '@/database/photos/readPhotos';
import { createPrintJob, deletePrintJob } from '@/database/printJobs/writePrintJobs';
import type { RouteName } from '@/navigation/types';
import { createId } from '@/utils/ids';
import { createTestServices } from '../../../test/createTestServices';
import { buildPrintJobInput, seedPrinter, seedSpool } from '../../../test/factories';
import { createInMemoryFile } from '../../../test/files/createInMemoryFile';
import { DESKTOP_WIDTH, renderApp, resizeWindow } from '../../../test/renderApp';
import { pressButton } from '../../../test/screenActions';

type App = Awaited<ReturnType<typeof renderPrint>>;

/** Opens `routeName` for a print that has `photoCount` photos. */
function renderPrint(routeName: RouteName, photoCount = 0, services = createTestServices()) {
  async function seed(database: Database) {
    const photoIds = Array.from({ length: photoCount }, createId);
    photoIds.forEach(id => services.photoStorage.photos.set(id, new Uint8Array()));
    const photos = photoIds.map(id => ({ id, width: 1600, height: 1200 }));
    const input = buildPrintJobInput({
      printer: await seedPrinter(database),
      spool: await seedSpool(database),
    });
    const { id } = await createPrintJob(database, input, {
      photoChanges: { photos, removedPhotoIds: [] },
    });
    return { printJobId: id, photoIds };
  }

  return renderApp({ seed, services, route: ({ printJobId }) => [routeName, { printJobId }] });
}

async function addPhoto(sourceLabel = 'Choose from library') {
  await pressButton('Add photo');
  await pressButton(sourceLabel);
}

/** Saves the editor and returns the ids of the print's photos. */
async function savePrint(app: App) {
  await pressButton('Save');
  await screen.findByRole('button', { name: 'Edit' });
  const photos = await listPrintPhotos(app.database, app.seeded.printJobId);
  return photos.map(photo => photo.id);
}

function createDroppedFile(mimeType: string, overrides = {}) {
  return Object.assign(createInMemoryFile('photo', 'pixels'), { mimeType, ...overrides });
}

describe('permissions', () => {
  it('acceptance check 12: with photo permission denied, Add photo explains and links to settings', async () => {
    const app = await renderPrint('PrintEditor');
    app.services.permissions.statuses.photoLibrary = 'denied';

    await pressButton('Add photo');
    expect(await screen.findByText(/needs access to add the photos you choose/)).toBeOnTheScreen();
    await pressButton('Open settings');

    await waitFor(() => expect(app.services.permissions.openSettingsCount).toBe(1));
    expect(screen.getByDisplayValue('Spiral planter')).toBeOnTheScreen();
  });

  it('offers the camera when only the library is denied', async () => {
    const app = await renderPrint('PrintEditor');
    app.services.permissions.statuses.photoLibrary = 'denied';

    await addPhoto('Take photo');

    expect(await screen.findByText('1 of 10')).toBeOnTheScreen();
  });

  it('explains a denied camera', async () => {
    const app = await renderPrint('PrintEditor');
    app.services.permissions.statuses.camera = 'denied';

    await addPhoto('Take photo');

    expect(await screen.findByText('Camera access is off')).toBeOnTheScreen();
  });
});

describe('editing', () => {
  it('saves an added photo with its file', async () => {
    const app = await renderPrint('PrintEditor');
    await addPhoto();
    await screen.findByText('1 of 10');

    const savedIds = await savePrint(app);

    expect(savedIds).toHaveLength(1);
    expect(await app.services.photoStorage.listPhotoIds()).toEqual(savedIds);
  });

  it('saves the chosen cover first', async () => {
    const app = await renderPrint('PrintEditor', 3);
    const [first, second, third] = app.seeded.photoIds;

    await pressButton('Photo 3');
    await pressButton('Use as cover');

    expect(await savePrint(app)).toEqual([third, first, second]);
  });

  it('removes a photo', async () => {
    const app = await renderPrint('PrintEditor', 2);

    await pressButton('Cover photo');
    await pressButton('Remove photo');

    expect(await savePrint(app)).toEqual([app.seeded.photoIds[1]]);
  });

  it('offers no Add photo at 10 photos', async () => {
    await renderPrint('PrintEditor', 10);
    await screen.findByText('10 of 10');

    expect(screen.queryByRole('button', { name: 'Add photo' })).toBeNull();
  });

  it('reports a full disk and keeps the draft', async () => {
    const app = await renderPrint('PrintEditor', 1);
    app.services.photoStorage.writeError = new Error('ENOSPC');

    await addPhoto();

    expect(await screen.findByText(/Couldn’t add the photo/)).toBeOnTheScreen();
    expect(screen.getByText('1 of 10')).toBeOnTheScreen();
  });

  it('keeps the file of a draft photo when the window is resized', async () => {
    const app = await renderPrint('PrintEditor');
    await addPhoto();
    await screen.findByText('1 of 10');

    resizeWindow(DESKTOP_WIDTH);
    await savePrint(app);

    expect(await app.services.photoStorage.listPhotoIds()).toHaveLength(1);
  });
});

describe('dropping files', () => {
  it('adds only as many images as fit', async () => {
    const { services } = await renderPrint('PrintEditor', 9);
    await screen.findByText('9 of 10');

    services.fileDrop.dropFiles([createDroppedFile('image/png'), createDroppedFile('image/jpeg')]);

    expect(await screen.findByText('10 of 10')).toBeOnTheScreen();
    expect(screen.getByText('A print can have up to 10 photos.')).toBeOnTheScreen();
  });

  it('refuses an image above 50 MB', async () => {
    const { services } = await renderPrint('PrintEditor', 1);
    await screen.findByText('1 of 10');

    services.fileDrop.dropFiles([createDroppedFile('image/tiff', { sizeBytes: 60_000_000 })]);

    expect(await screen.findByText('Photos can be up to 50 MB.')).toBeOnTheScreen();
  });
});

describe('cleanup', () => {
  it('deletes only the new files when an edit is discarded', async () => {
    const app = await renderPrint('PrintEditor', 1);
    await addPhoto();
    await screen.findByText('2 of 10');

    await pressButton('Cancel');
    await pressButton('Discard');

    await waitFor(async () =>
      expect(await app.services.photoStorage.listPhotoIds()).toEqual(app.seeded.photoIds),
    );
  });

  it("deletes a crashed edit's file at launch, and keeps those that Undo needs", async () => {
    const { services, database, seeded, restartApp } = await renderPrint('PrintDetail', 1);
    await deletePrintJob(database, seeded.printJobId);
    services.photoStorage.photos.set(createId(), new Uint8Array());

    await restartApp();

    await waitFor(async () =>
      expect(await services.photoStorage.listPhotoIds()).toEqual(seeded.photoIds),
    );
  });
});

describe('viewing', () => {
  it('opens the viewer from the carousel', async () => {
    await renderPrint('PrintDetail', 2);

    await pressButton('View photo 1 of 2');

    expect(await screen.findByRole('heading', { name: 'Photo 1 of 2' })).toBeOnTheScreen();
  });

  it('shows the photo whose thumbnail is pressed', async () => {
    const { user } = await renderPrint('PhotoViewer', 3);

    await user.press(await screen.findByRole('tab', { name: 'Photo 3' }));

    expect(await screen.findByRole('heading', { name: 'Photo 3 of 3' })).toBeOnTheScreen();
  });

  it('says when a synced photo has not downloaded', async () => {
    const services = createTestServices();
    services.photoStorage.getPhotoUri = () => Promise.reject(new Error('No file.'));

    await renderPrint('PrintDetail', 1, services);

    expect(await screen.findByText('This photo isn’t on this device yet')).toBeOnTheScreen();
  });

  it('says when the print has no photo left', async () => {
    await renderPrint('PhotoViewer', 0);

    expect(await screen.findByText('This photo no longer exists')).toBeOnTheScreen();
  });
});
