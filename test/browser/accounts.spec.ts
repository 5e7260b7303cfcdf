import { put } from '@alcorte/domain/changes';
import { anAccount, anAnchor } from '../../dev/samples/records';
import { button, input, openAsGuest, openTab, sheet, shown } from './support/app';
import { expect, test } from './support/test';

const RED = 'rgb(185, 28, 28)';

test('check 5: a card with a limit of 10,000 and a debt of 7,500 shows 75% in red', async ({
  page,
}) => {
  await openAsGuest(page, [], '/accounts');
  await button(page, 'Agregar cuenta').click();
  await sheet(page).getByRole('radio', { name: 'Crédito' }).click();
  await input(sheet(page), 'Nombre').fill('Nu');
  await input(sheet(page), 'Deuda de hoy').fill('7500');
  await input(sheet(page), 'Límite de crédito').fill('10,000');
  await button(sheet(page), 'Guardar').click();
  await expect(shown(page, '75%')).toHaveCSS('color', RED);
  await expect(shown(page, /^Uso alto/)).toBeVisible();
});

test('an archived account leaves the total balance until it is restored', async ({ page }) => {
  const anchor = anAnchor({ day: '2026-03-31', balance: '5000.00' });
  await openAsGuest(page, [put('accounts', anAccount()), put('anchors', anchor)]);

  async function runAccountAction(label) {
    await openTab(page, 'Cuentas');
    await button(page, /^BBVA Débito/).click();
    await button(page, label).click();
    await button(page, 'Regresar').click();
    await openTab(page, 'Inicio');
  }

  await runAccountAction('Archivar cuenta');
  await expect(button(page, /^Saldo total/)).toContainText('$0.00');
  await runAccountAction('Restaurar cuenta');
  await expect(button(page, /^Saldo total/)).toContainText('$5,000.00');
});
