import { defineConfig } from '@playwright/test';
import { baseConfig } from '../support/baseConfig';
import type { ScreenOptions } from '../support/describeScreens';

export default defineConfig<ScreenOptions>({
  ...baseConfig,
  testDir: '../screens',
  testMatch: '*.screens.ts',
  use: { ...baseConfig.use, colorScheme: 'dark', screenAction: 'capture' },
});
