import { button, shown } from './support/app';
import { expect, test } from './support/test';

test('exploring needs no account and sends nothing, and the choice outlasts a restart', async ({
  page,
  baseURL,
}) => {
  const elsewhere = [];
  page.on('request', (request) => request.url().includes(baseURL) || elsewhere.push(request.url()));
  await page.goto('/');
  await expect(shown(page, 'y mira en qué se fue.')).toBeVisible();
  await button(page, 'Explorar sin cuenta').click();
  await expect(page.getByRole('tab', { name: 'Inicio' })).toBeVisible();
  await page.reload();
  await expect(page.getByRole('tab', { name: 'Inicio' })).toBeVisible();
  expect(elsewhere).toEqual([]);
});
