import type { Page } from '@playwright/test';
import { PHONE_VIEWPORT, PREVIEW_URL } from './environment';
import { addPrinterAndSpool, clickButton, fillFields, saveEditor } from './logbookActions';
import { openPreview } from './openPreview';
import { createTestEmail, FIRST_SYNC_ERROR, signIn } from './sync';
import { test as baseTest, collectErrors, expect } from './test';

/** A WebSocket that is open when its context goes offline is also logged. */
const EXPECTED_ERRORS = new RegExp(`${FIRST_SYNC_ERROR.source}|ERR_INTERNET_DISCONNECTED`);

/** Fills in and saves the open print editor. */
export async function savePrint(page: Page, name: string, grams: string) {
  await fillFields(page, { Name: name, 'Print time, hours': '1', 'Grams of Orange': grams });
  await saveEditor(page);
}

interface SyncFixtures {
  email: string;
  /** A Pro phone in its own context. It is signed in, with a 1000 g spool and Benchy, a 50 g print. */
  phone: Page;
}

export const test = baseTest.extend<SyncFixtures>({
  email: async ({ allowConsoleErrors }, provide) => {
    allowConsoleErrors(EXPECTED_ERRORS);
    await provide(createTestEmail());
  },

  phone: async ({ browser, email }, provide) => {
    const context = await browser.newContext({ baseURL: PREVIEW_URL, viewport: PHONE_VIEWPORT });
    const errors = collectErrors(context);
    const phone = await context.newPage();
    await openPreview(phone, '/settings');
    await clickButton(phone, /^Upgrade to Pro/);
    await clickButton(phone, /^Get Pro for/);
    await phone.getByText('Pro is unlocked').waitFor();
    await addPrinterAndSpool(phone);
    await phone.goto('/prints/edit');
    await savePrint(phone, 'Benchy', '50');
    await phone.goto('/settings/sign-in');
    await signIn(phone, email);

    await provide(phone);

    await context.close();
    expect(errors.filter(error => !EXPECTED_ERRORS.test(error))).toEqual([]);
  },
});
