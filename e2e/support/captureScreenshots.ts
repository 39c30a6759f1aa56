import { resolve } from 'node:path';
import type { Page } from '@playwright/test';
import { DESKTOP_VIEWPORT, PHONE_VIEWPORT, PROJECT_DIRECTORY } from './environment';

const VIEWPORTS = [
  PHONE_VIEWPORT,
  { width: 320, height: 640 },
  { width: 768, height: 1024 },
  DESKTOP_VIEWPORT,
  { width: 1920, height: 1080 },
];
const COLOR_SCHEMES = ['dark', 'light'] as const;
const MAX_FULL_HEIGHT = 2400;

const VARIANTS = VIEWPORTS.flatMap(viewport =>
  COLOR_SCHEMES.map(colorScheme => ({
    name: `${viewport.width}-${colorScheme}`,
    viewport,
    colorScheme,
  })),
);

/** Returns the variants in `SCREENSHOT_VARIANTS`, a comma-separated list such as `390-dark`. */
function getSelectedVariants() {
  const selectedNames = process.env.SCREENSHOT_VARIANTS?.split(',');
  return VARIANTS.filter(({ name }) => selectedNames?.includes(name) ?? true);
}

/** Waits for a resize to reach `onLayout`, and for the render that `onLayout` causes. */
async function waitForLayout(page: Page) {
  await page.evaluate(async () => {
    for (let frameIndex = 0; frameIndex < 5; frameIndex += 1) {
      await new Promise(requestAnimationFrame);
    }
  });
}

/** Returns the largest height, in pixels, that a visible scroll view of the top layer hides. */
function getOverflowHeight(page: Page) {
  return page.evaluate(() => {
    const overflowHeights = [...document.querySelectorAll('div')]
      .filter(element => getComputedStyle(element).overflowY === 'auto')
      .filter(element => !element.closest('[inert], [aria-hidden="true"]'))
      .map(element => element.scrollHeight - element.clientHeight);
    return Math.max(0, ...overflowHeights);
  });
}

/**
 * Saves the page as `screenshots/<variant>/<title>.png` for each selected variant. With
 * `SCREENSHOT_FULL_HEIGHT` set, the window grows to show what would otherwise need scrolling.
 */
export async function captureScreenshots(page: Page, title: string) {
  for (const { name, viewport, colorScheme } of getSelectedVariants()) {
    await page.emulateMedia({ colorScheme });
    await page.setViewportSize(viewport);
    await waitForLayout(page);

    if (process.env.SCREENSHOT_FULL_HEIGHT !== undefined) {
      const height = Math.min(viewport.height + (await getOverflowHeight(page)), MAX_FULL_HEIGHT);
      await page.setViewportSize({ ...viewport, height });
      await waitForLayout(page);
    }

    const path = resolve(PROJECT_DIRECTORY, 'screenshots', name, `${title}.png`);
    await page.screenshot({ path, animations: 'disabled' });
  }
}
