import { readFile } from 'node:fs/promises';
import { newBudget } from '@alcorte/domain/budgets/planning';
import { put } from '@alcorte/domain/changes';
import { monthOf } from '@alcorte/domain/day';
import { createSampleFamily } from '../../dev/samples/family';
import { writeToCloud } from '../../dev/samples/members';
import { anAccount, aTransaction } from '../../dev/samples/records';
import { button, input, openAsGuest, openTab, sheet, shown, today } from './support/app';
import { addFoodExpense, getAlertTitles } from './support/budgets';
import { cloud } from './support/cloud';
import { openAsMember, signIn } from './support/member';
import { expect, test } from './support/test';

const createLedger = (amount, name = 'Nómina') => [
  put('accounts', anAccount({ name })),
  put(
    'transactions',
    aTransaction({ date: `${monthOf(today())}-01`, amount, categoryId: 'food', description: name }),
  ),
];

const readCode = (page) => shown(page, /^[A-Z2-9]{3,4} [A-Z2-9]{3,4}$/).innerText();

async function submitCode(page, code) {
  await button(page, 'Tengo un código').click();
  await input(page, 'Código de invitación').fill(code);
  await button(page, 'Aceptar y unirme').click();
}

test('check 8: after a second user enters a challenge’s code, both see 2 participants', async ({
  page,
  newPhone,
}) => {
  const friendPage = await newPhone();
  await Promise.all([
    openAsMember(page, { path: '/challenges' }),
    openAsMember(friendPage, { user: { displayName: 'Beto' }, path: '/challenges' }),
  ]);
  await button(page, 'Crear reto').click();
  await input(page, 'Nombre').fill('Viaje a Oaxaca');
  await input(page, 'Meta por persona').fill('5,000');
  await button(page, /^Último día: /).click();
  await button(sheet(page), 'Mes siguiente').click();
  await button(sheet(page), /^15 de /).click();
  await button(sheet(page), 'Crear reto').click();

  await submitCode(friendPage, (await readCode(page)).toLowerCase());
  await expect(shown(friendPage, /^2 participantes$/)).toBeVisible();
  await expect(shown(page, /^2 participantes$/)).toBeVisible();

  await button(friendPage, 'Anotar ahorro').click();
  await input(friendPage, 'Monto').fill('1,250.50');
  await button(friendPage, 'Guardar').click();
  await expect(shown(page, '$1,250.50 de $5,000.00')).toBeVisible();
});

test('check 9: a seventh person is refused with "Family is full"', async ({ newPhone }) => {
  const { family } = await createSampleFamily(cloud, {}, Array(5).fill({}));
  const page = await newPhone({ locale: 'en-US' });
  await openAsMember(page, { path: '/family' });
  await button(page, 'I have a code').click();
  await input(page, 'Invite code').fill(family.inviteCode);
  await button(page, 'Agree and join').click();
  await expect(sheet(page).getByRole('alert')).toContainText('Family is full');
});

test('a member sees the household from joining until their removal', async ({ page, newPhone }) => {
  const memberPage = await newPhone();
  await Promise.all([
    openAsMember(page, {
      user: { plan: 'family' },
      changes: createLedger('-500.00'),
      path: '/family',
    }),
    openAsMember(memberPage, {
      user: { displayName: 'Beto' },
      changes: createLedger('-290.00'),
      path: '/family',
    }),
  ]);
  await button(page, 'Crear mi familia').click();
  await button(page, 'Aceptar y crear').click();
  await submitCode(memberPage, await readCode(page));
  await expect(memberPage.getByLabel('Comida: $790.00')).toBeVisible();

  await button(page, 'Quitar a Beto').click();
  await button(sheet(page), 'Quitar').click();
  await expect(button(memberPage, 'Tengo un código')).toBeVisible();
  await expect(memberPage.locator('body')).not.toContainText('790');
});

test('a shared budget counts both members and alerts each of them', async ({ page, newPhone }) => {
  const { owner, members } = await createSampleFamily(cloud, { changes: createLedger('-500.00') }, [
    { changes: createLedger('-310.00') },
  ]);
  const memberPage = await newPhone();
  await Promise.all([signIn(page, owner, '/budgets'), signIn(memberPage, members[0], '/budgets')]);
  await button(page, /Ponle un límite/).click();
  await input(page, /^Límite de /).fill('1000');
  await page.getByRole('switch', { name: 'Compartido' }).click();
  await button(page, 'Guardar').click();

  for (const phone of [page, memberPage]) {
    await expect(shown(phone, '$810.00 de $1,000.00')).toBeVisible();
    await expect
      .poll(() => getAlertTitles(phone))
      .toEqual(['Comida llegó al 80% del presupuesto familiar']);
  }
});

/** Opens Budgets as a member of a family whose owner shares a Food budget, with 500 of 1,000 spent. */
async function openSharedBudget(page, memberChanges) {
  const { family, owner, members } = await createSampleFamily(
    cloud,
    { changes: createLedger('-500.00') },
    [{ changes: memberChanges }],
  );
  const budget = { ...newBudget(monthOf(today()), 'food', '1000.00'), familyId: family.id };
  await writeToCloud(cloud.db, owner.uid, [put('budgets', budget)]);
  await signIn(page, members[0], '/budgets');
}

test('a member’s new expense updates a shared budget', async ({ page }) => {
  await openSharedBudget(page, createLedger('-100.00'));
  await expect(shown(page, '$600.00 de $1,000.00')).toBeVisible();

  await openTab(page, 'Inicio');
  await addFoodExpense(page, '20');
  await openTab(page, 'Presupuesto');
  await expect(shown(page, '$620.00 de $1,000.00')).toBeVisible();
});

test('a member with only a shared budget is told that their own data is missing', async ({
  page,
}) => {
  await openSharedBudget(page, []);
  await expect(shown(page, '$500.00 de $1,000.00')).toBeVisible();
  await expect(shown(page, /^Aún no hay movimientos\. Sube un estado de cuenta/)).toBeVisible();
});

test('another member’s account name reaches neither the screens nor the export', async ({
  page,
}) => {
  const { family, owner } = await createSampleFamily(cloud, {}, [
    { changes: createLedger('-900.00', 'Sorpresa') },
  ]);
  await signIn(page, owner, '/family');
  await expect(page.getByLabel('Comida: $900.00')).toBeVisible();
  await expect(page.locator('body')).not.toContainText('Sorpresa');
  await button(page, 'Regresar').click();
  for (const tab of ['Movimientos', 'Cuentas', 'Más']) await openTab(page, tab);
  await expect(page.locator('body')).not.toContainText('Sorpresa');

  await button(page, /Ajustes/).click();
  await button(page, /^Exportar datos/).click();
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    button(page, /^Todos tus datos/).click(),
  ]);
  const json = await readFile(await download.path(), 'utf8');
  expect(JSON.parse(json).familyMemberships).toEqual([{ id: family.id, role: 'owner' }]);
  expect(json).not.toMatch(/sorpresa/i);
});

test('a guest is told that families and challenges need an account', async ({ page }) => {
  await openAsGuest(page, [], '/more');
  for (const name of [/^Familia/, /^Retos de ahorro/]) {
    await button(page, name).click();
    await expect(shown(page, 'Necesitas una cuenta')).toBeVisible();
    await button(page, 'Regresar').click();
  }
});
