import { put } from '@alcorte/domain/changes';
import { categoryRule } from '@alcorte/domain/entities/category';
import { changesOf } from '../../dev/samples/ledger';
import { anAccount, aTransaction } from '../../dev/samples/records';
import { button, input, openAsGuest, openTab, sheet, shown } from './support/app';
import { expect, test } from './support/test';

const LEDGER = changesOf({
  accounts: [anAccount(), anAccount({ id: 'card', name: 'Nu', type: 'credit' })],
  anchors: [],
  transactions: [
    aTransaction({ date: '2026-03-01', amount: '-85.50' }),
    aTransaction({ date: '2026-03-04', amount: '-320.00', accountId: 'card' }),
    aTransaction({
      date: '2026-02-20',
      amount: '-48.00',
      accountId: 'card',
      description: 'Cinépolis',
      categoryId: 'entertainment',
    }),
    aTransaction({
      date: '2026-03-15',
      amount: '9000.00',
      description: 'Nómina',
      categoryId: 'salary',
    }),
  ],
});

const getListTotal = (page) => page.getByRole('status').filter({ hasText: 'Total' });

test('search tolerates a missing accent and a typo', async ({ page }) => {
  await openAsGuest(page, LEDGER, '/transactions');
  await page.getByLabel('Buscar movimientos').fill('cinepolsi');
  await expect(getListTotal(page)).toHaveText(/^1 movimiento.*−\$48\.00$/);
  await expect(shown(page, 'Cinépolis')).toBeVisible();
});

test('filters combine and the total follows them', async ({ page }) => {
  await openAsGuest(page, LEDGER, '/transactions');
  await button(page, 'Tipo').click();
  await sheet(page).getByRole('radio', { name: 'Gastos' }).click();
  await expect(getListTotal(page)).toContainText('−$453.50');

  await button(page, 'Cuenta').click();
  await sheet(page).getByRole('checkbox', { name: 'Nu' }).click();
  await button(sheet(page), 'Aplicar').click();
  await expect(getListTotal(page)).toContainText('−$368.00');

  await button(page, 'Monto').click();
  await input(sheet(page), 'Monto mínimo').fill('50');
  await button(sheet(page), 'Aplicar').click();
  await expect(getListTotal(page)).toContainText('−$320.00');

  await button(page, 'Quitar filtros').click();
  await expect(getListTotal(page)).toContainText('4 movimientos');
});

test('an edit persists across a restart', async ({ page }) => {
  await openAsGuest(page, LEDGER, '/transactions');
  await button(page, /^Cinépolis/).click();
  await input(sheet(page), 'Nota').fill('Con Ana');
  await sheet(page).getByRole('switch', { name: 'Deducible' }).click();
  await button(sheet(page), 'Guardar').click();
  await expect(sheet(page)).toBeHidden();
  await page.reload();
  await button(page, /^Cinépolis/).click();
  await expect(input(sheet(page), 'Nota')).toHaveValue('Con Ana');
  await expect(sheet(page).getByRole('switch', { name: 'Deducible' })).toBeChecked();
});

test('a deletion can be undone', async ({ page }) => {
  await openAsGuest(page, LEDGER, '/transactions');
  await button(page, /^Cinépolis/).click();
  await button(sheet(page), 'Eliminar').click();
  await expect(getListTotal(page)).toContainText('3 movimientos');
  await button(page, 'Deshacer').click();
  await expect(button(page, /^Cinépolis/)).toContainText('−$48.00');
});

test('a category created while editing can be applied to all of a merchant’s rows', async ({
  page,
}) => {
  await openAsGuest(page, LEDGER, '/transactions');
  await button(page, /^Oxxo.*85\.50/).click();
  await button(sheet(page), 'Categoría: Súper').click();
  await button(sheet(page), 'Nueva categoría').click();
  await input(sheet(page), 'Nombre').fill('Antojos');
  await button(sheet(page), 'Guardar').click();
  await expect(button(sheet(page), 'Categoría: Antojos')).toBeVisible();
  await button(sheet(page), 'Guardar').click();
  await button(page, 'Cambiar todos y recordar').click();
  await expect(button(page, /^Oxxo.*Antojos/)).toHaveCount(2);
});

test('a remembered rule is listed and can be removed', async ({ page }) => {
  const rule = categoryRule({ merchantKey: 'oxxo', merchant: 'Oxxo', categoryId: 'food' });
  await openAsGuest(page, [put('categoryRules', rule)], '/categories');
  await expect(button(page, 'Oxxo Comida')).toBeVisible();
  await button(page, 'Quitar la regla de Oxxo').click();
  await expect(button(page, 'Oxxo Comida')).toBeHidden();
});

test('a manual entry takes the category of the merchant’s previous transaction', async ({
  page,
}) => {
  await openAsGuest(page, LEDGER);
  await button(page, 'Agregar').click();
  await button(sheet(page), 'Agregar movimiento').click();
  await input(sheet(page), 'Monto').fill('12,50');
  await input(sheet(page), 'Descripción').fill('Cinepolis');
  await button(sheet(page), 'Guardar').click();
  await openTab(page, 'Movimientos');
  await expect(button(page, /^Cinepolis.*12\.50/)).toContainText('Entretenimiento');
});
