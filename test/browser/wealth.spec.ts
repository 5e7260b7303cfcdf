import { put } from '@alcorte/domain/changes';
import { addMonths, firstDayOf, monthOf } from '@alcorte/domain/day';
import { anAccount, anAnchor, aTransaction } from '../../dev/samples/records';
import { button, input, openAsGuest, sheet, shown, today } from './support/app';
import { expect, test } from './support/test';

test('the net worth chart is filled in for past months', async ({ page }) => {
  const day = firstDayOf(addMonths(monthOf(today()), -2));
  const changes = [
    put('accounts', anAccount()),
    put('anchors', anAnchor({ day, balance: '5000.00' })),
    put('transactions', aTransaction({ date: today(), amount: '-1200.00' })),
  ];
  await openAsGuest(page, changes, '/wealth');

  await expect(
    page.getByRole('img', { name: /de \$5,000\.00 en .+ a \$3,800\.00 hoy/ }),
  ).toBeVisible();
});

test('a contribution adds to the saved amount of a new goal', async ({ page }) => {
  await openAsGuest(page, [], '/wealth');
  await button(page, 'Agregar meta').click();
  await input(page, 'Nombre').fill('Viaje a Oaxaca');
  await input(page, 'Cuánto quieres juntar').fill('10,000');
  await input(page, 'Cuánto llevas').fill('1000');
  await button(page, 'Guardar').click();

  await button(page, 'Abonar').click();
  await input(page, 'Monto').fill('500,50');
  await button(sheet(page), 'Abonar').click();

  await expect(shown(page, '$1,500.50 de $10,000.00')).toBeVisible();
});
