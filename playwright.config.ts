import { defineConfig } from '@playwright/test';
import { baseConfig } from './e2e/support/baseConfig';
import { DESKTOP_URL, DESKTOP_VIEWPORT } from './e2e/support/environment';

const SCREEN_LISTS = { testDir: 'e2e/screens', testMatch: '*.screens.ts' };

export default defineConfig({
  ...baseConfig,
  projects: [
    { name: 'phone', testDir: 'e2e', testMatch: '*.spec.ts', testIgnore: '**/e2e/desktop/**' },
    {
      name: 'desktop',
      testDir: 'e2e/desktop',
      use: { baseURL: DESKTOP_URL, viewport: DESKTOP_VIEWPORT },
    },
    { name: 'accessibility-phone', ...SCREEN_LISTS, use: { colorScheme: 'dark' } },
    {
      name: 'accessibility-desktop',
      ...SCREEN_LISTS,
      use: { colorScheme: 'light', viewport: DESKTOP_VIEWPORT },
    },
  ],
});
