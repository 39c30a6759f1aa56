import { appendFile, cp } from 'node:fs/promises';
import { join } from 'node:path';
import { BUILD_DIRECTORY } from '../support/environment';
import { clickButton, fillFields, saveEditor } from '../support/logbookActions';
import { test as baseTest, expect } from '../support/test';

/** Serves a copy of the build, so that changing it does not update the other tests' windows. */
const test = baseTest.extend<{ site: { url: string; directory: string } }>({
  site: async ({ browserName }, provide, testInfo) => {
    const directory = testInfo.outputPath(browserName, 'site');
    await cp(join(BUILD_DIRECTORY, 'desktop'), directory, { recursive: true });
    const { preview } = await import('vite');
    const server = await preview({
      configFile: false,
      build: { outDir: directory },
      preview: { port: 0 },
    });
    await provide({ url: server.resolvedUrls?.local[0] ?? '', directory });
    await server.close();
  },
});

test('an update waits for the open draft, and keeps the logbook', async ({ page, site }) => {
  await page.goto(`${site.url}to-dos/edit`);
  await page.evaluate(() => navigator.serviceWorker.ready);
  await page.reload();
  await fillFields(page, { Title: 'Dice tower' });

  await appendFile(join(site.directory, 'sw.js'), '\n// next version');
  await page.evaluate(async () => void (await (await navigator.serviceWorker.ready).update()));
  await expect
    .poll(() => page.evaluate(async () => (await navigator.serviceWorker.ready).waiting?.state))
    .toBe('installed');
  await expect(page.getByText('A new version is ready')).toBeHidden();
  await saveEditor(page);
  await Promise.all([page.waitForEvent('load'), clickButton(page, 'Update now')]);

  await expect(page.getByRole('heading', { name: 'Dice tower' })).toBeVisible();
  await expect(page.getByText('A new version is ready')).toBeHidden();
});
