import { defineConfig } from '@playwright/test';
import { baseConfig } from '../support/baseConfig';
import type { ScreenOptions } from '../support/describeScreens';
import { DESKTOP_VIEWPORT, PHONE_VIEWPORT } from '../support/environment';

const VIEWPORTS = [
  { width: 320, height: 640 },
  PHONE_VIEWPORT,
  { width: 768, height: 1024 },
  DESKTOP_VIEWPORT,
  { width: 1920, height: 1080 },
];

const COLOR_SCHEMES = ['dark', 'light'] as const;

export default defineConfig<ScreenOptions>({
  ...baseConfig,
  testDir: '../screens',
  testMatch: '*.screens.ts',
  projects: VIEWPORTS.flatMap(viewport =>
    COLOR_SCHEMES.map(colorScheme => ({
      name: `${viewport.width}-${colorScheme}`,
      use: { viewport, colorScheme, screenAction: 'capture' as const },
    })),
  ),
});
