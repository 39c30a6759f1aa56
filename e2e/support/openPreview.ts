import type { Page } from '@playwright/test';
import type { PreviewQuery } from '../../dev/browser/previewOptions';
import { PREVIEW_URL } from './environment';

const SEEDING_TIMEOUT_MS = 60_000;

/** Opens `path` in the preview, and resolves once the scenario is seeded and the app has rendered. */
export async function openPreview(page: Page, path = '/', query: PreviewQuery = {}) {
  const url = new URL(path, PREVIEW_URL);
  Object.entries(query).forEach(([name, value]) => url.searchParams.set(name, String(value)));
  await page.goto(url.href);
  await page.getByRole('heading').first().waitFor({ timeout: SEEDING_TIMEOUT_MS });
}
