import { put } from '@alcorte/domain/changes';
import { addMonths, firstDayOf, monthOf } from '@alcorte/domain/day';
import { anAccount, aTransaction } from '../../dev/samples/records';
import { button, input, openAsGuest, shown, today } from './support/app';
import { expect, test } from './support/test';

test('check 6: a loan of 100,000 at 12% over 12 months costs 8,884.88 a month', async ({
  page,
}) => {
  await openAsGuest(page, [], '/tools');
  await button(page, /Simulador de préstamo/).click();
  await input(page, 'Monto del préstamo').fill('100000');
  await input(page, 'Tasa de interés anual (%)').fill('12');
  await input(page, 'Plazo en meses').pressSequentially('12');

  await expect(shown(page, 'Pago mensual').locator('..')).toContainText('$8,884.88');
});

test('the retirement simulator charts the future value and its worth today', async ({ page }) => {
  await openAsGuest(page, [], '/tools/retirement');
  await input(page, 'Ahorro actual').fill('$100,000');
  await input(page, 'Años para tu retiro').fill('2');
  await input(page, 'Rendimiento anual (%)').fill('0');
  await input(page, 'Inflación anual (%)').fill('25 %');

  await expect(
    page.getByRole('img', { name: /a \$100,000\.00, que son \$64,000\.00/ }),
  ).toBeVisible();
});

test('"Can I afford it?" compares a price with the surplus of complete months', async ({
  page,
}) => {
  const date = firstDayOf(addMonths(monthOf(today()), -1));
  const changes = [
    put('accounts', anAccount()),
    put('transactions', aTransaction({ date, amount: '20000.00', categoryId: 'salary' })),
    put('transactions', aTransaction({ date, amount: '-15000.00' })),
    put('transactions', aTransaction({ date: today(), amount: '-9999.00' })),
  ];
  await openAsGuest(page, changes, '/tools/afford');
  await input(page, 'Precio').fill('12,000');

  await expect(shown(page, 'Aún no te alcanza')).toBeVisible();
  await expect(shown(page, 'lo juntas en 3 meses')).toBeVisible();
});
