import { resolve } from 'node:path';
import { defineConfig } from '@playwright/test';
import which from 'which';
import { PHONE_VIEWPORT, PREVIEW_URL, PROJECT_DIRECTORY } from './environment';
import { getWebServers } from './webServers';

/** The settings that the tests and the screenshots share. */
export const baseConfig = defineConfig({
  outputDir: resolve(PROJECT_DIRECTORY, 'test-results'),
  fullyParallel: true,
  forbidOnly: process.env.CI !== undefined,
  reporter: 'list',
  timeout: 90_000,
  expect: { timeout: 15_000 },
  webServer: getWebServers(),
  use: {
    baseURL: PREVIEW_URL,
    viewport: PHONE_VIEWPORT,
    locale: 'en-GB',
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
    contextOptions: { reducedMotion: 'reduce' },
    launchOptions: { executablePath: findChromium(), args: ['--disable-gpu'] },
  },
});

/** The headless shell comes first, because it opens a page about three times as fast. */
export function findChromium() {
  const executablePath = [
    'chromium-headless-shell',
    'chromium',
    'chromium-browser',
    'google-chrome',
  ]
    .map(name => which.sync(name, { nothrow: true }))
    .find(path => path !== null);
  if (!executablePath) {
    throw new Error('PATH has no chromium, chromium-browser or google-chrome.');
  }
  return executablePath;
}
