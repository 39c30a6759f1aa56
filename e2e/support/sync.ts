import { randomUUID } from 'node:crypto';
import { expect, type Page } from '@playwright/test';
import { API_URL } from './environment';

/** The protocol answers a device's first sync request with status 409, which Chromium logs. */
export const FIRST_SYNC_ERROR = /status of 409/;

/** The test database outlives a run, so each test needs an address of its own. */
export function createTestEmail() {
  return `maker-${randomUUID().slice(0, 8)}@example.com`;
}

export async function readSignInCode(email: string): Promise<string> {
  const response = await fetch(`${API_URL}/dev/last-mail?email=${encodeURIComponent(email)}`);
  return (await response.json()).code;
}

/** Fills in the open sign-in screen, up to the request for the code. */
export async function submitEmail(page: Page, email: string) {
  await page.getByRole('textbox', { name: 'Email' }).fill(email);
  await page.getByRole('button', { name: 'Send code' }).click();
}

export async function submitEmailAndCode(page: Page, email: string) {
  await submitEmail(page, email);
  await expect(page.getByText('Check your email')).toBeVisible();
  await page.getByRole('textbox', { name: 'Code' }).fill(await readSignInCode(email));
}

/** Signs in from the sign-in screen over Settings, and opens the Sync screen. */
export async function signIn(page: Page, email: string) {
  await submitEmailAndCode(page, email);
  await expect(page.getByText('Sync is on.')).toBeVisible();
  await page.getByRole('button', { name: /^Sync(?!:)/ }).click();
}

/** Waits on the open Sync screen. */
export async function waitUntilSynced(page: Page) {
  await expect(page.getByRole('heading', { name: 'Synced just now' })).toBeVisible({
    timeout: 60_000,
  });
}
