import { put } from '@alcorte/domain/changes';
import {
  buildReadyUpload,
  buildSampleStatement,
  buildStatement,
  buildStatementRow,
} from '../../dev/samples/imports';
import { button, input, openAsGuest, openTab, sheet, shown } from './support/app';
import { expect, test } from './support/test';

const UNCATEGORIZED = { suggestedCategoryId: 'other', confidence: 0.3 };
const ROWS = [
  buildStatementRow('2026-05-03', 'OXXO SAN ANGEL', '-85.50', { suggestedCategoryId: 'groceries' }),
  buildStatementRow('2026-05-03', 'COMERCIAL RIMEX', '-640.00', UNCATEGORIZED),
  buildStatementRow('2026-05-09', 'COMERCIAL RIMEX', '-140.00', UNCATEGORIZED),
];

function openReview(page, statement = {}) {
  const upload = buildReadyUpload({ rows: ROWS, ...statement });
  return openAsGuest(page, [put('uploads', upload)], `/review/${upload.id}`);
}

test('a category applied to all of a merchant’s rows survives a restart', async ({ page }) => {
  await openReview(page);
  await page.getByRole('checkbox', { name: 'Incluir Oxxo' }).click();
  await page.getByRole('radio', { name: 'Por revisar 2' }).click();
  await button(page, /^Comercial Rimex −\$640/).click();
  await expect(sheet(page)).toContainText('COMERCIAL RIMEX');
  await sheet(page).getByRole('radio', { name: 'Mascotas' }).click();
  await button(page, 'Cambiar todos y recordar').click();
  await expect(shown(page, 'Nada por revisar')).toBeVisible();

  await page.goto('/');
  await button(page, /^estado\.pdf/).click();
  await expect(button(page, /^Comercial Rimex .* Mascotas/)).toHaveCount(2);
  await expect(page.getByRole('checkbox', { name: 'Incluir Oxxo' })).not.toBeChecked();
});

test('several rows are deleted at once, and Undo restores them', async ({ page }) => {
  await openReview(page);
  await button(page, 'Más opciones').click();
  await button(page, 'Seleccionar varios').click();
  await button(page, /^Oxxo/).click();
  await button(page, /^Comercial Rimex −\$640/).click();
  await button(page, 'Eliminar').click();
  await expect(page.getByRole('checkbox')).toHaveCount(1);
  await button(page, 'Deshacer').click();
  await expect(button(page, 'Confirmar 3')).toBeVisible();
});

test('the list survives fast typing in the search field', async ({ page }) => {
  await openReview(page, { rows: [...buildSampleStatement(120).rows, ...ROWS] });
  await button(page, 'Buscar').click();
  for (const [index, query] of ['spei', 'oxxo', 'uber eats', 'netflix', 'rimex 640.00'].entries()) {
    await page.keyboard.press('ControlOrMeta+A');
    await page.keyboard.press('Backspace');
    await page.keyboard.type(query, { delay: index * 8 });
  }
  await expect(page.getByRole('checkbox')).toHaveCount(1);
});

test('adding the missing row closes the gap to the bank’s balance', async ({ page }) => {
  await openReview(page, { check: 'differs', gap: { amount: '-310.00', nearRow: 1 } });
  await expect(page.getByRole('alert')).toContainText('Faltan $310.00 en cargos');
  await button(page, 'Agregar un movimiento que falta').click();
  await input(page, 'Descripción').fill('Tacos Don Beto');
  await button(page, 'Guardar').click();
  await expect(shown(page, 'Cuadra al centavo')).toBeVisible();
});

test('a double tap confirms one account once, and the import can be undone', async ({ page }) => {
  await openReview(page, { otherAccounts: [buildStatement({ title: 'APARTADO' })] });
  await button(page, 'Confirmar 3').evaluate((element) => [element.click(), element.click()]);
  await button(page, 'Después').click();
  await expect(shown(page, '$865.50')).toBeVisible();
  await expect(shown(page, '1 movimiento listo para revisar')).toBeVisible();

  await openTab(page, 'Más');
  await button(page, 'Estados de cuenta').click();
  await button(page, '1 may – 31 may 2026 3 movimientos').click();
  await button(page, 'Deshacer importación').click();
  await button(page, 'Sí, deshacer').click();
  await expect(shown(page, 'Aún no subes ninguno')).toBeVisible();
});
