import type { Page } from '@playwright/test';
import { describeScreens, type ScreenState } from '../support/describeScreens';
import { openPreview } from '../support/openPreview';
import {
  createTestEmail,
  signIn,
  submitEmail,
  submitEmailAndCode,
  waitUntilSynced,
} from '../support/sync';

const SIGN_IN = {
  path: '/settings/sign-in',
  allowedConsoleErrors: /Failed to load resource|WebSocket/,
};

async function waitForToastToClose(page: Page) {
  await page.getByText('Sync is on.').waitFor({ state: 'hidden' });
}

/** A state of the Sync screen, reached by `prepare` after the sample logbook has synced. */
function createSyncedState(
  name: string,
  readyText: string,
  prepare?: (page: Page) => Promise<unknown>,
): ScreenState {
  return {
    ...SIGN_IN,
    name,
    readyText,
    prepare: async page => {
      await signIn(page, createTestEmail());
      await waitUntilSynced(page);
      await waitForToastToClose(page);
      await prepare?.(page);
    },
  };
}

async function failNextPull(page: Page, status: number, code: string) {
  await page.route('**/sync/pull?*', route => route.fulfill({ status, json: { code } }));
  await page.getByRole('button', { name: 'Sync now' }).click();
}

async function rejectFirstPushedRecords(page: Page) {
  await page.route('**/sync/push', async route => {
    const response = await route.fetch();
    const json = await response.json();
    Object.assign(json.results?.[0] ?? {}, { status: 'rejected', code: 'quota_exceeded' });
    await route.fulfill({ response, json });
  });
}

describeScreens('sign-in', [
  { ...SIGN_IN, name: 'email', readyText: 'One logbook, everywhere' },
  {
    ...SIGN_IN,
    name: 'offline',
    query: { scenario: 'empty', network: 'offline' },
    readyText: 'You’re offline',
  },
  {
    ...SIGN_IN,
    name: 'rate-limit',
    query: { scenario: 'empty' },
    prepare: async page => {
      const headers = { 'Retry-After': '1500', 'Access-Control-Expose-Headers': 'Retry-After' };
      await page.route('**/auth/request', route =>
        route.fulfill({ status: 429, headers, json: { code: 'rate_limited' } }),
      );
      await submitEmail(page, 'maker@example.com');
    },
    readyText: 'Try again in 25 min',
  },
  {
    ...SIGN_IN,
    name: 'code',
    query: { scenario: 'empty' },
    prepare: async page => {
      await submitEmail(page, createTestEmail());
      await page.getByRole('textbox', { name: 'Code' }).fill('481');
    },
    readyText: 'Check your email',
  },
  {
    ...SIGN_IN,
    name: 'wrong-code',
    query: { scenario: 'empty' },
    prepare: async page => {
      await submitEmail(page, createTestEmail());
      await page.getByRole('textbox', { name: 'Code' }).fill('000000');
    },
    readyText: 'That code isn’t right',
  },
  {
    ...SIGN_IN,
    name: 'no-pro',
    query: { scenario: 'empty' },
    prepare: page => submitEmailAndCode(page, createTestEmail()),
    readyText: 'This account doesn’t have Pro',
  },
]);

describeScreens('sync', [
  { name: 'free', path: '/settings/sync', query: { scenario: 'empty' }, readyText: 'part of Pro' },
  createSyncedState('idle', 'Synced just now'),
  createSyncedState('offline', 'Carry on as usual', page => page.context().setOffline(true)),
  createSyncedState('unreachable', 'keeps trying', page =>
    failNextPull(page, 503, 'service_unavailable'),
  ),
  createSyncedState('sign-in-again', 'Your sign-in has ended', page =>
    failNextPull(page, 401, 'unauthorized'),
  ),
  createSyncedState('delete-account', 'deleted for good', page =>
    page.getByRole('button', { name: 'Delete account and cloud copy' }).click(),
  ),
  createSyncedState('merge', 'Merge into this account?', async page => {
    await page.goto(SIGN_IN.path);
    await submitEmailAndCode(page, createTestEmail());
  }),
  createSyncedState('home-banner', 'Sync has stopped', async page => {
    await failNextPull(page, 400, 'unsupported_schema_version');
    await openPreview(page, '/', { scenario: 'sample', theme: 'system' });
  }),
  {
    ...SIGN_IN,
    name: 'progress',
    prepare: async page => {
      let uploadCount = 0;
      // The third upload is never answered.
      await page.route('**/media/*', route => (uploadCount += 1) < 3 && route.continue());
      await signIn(page, createTestEmail());
      await waitForToastToClose(page);
    },
    readyText: 'Syncing photos',
  },
  {
    ...SIGN_IN,
    name: 'failed',
    prepare: async page => {
      await rejectFirstPushedRecords(page);
      await signIn(page, createTestEmail());
      await waitForToastToClose(page);
    },
    readyText: 'Everything else is up to date',
  },
]);
