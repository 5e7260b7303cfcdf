import { readFile } from 'node:fs/promises';
import { put } from '@alcorte/domain/changes';
import Papa from 'papaparse';
import { anAccount, aTransaction } from '../../dev/samples/records';
import { button, openAsGuest, openTab, shown } from './support/app';
import { expect, test } from './support/test';

const transaction = aTransaction({
  date: '2026-03-01',
  amount: '-1234.50',
  description: 'Peña, "El Güero"',
  note: '=1+1\nsegunda línea',
});
const changes = [put('accounts', anAccount()), put('transactions', transaction)];

async function downloadExport(page, buttonName) {
  const downloadEvent = page.waitForEvent('download');
  await button(page, buttonName).click();
  return readFile(await (await downloadEvent).path(), 'utf8');
}

const setVisibility = (page, visibilityState) =>
  page.evaluate((value) => {
    Object.defineProperty(document, 'visibilityState', { value, configurable: true });
    document.dispatchEvent(new Event('visibilitychange'));
  }, visibilityState);

test('a guest exports JSON and CSV offline', async ({ page, context }) => {
  await openAsGuest(page, changes, '/settings');
  await button(page, /^Exportar datos/).click();
  await context.setOffline(true);

  const json = await downloadExport(page, /^Todos tus datos/);
  expect(JSON.parse(json)).toMatchObject({ version: 1, transactions: [transaction] });
  const csv = await downloadExport(page, /^Movimientos \(CSV\)/);
  expect(Papa.parse(csv, { header: true, dynamicTyping: true }).data).toMatchObject([
    { Descripción: transaction.description, Monto: -1234.5, Nota: `'${transaction.note}` },
  ]);
});

test('1 March in Mexico City stays 1 March in the list, the budget and the CSV', async ({
  page,
}) => {
  await page.clock.setSystemTime('2026-03-15T12:00:00-06:00');
  const budget = {
    id: '2026-03-groceries',
    month: '2026-03',
    categoryId: 'groceries',
    limit: '5000.00',
    alerted80: false,
    alerted100: false,
    familyId: null,
  };
  await openAsGuest(page, [...changes, put('budgets', budget)]);

  await openTab(page, 'Movimientos');
  await expect(shown(page, 'domingo 1 de marzo').first()).toBeVisible();
  await openTab(page, 'Presupuesto');
  await expect(shown(page, '$1,234.50 de $5,000.00')).toBeVisible();
  await openTab(page, 'Más');
  await button(page, 'Ajustes').click();
  await button(page, /^Exportar datos/).click();
  expect(await downloadExport(page, /^Movimientos \(CSV\)/)).toContain('\r\n2026-03-01,');
});

test('a guest erases all data without any server request', async ({ page, baseURL }) => {
  const requestUrls = [];
  page.on('request', (request) => requestUrls.push(request.url()));
  await openAsGuest(page, changes, '/settings');
  await button(page, 'Borrar todos mis datos').click();
  await button(page, 'Borrar todo').click();
  await button(page, 'Explorar sin cuenta').click();

  await openTab(page, 'Más');
  await button(page, 'Ajustes').click();
  await button(page, /^Exportar datos/).click();
  const json = await downloadExport(page, /^Todos tus datos/);
  expect(JSON.parse(json)).toMatchObject({ accounts: [], transactions: [] });
  expect(requestUrls.filter((url) => !url.includes(baseURL))).toEqual([]);
});

test('the chosen language persists across a restart', async ({ page }) => {
  await openAsGuest(page, [], '/settings');
  await button(page, 'Idioma: El del teléfono').click();
  await page.getByRole('radio', { name: 'English' }).click();
  await expect(button(page, 'Language: English')).toBeVisible();
  await page.reload();
  await expect(button(page, 'Language: English')).toBeVisible();
});

test('the app lock hides the app on return and on launch', async ({ page }) => {
  const acceptNextPrompt = () => page.once('dialog', (dialog) => dialog.accept());
  const lockSwitch = page.getByRole('switch', { name: 'Bloquear la app' });
  await openAsGuest(page, [], '/settings');
  acceptNextPrompt();
  await lockSwitch.click();
  await expect(lockSwitch).toBeChecked();

  await setVisibility(page, 'hidden');
  await setVisibility(page, 'visible');
  await expect(shown(page, 'Alcorte está bloqueada')).toBeVisible();
  await expect(lockSwitch).toBeHidden();

  await page.reload();
  await expect(shown(page, 'Alcorte está bloqueada')).toBeVisible();
  acceptNextPrompt();
  await button(page, 'Desbloquear').click();
  await expect(lockSwitch).toBeVisible();
});
