import { changesOf } from '../../dev/samples/ledger';
import { anAccount, anAnchor, aTransaction } from '../../dev/samples/records';
import { button, input, openAsGuest, sheet, shown } from './support/app';
import { expect, test } from './support/test';

const openDashboard = (page, { accounts = [anAccount()], anchors = [], transactions = [] }) =>
  openAsGuest(page, changesOf({ accounts, anchors, transactions }));

test('the total balance subtracts card debt and excludes other currencies', async ({ page }) => {
  await openDashboard(page, {
    accounts: [
      anAccount(),
      anAccount({ id: 'card', name: 'Nu', type: 'credit' }),
      anAccount({ id: 'dollars', name: 'Wise', currency: 'USD' }),
    ],
    anchors: [
      anAnchor({ day: '2026-03-31', balance: '5000.00' }),
      anAnchor({ day: '2026-03-31', balance: '1200.00', accountId: 'card' }),
      anAnchor({ day: '2026-03-31', balance: '70.00', accountId: 'dollars' }),
    ],
  });
  await expect(button(page, /^Saldo total/)).toContainText('$3,800.00');
  await expect(button(page, /^Saldo aparte en USD/)).toContainText('$70.00');
});

test('a category bar opens the transactions of the selected month', async ({ page }) => {
  await openDashboard(page, {
    transactions: [
      aTransaction({ date: '2026-03-01', amount: '-85.50', description: 'Oxxo' }),
      aTransaction({ date: '2026-02-28', amount: '-640.00', description: 'Walmart' }),
    ],
  });
  await expect(button(page, 'Súper: $85.50')).toBeVisible();
  await button(page, 'Mes anterior').click();
  await button(page, 'Súper: $640.00').click();
  await expect(shown(page, 'Walmart')).toBeVisible();
  await expect(shown(page, '1 movimiento')).toBeVisible();
});

test('a month with spending only in dollars charts the dollars', async ({ page }) => {
  await openDashboard(page, {
    accounts: [anAccount({ currency: 'USD' })],
    transactions: [aTransaction({ date: '2026-03-01', amount: '-85.50' })],
  });
  await expect(button(page, 'Súper: $85.50 USD')).toBeVisible();
});

test('a refund has its own line and changes neither spending nor income', async ({ page }) => {
  await openDashboard(page, {
    transactions: [
      aTransaction({ date: '2026-03-05', amount: '-900.00', categoryId: 'shopping' }),
      aTransaction({ date: '2026-03-09', amount: '400.00', categoryId: 'shopping' }),
    ],
  });
  await expect(button(page, /^Gastos/)).toContainText('$900.00');
  await expect(button(page, /^Ingresos/)).toContainText('$0.00');
  await button(page, 'Ver todo').click();
  await expect(button(page, /^Compras \$/)).toContainText('$900.00');
  await expect(button(page, /^Reembolsos/)).toContainText('+$400.00');
});

test('an expense added on the evening of 31 March in Mexico City counts in March', async ({
  page,
}) => {
  await page.clock.setFixedTime(new Date('2026-04-01T01:30:00Z'));
  await openAsGuest(page);
  await button(page, 'Prefiero anotar un gasto').click();
  await input(sheet(page), 'Monto').fill('$1,234.5');
  await input(sheet(page), 'Descripción').fill('Cena');
  await button(sheet(page), 'Guardar').click();
  await expect(button(page, /^Gastos/)).toContainText('$1,234.50');
  await expect(shown(page, 'Marzo 2026')).toBeVisible();
});
