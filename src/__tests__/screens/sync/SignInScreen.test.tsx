import { fireEvent, screen } from '@testing-library/react-native';
import { updateSyncState } from '@/database/sync/syncState';
import { loadEntitlementStore } from '@/store/entitlementStore';
import { createId } from '@/utils/ids';
import { MS_PER_MINUTE } from '@/utils/units';
import { InMemoryServer } from '../../../../dev/common/inMemoryServer/InMemoryServer';
import { RouteError } from '../../../../dev/common/inMemoryServer/RouteError';
import { FakeClock } from '../../../../test/fakes/FakeClock';
import { renderApp } from '../../../../test/renderApp';
import { enterText, pressButton } from '../../../../test/screenActions';
import { createServerServices } from '../../../../test/sync/createServerServices';
import { createProSession, TEST_EMAIL } from '../../../../test/sync/TestDevice';

async function openSignIn({ isPro = true, previousAccountId = null as string | null } = {}) {
  const clock = new FakeClock();
  const server = new InMemoryServer(clock);
  const services = createServerServices(server, clock);
  const { user } = await renderApp({
    services,
    isPro,
    route: ['SignIn'],
    seed: database => updateSyncState(database, { accountId: previousAccountId }),
  });

  async function submitEmail(email = TEST_EMAIL) {
    await enterText('Email', email);
    await pressButton('Send code');
  }

  async function pasteCode(formatText = (code: string) => code) {
    const input = await screen.findByLabelText('Code');
    // `user.paste` ends by blurring the input, which a correct code has unmounted by then.
    fireEvent.changeText(input, formatText(server.accounts.lastMail?.code ?? ''));
  }

  return { user, clock, server, services, submitEmail, pasteCode };
}

function throwError(error: Error) {
  return () => {
    throw error;
  };
}

it('claims the store purchase for a new account', async () => {
  const { server, submitEmail, pasteCode } = await openSignIn();

  await submitEmail();
  await pasteCode();

  expect(await screen.findByText('Signed in. Sync is on.')).toBeOnTheScreen();
  expect(server.accounts.findAccount(TEST_EMAIL)?.receipts.size).toBe(1);
});

it('restores Pro from the account on a free device', async () => {
  const { server, services, submitEmail, pasteCode } = await openSignIn({ isPro: false });
  const { accountId } = createProSession(server);

  await submitEmail(' Maker@Example.com ');
  await pasteCode(code => `Your code is ${code}. It works for 10 minutes.`);

  await screen.findByText('Pro is restored. Sync is on.');
  const store = await loadEntitlementStore(services.preferenceStorage);
  expect(store.getState().entitlement).toMatchObject({
    isPro: true,
    source: 'restored',
    accountId,
  });
});

it('keeps no token for an account without Pro', async () => {
  const { services, submitEmail, pasteCode } = await openSignIn({ isPro: false });

  await submitEmail();
  await pasteCode();

  expect(await screen.findByText('This account doesn’t have Pro')).toBeOnTheScreen();
  expect(services.secureStorage.token).toBeNull();
});

it('explains a purchase that belongs to another account', async () => {
  const { server, submitEmail, pasteCode } = await openSignIn();
  const error = new RouteError(409, 'receipt_already_claimed');
  jest.spyOn(server.accounts, 'claimPurchase').mockImplementation(throwError(error));

  await submitEmail();
  await pasteCode();

  expect(await screen.findByText('Your Pro is on another account')).toBeOnTheScreen();
});

it('retries a failed claim without a new code', async () => {
  const { user, server, submitEmail, pasteCode } = await openSignIn();
  const error = new RouteError(503, 'receipt_verification_unavailable');
  jest.spyOn(server.accounts, 'claimPurchase').mockImplementationOnce(throwError(error));
  await submitEmail();
  await pasteCode();
  await screen.findByText(/couldn’t be checked with the store/);

  await user.press(await screen.findByRole('button', { name: 'Sign in', disabled: false }));

  expect(await screen.findByText('Signed in. Sync is on.')).toBeOnTheScreen();
});

it('sends no request for a malformed address', async () => {
  const { server, submitEmail } = await openSignIn();

  await submitEmail('maker.example.com');

  expect(await screen.findByText(/^Enter an email address/)).toBeOnTheScreen();
  expect(server.requestLog).toEqual([]);
});

it('clears a wrong code and says so', async () => {
  const { submitEmail, pasteCode } = await openSignIn();

  await submitEmail();
  await pasteCode(code => code.replace(/^\d/, digit => String(9 - Number(digit))));

  expect(await screen.findByText(/^That code isn’t right/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Code')).toHaveDisplayValue('');
});

it('says that a code has expired after 10 minutes', async () => {
  const { clock, submitEmail, pasteCode } = await openSignIn();
  await submitEmail();
  await screen.findByLabelText('Code');
  clock.advanceTime(10 * MS_PER_MINUTE);

  await pasteCode();

  expect(await screen.findByText('That code has expired. Send a new one.')).toBeOnTheScreen();
});

it('offers a new code after 30 s', async () => {
  const { clock, submitEmail } = await openSignIn();
  await submitEmail();
  await screen.findByText('You can ask for a new code in 30 s');
  clock.advanceTime(30_000);

  await pressButton('Send a new code');

  expect(await screen.findByText(/^We sent a new code/)).toBeOnTheScreen();
});

it('explains the rate limit', async () => {
  const { server, submitEmail } = await openSignIn();
  const error = new RouteError(429, 'rate_limited');
  jest.spyOn(server.accounts, 'sendCode').mockImplementation(throwError(error));

  await submitEmail();

  expect(await screen.findByText('Too many attempts. Try again later.')).toBeOnTheScreen();
});

it('disables Send code while offline', async () => {
  const { services } = await openSignIn();

  services.networkMonitor.setOnline(false);

  expect(await screen.findByText('You’re offline')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Send code' })).toBeDisabled();
});

it('explains a build without a server', async () => {
  await renderApp({ route: ['SignIn'] });

  expect(await screen.findByText('Sync isn’t available here')).toBeOnTheScreen();
});

describe('to another account than the last', () => {
  it('claims and syncs nothing until the merge is confirmed', async () => {
    const { server, submitEmail, pasteCode } = await openSignIn({ previousAccountId: createId() });

    await submitEmail();
    await pasteCode();

    await screen.findByText('Merge into this account?');
    expect(server.requestLog).toEqual(['POST /auth/request', 'POST /auth/verify']);
  });

  it('signs in once the merge is confirmed', async () => {
    const { submitEmail, pasteCode } = await openSignIn({ previousAccountId: createId() });
    await submitEmail();
    await pasteCode();

    await pressButton('Merge and sync');

    expect(await screen.findByText('Signed in. Sync is on.')).toBeOnTheScreen();
  });
});
