import AxeBuilder from '@axe-core/playwright';
import type { Page } from '@playwright/test';
import type { PreviewQuery } from '../../dev/browser/previewOptions';
import { captureScreenshots } from './captureScreenshots';
import { openPreview } from './openPreview';
import { test as baseTest, expect } from './test';

export interface ScreenOptions {
  screenAction: 'audit' | 'capture';
}

export interface ScreenState {
  name: string;
  path: string;
  /** The preview's options. The scenario is `sample` unless this names another. */
  query?: PreviewQuery;
  /** The page's local time, for a state whose layout depends on it. */
  time?: string;
  /** The steps from `path` to the state. */
  prepare?: (page: Page) => Promise<unknown>;
  /** Text that is visible once the state has rendered. */
  readyText: string | RegExp;
  allowedConsoleErrors?: RegExp;
}

const test = baseTest.extend<ScreenOptions>({ screenAction: ['audit', { option: true }] });

async function showState(page: Page, { path, query, time, prepare, readyText }: ScreenState) {
  if (time !== undefined) {
    await page.clock.install({ time });
  }
  await openPreview(page, path, { scenario: 'sample', theme: 'system', ...query });
  await prepare?.(page);
  await expect(page.getByText(readyText).filter({ visible: true }).first()).toBeVisible();
  await page.mouse.move(0, 0);
  await page.evaluate(() => document.fonts.ready);
}

async function listSeriousViolations(page: Page) {
  // Legacy mode omits the second page that axe needs only for cross-origin frames.
  const { violations } = await new AxeBuilder({ page }).setLegacyMode().analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map(node => `${id}: ${node.html}\n${node.failureSummary}`));
}

/**
 * Declares a feature's screens and states. `npm run test:e2e` checks each with axe, and
 * `npm run screenshots` saves each as `screenshots/<width>-<theme>/<feature>-<name>.png`.
 */
export function describeScreens(feature: string, states: ScreenState[]) {
  for (const state of states) {
    const title = `${feature}-${state.name}`;

    test(title, async ({ page, screenAction, allowConsoleErrors }) => {
      if (state.allowedConsoleErrors) {
        allowConsoleErrors(state.allowedConsoleErrors);
      }
      await showState(page, state);

      if (screenAction === 'capture') {
        await captureScreenshots(page, title);
      } else {
        expect(await listSeriousViolations(page)).toEqual([]);
      }
    });
  }
}
