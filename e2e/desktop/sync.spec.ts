import { clickButton, fillFields, saveEditor } from '../support/logbookActions';
import { submitEmailAndCode } from '../support/sync';
import { test } from '../support/syncDevices';
import { expect } from '../support/test';

test('the desktop gets Pro by signing in, and syncs with a phone', async ({
  page: desktop,
  phone,
  email,
}) => {
  await desktop.goto('/settings');
  await clickButton(desktop, /^Upgrade to Pro/);
  await clickButton(desktop, 'Already have Pro? Sign in');

  await submitEmailAndCode(desktop, email);

  await expect(desktop.getByRole('button', { name: 'Sync: Synced just now' })).toBeVisible();
  await expect(desktop.getByRole('button', { name: /^Upgrade to Pro/ })).toBeHidden();

  await phone.goto('/prints');
  await desktop.getByRole('tab', { name: 'Prints' }).click();
  await clickButton(desktop, /^Benchy/);
  await clickButton(desktop, 'Edit');
  await fillFields(desktop, { Name: 'Tugboat' });
  await saveEditor(desktop);

  await expect(phone.getByRole('button', { name: /^Tugboat/ })).toBeVisible();
});
