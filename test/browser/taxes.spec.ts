import { readFile } from 'node:fs/promises';
import { put } from '@alcorte/domain/changes';
import { anAccount, aTransaction } from '../../dev/samples/records';
import { button, openAsGuest, today } from './support/app';
import { expect, test } from './support/test';

test('a suggested row, once marked, is exported in the tax report', async ({ page }) => {
  const date = today();
  const row = aTransaction({
    date,
    amount: '-850.00',
    description: 'Dra. Peña',
    categoryId: 'health',
    note: '=1+1',
  });
  await openAsGuest(page, [put('accounts', anAccount()), put('transactions', row)], '/taxes');
  await button(page, 'Marcar Dra. Peña como deducible').click();

  const downloadEvent = page.waitForEvent('download');
  await button(page, 'Exportar CSV').click();
  const download = await downloadEvent;

  expect(await readFile(await download.path(), 'utf8')).toContain(
    `Salud,${date},Dra. Peña,850.00,MXN,BBVA Débito,No,"'=1+1"`,
  );
});
