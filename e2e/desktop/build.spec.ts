import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { BUILD_DIRECTORY, PREVIEW_URL } from '../support/environment';
import { expect, test } from '../support/test';

function readScripts() {
  const assetDirectory = join(BUILD_DIRECTORY, 'desktop/assets');
  return readdirSync(assetDirectory)
    .filter(fileName => fileName.endsWith('.js'))
    .map(fileName => readFileSync(join(assetDirectory, fileName), 'utf8'));
}

test('the build has no stand-in and no sample data', () => {
  const matches = readScripts().flatMap(
    script => script.match(/dev-receipt|FaultySqlDriver|Chess club/g) ?? [],
  );

  expect(matches).toEqual([]);
});

test('the content security policy blocks a request to another origin', async ({
  page,
  allowConsoleErrors,
}) => {
  allowConsoleErrors(/Content Security Policy/);
  await page.goto('/');

  const directive = await page.evaluate(
    url =>
      new Promise(resolve => {
        document.addEventListener('securitypolicyviolation', event => {
          if (event.blockedURI.startsWith(url)) {
            resolve(event.effectiveDirective);
          }
        });
        fetch(url).catch(() => undefined);
      }),
    PREVIEW_URL,
  );

  expect(directive).toBe('connect-src');
});

test('Chromium accepts the manifest', async ({ page, context }) => {
  await page.goto('/');
  const session = await context.newCDPSession(page);

  const { errors, data = '{}' } = await session.send('Page.getAppManifest');

  expect(errors).toEqual([]);
  expect(JSON.parse(data)).toMatchObject({ name: 'Nozzlebook', display: 'standalone' });
});
