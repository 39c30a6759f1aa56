import { describeScreens } from '../support/describeScreens';
import { openPreview } from '../support/openPreview';

describeScreens('startup', [
  {
    name: 'open-elsewhere',
    path: '/',
    query: { scenario: 'empty' },
    prepare: async page => {
      await page.goto('about:blank');
      const otherPage = await page.context().newPage();
      await openPreview(otherPage);
      await openPreview(page);
    },
    readyText: 'Your logbook is open in another window',
  },
  {
    name: 'storage-unavailable',
    path: '/',
    query: { scenario: 'empty' },
    prepare: async page => {
      await page.addInitScript(() =>
        Reflect.deleteProperty(StorageManager.prototype, 'getDirectory'),
      );
      await page.reload();
    },
    readyText: 'This browser can’t store your logbook',
  },
]);
