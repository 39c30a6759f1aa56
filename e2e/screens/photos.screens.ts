import { describeScreens } from '../support/describeScreens';
import { openPreview } from '../support/openPreview';
import { addPhotoFile, openSamplePrintWithPhotos } from '../support/photos';

describeScreens('photos', [
  { name: 'carousel', path: '/prints', prepare: openSamplePrintWithPhotos, readyText: '1 / 3' },
  {
    name: 'placeholder',
    path: '/settings',
    async prepare(page) {
      await page.getByRole('heading', { name: 'Appearance' }).waitFor();
      // A document of the same origin without the app, which would be loading the removed files.
      await page.goto('/icons/icon-192.png');
      await page.evaluate(async () => {
        const root = await navigator.storage.getDirectory();
        const logbook = await root.getDirectoryHandle('preview-sample-1');
        await logbook.removeEntry('photos', { recursive: true });
      });
      await openPreview(page, '/prints');
      await openSamplePrintWithPhotos(page);
    },
    readyText: 'This photo isn’t on this device yet',
  },
  {
    name: 'viewer',
    path: '/prints',
    async prepare(page) {
      await openSamplePrintWithPhotos(page);
      await page.getByRole('button', { name: 'View photo 1 of 3' }).click();
    },
    readyText: 'Photo 1 of 3',
  },
  {
    name: 'field',
    path: '/prints',
    async prepare(page) {
      await openSamplePrintWithPhotos(page);
      await page.getByRole('button', { name: 'Edit', exact: true }).click();
      await page.getByRole('button', { name: 'Add photo' }).scrollIntoViewIfNeeded();
    },
    readyText: '3 of 10',
  },
  {
    name: 'denied',
    path: '/prints/edit',
    query: { scenario: 'empty', denied: 'photoLibrary' },
    prepare: page => page.getByRole('button', { name: 'Add photo' }).click(),
    readyText: 'Photo access is off',
  },
  {
    name: 'unreadable',
    path: '/prints/edit',
    query: { scenario: 'empty' },
    prepare: page => addPhotoFile(page, 'photo.jpg', Buffer.from('not an image')),
    readyText: /Couldn’t add the photo/,
  },
]);
