import { randomUUID } from 'node:crypto';
import { API_URL } from './support/environment';
import { openPreview } from './support/openPreview';
import { expect, test } from './support/test';

test('the Developer screen opens another scenario', async ({ page }) => {
  await openPreview(page, '/extra', { scenario: 'empty' });

  await page.getByRole('button', { name: /^At the free limit/ }).click();

  await expect(page.getByRole('button', { name: /^Success rate/ })).toBeVisible();
});

test('the Developer screen shows the last sign-in code', async ({ page, request }) => {
  await request.post(`${API_URL}/auth/request`, { data: { email: `${randomUUID()}@example.com` } });
  await openPreview(page, '/extra', { scenario: 'empty' });

  await page.getByRole('button', { name: 'Check mail' }).click();

  await expect(page.getByText(/^\d{6}$/)).toBeVisible();
});
