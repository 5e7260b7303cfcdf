import { newBudget } from '@alcorte/domain/budgets/planning';
import { put } from '@alcorte/domain/changes';
import { monthOf } from '@alcorte/domain/day';
import { writeToCloud } from '../../dev/samples/members';
import { anAccount, aTransaction } from '../../dev/samples/records';
import { buildMonthImport } from '../../dev/samples/steadyLedger';
import { button, input, notifications, openAsGuest, openTab, shown, today } from './support/app';
import { addFoodExpense, chooseFoodCategory, getAlertTitles } from './support/budgets';
import { cloud } from './support/cloud';
import { openAsMember, signIn, waitForSync } from './support/member';
import { denyNotifications } from './support/notificationPermission';
import { expect, test } from './support/test';

const NOW = '2026-03-20T12:00:00-06:00';
const ALERT_AT_80 = 'Comida llegó al 80% de su presupuesto';
const ALERT_AT_100 = 'Comida llegó al 100% de su presupuesto';

const putFoodExpense = (date, amount) =>
  put('transactions', aTransaction({ date, amount, categoryId: 'food' }));

/** A Food budget of 1,000 with 790 spent. */
const createBudgetChanges = (month = '2026-03') => [
  put('accounts', anAccount()),
  put('budgets', newBudget(month, 'food', '1000.00')),
  putFoodExpense(`${month}-01`, '-790.00'),
];

test.describe('as a guest', () => {
  test.beforeEach(({ page }) => page.clock.install({ time: NOW }));

  test('check 4: a budget alerts once at 80% and once at 100%', async ({ page }) => {
    await openAsGuest(page, createBudgetChanges());
    await addFoodExpense(page, '20');
    await expect(shown(page, 'Comida va al 81% de su presupuesto')).toBeVisible();
    await expect.poll(() => getAlertTitles(page)).toEqual([ALERT_AT_80]);

    await addFoodExpense(page, '200');
    await expect.poll(() => getAlertTitles(page)).toEqual([ALERT_AT_80, ALERT_AT_100]);

    await page.reload();
    await addFoodExpense(page, '50');
    await openTab(page, 'Presupuesto');
    await expect(shown(page, '$60.00 de más')).toBeVisible();
    expect(await getAlertTitles(page)).toEqual([ALERT_AT_80, ALERT_AT_100]);
  });

  test('a lowered limit alerts in the app, offline and with notifications denied', async ({
    page,
  }) => {
    await denyNotifications(page);
    await openAsGuest(page, createBudgetChanges(), '/budgets');
    await button(page, /^Comida, 79%/).click();
    await page.context().setOffline(true);
    await input(page, 'Límite de marzo').fill('700');
    await button(page, 'Guardar').click();
    await expect(shown(page, ALERT_AT_100)).toBeVisible();
    expect(await getAlertTitles(page)).toEqual([]);
  });

  test('tapping an alert opens the month of its budget', async ({ page }) => {
    await openAsGuest(page, [...createBudgetChanges(), putFoodExpense('2026-03-02', '-20.00')]);
    await button(page, 'Mes anterior').click();
    await expect.poll(() => getAlertTitles(page)).toEqual([ALERT_AT_80]);

    const [{ link }] = await notifications(page, 'shown');
    await page.evaluate(
      (detail) => dispatchEvent(new CustomEvent('notification-tap', { detail })),
      link,
    );
    await expect(shown(page, '$810.00 de $1,000.00')).toBeVisible();
  });

  test('a new budget can be copied to the next month', async ({ page }) => {
    await openAsGuest(page, [], '/budgets');
    await button(page, 'Agregar presupuesto').click();
    await chooseFoodCategory(page);
    await input(page, 'Límite de marzo').fill('$1,234.5');
    await button(page, 'Guardar').click();
    await button(page, 'Mes siguiente').click();
    await button(page, 'Copiar el plan de marzo').click();
    await expect(shown(page, '$0.00 de $1,234.50')).toBeVisible();
  });

  test('the first budget goes to the current month when all data is older', async ({ page }) => {
    const changes = [put('accounts', anAccount()), putFoodExpense('2026-02-10', '-100.00')];
    await openAsGuest(page, changes, '/budgets');
    await button(page, 'Agregar presupuesto').click();
    await expect(input(page, 'Límite de marzo')).toBeVisible();
  });

  test('the tab names an account whose statement is missing', async ({ page }) => {
    const changes = [
      ...createBudgetChanges('2026-02'),
      put('accounts', anAccount({ id: 'card', name: 'Visa', type: 'credit' })),
      put('imports', buildMonthImport('card', '2026-01')),
      put('imports', buildMonthImport('debit', '2026-02')),
    ];
    await openAsGuest(page, changes, '/budgets');
    await expect(shown(page, /^Faltan movimientos de Visa/)).toBeVisible();
  });

  test('suggested limits average the complete months', async ({ page }) => {
    const changes = [
      put('accounts', anAccount()),
      putFoodExpense('2026-01-02', '-1000.00'),
      putFoodExpense('2026-02-10', '-1210.50'),
      putFoodExpense('2026-03-05', '-100.00'),
    ];
    await openAsGuest(page, changes, '/budgets');
    await button(page, 'Sugerir límites').click();
    await button(page, 'Usar 1 límite').click();
    await expect(shown(page, '$100.00 de $1,150.00')).toBeVisible();
  });
});

test('a second device does not repeat an alert', async ({ page, newPhone }) => {
  const login = await openAsMember(page, { changes: createBudgetChanges(monthOf(today())) });
  const secondPhone = await newPhone();
  await signIn(secondPhone, login);

  await addFoodExpense(page, '20');
  await expect.poll(() => getAlertTitles(page)).toEqual([ALERT_AT_80]);
  await waitForSync(page);
  await expect(shown(secondPhone, 'Comida va al 81% de su presupuesto')).toBeVisible();

  await addFoodExpense(secondPhone, '10');
  await addFoodExpense(secondPhone, '200');
  await expect.poll(() => getAlertTitles(secondPhone)).toEqual([ALERT_AT_100]);
});

test('an alert fires on reconnecting when only two devices’ expenses together reach 80%', async ({
  page,
}) => {
  const { uid } = await openAsMember(page, { changes: createBudgetChanges(monthOf(today())) });
  await expect(shown(page, '$790.00').first()).toBeVisible();
  await page.context().setOffline(true);
  await addFoodExpense(page, '6');
  await expect(shown(page, '$796.00').first()).toBeVisible();
  await writeToCloud(cloud.db, uid, [putFoodExpense(today(), '-6.00')]);

  await page.context().setOffline(false);
  await expect.poll(() => getAlertTitles(page)).toEqual([ALERT_AT_80]);
});
