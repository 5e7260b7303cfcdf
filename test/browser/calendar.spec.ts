import { put } from '@alcorte/domain/changes';
import { SAMPLE_CARD, SAMPLE_CARD_ANCHOR } from '../../dev/samples/bills';
import { createCharges } from '../../dev/samples/charges';
import { button, notifications, openAsGuest } from './support/app';
import { denyNotifications } from './support/notificationPermission';
import { expect, test } from './support/test';

const CARD_CHANGES = [put('accounts', SAMPLE_CARD), put('anchors', SAMPLE_CARD_ANCHOR)];

const getDueSwitch = (page) => page.getByRole('switch', { name: 'Fecha límite de pago' });
const getNextReminder = async (page) => (await notifications(page, 'scheduled'))[0] ?? {};
const getReminderTime = (day) => Date.parse(`${day}T09:00:00-06:00`);

test.beforeEach(({ page }) => page.clock.install({ time: '2026-03-20T12:00:00-06:00' }));

test('a reminder counts back from the printed due date and names no amount', async ({ page }) => {
  await openAsGuest(page, CARD_CHANGES, '/calendar');
  await getDueSwitch(page).click();
  await page.getByRole('radio', { name: '5 días antes' }).click();
  await expect
    .poll(() => getNextReminder(page))
    .toEqual({
      at: getReminderTime('2026-03-28'),
      title: 'BBVA Crédito: tu pago vence en 5 días',
      body: 'Fecha límite: jueves 2 de abril.',
      link: 'calendar',
    });
});

test('marking a bill as paid cancels its reminders', async ({ page }) => {
  await openAsGuest(page, CARD_CHANGES, '/calendar');
  await getDueSwitch(page).click();
  await expect
    .poll(() => getNextReminder(page))
    .toMatchObject({ at: getReminderTime('2026-03-30') });

  await button(page, 'Mes siguiente').click();
  await button(page, '2 de abril de 2026, Fecha límite').click();
  await button(page, /Puedes pagar hasta el 6 abr/).click();
  await button(page, 'Ya pagué').click();
  await expect
    .poll(() => getNextReminder(page))
    .toMatchObject({ at: getReminderTime('2026-04-30') });
});

test('reminders are disabled, with a link to settings, when permission is denied', async ({
  page,
}) => {
  await denyNotifications(page);
  await openAsGuest(page, CARD_CHANGES, '/calendar');
  await expect(getDueSwitch(page)).toBeDisabled();
  await expect(button(page, 'Abrir ajustes del teléfono')).toBeVisible();
});

test('confirming and dismissing recurring charges persists across a restart', async ({ page }) => {
  const getGroup = (name) => page.getByRole('group', { name });
  const rows = [
    ...createCharges('2026-01-07', [31, 28], { accountId: 'card' }),
    ...createCharges('2026-01-12', [31, 28], { accountId: 'card', description: 'Spotify' }),
  ];
  await openAsGuest(
    page,
    [...CARD_CHANGES, ...rows.map((row) => put('transactions', row))],
    '/recurring',
  );
  await button(getGroup('Netflix'), 'Confirmar').click();
  await button(getGroup('Spotify'), 'Descartar').click();
  await expect(getGroup('Descartados')).toBeVisible();

  await page.reload();
  await expect(getGroup('Confirmados')).toContainText(/Netflix.*Mensual · próximo: 7 abr/);
  await expect(getGroup('Descartados')).toContainText('Spotify');
});
