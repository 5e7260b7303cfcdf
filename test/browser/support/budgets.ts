import { button, input, notifications, sheet } from './app';

export const getAlertTitles = async (page) =>
  (await notifications(page, 'shown')).map(({ title }) => title);

export async function chooseFoodCategory(page) {
  await button(sheet(page), /^Categoría: /).click();
  await page.getByRole('radio', { name: 'Comida' }).click();
}

export async function addFoodExpense(page, amount) {
  await button(page, 'Agregar').click();
  await button(sheet(page), 'Agregar movimiento').click();
  await input(page, 'Monto').fill(amount);
  await input(page, 'Descripción').fill('Tacos');
  await chooseFoodCategory(page);
  await button(page, 'Guardar').click();
}
