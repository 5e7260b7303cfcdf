import { put } from '@alcorte/domain/changes';
import { addDays, DAY_MS } from '@alcorte/domain/day';
import { buildDoubleChargeChanges, buildLogEntry } from '../../dev/samples/advice';
import { anAccount } from '../../dev/samples/records';
import { runAdviceJob } from '../../functions/src/advice/adviceJob';
import { adviseUser } from '../../functions/src/advice/adviseUser';
import { getNextDaytime } from '../../functions/src/advice/localTime';
import { readPushTargets } from '../../functions/src/push/pushTokens';
import { button, input, openTab, sheet, shown, today } from './support/app';
import { cloud } from './support/cloud';
import { openAsMember, waitForSync } from './support/member';
import { PHONE } from './support/phone';
import { expect, test } from './support/test';

const INSIGHT_TITLE = '¿Walmart te cobró de más?';

const getDaytime = (daysAgo) => getNextDaytime(Date.now() - daysAgo * DAY_MS, PHONE.timezoneId);

/** Opens Insights as a Pro user with one double charge, and grants the notification permission. */
async function openWithNotifications(page, changes = []) {
  const doubleCharge = buildDoubleChargeChanges(addDays(today(), -10), 'Walmart', '842.50');
  const { uid } = await openAsMember(page, {
    user: { plan: 'pro' },
    changes: [put('accounts', anAccount()), ...doubleCharge, ...changes],
    path: '/insights',
  });
  await button(page, 'Permitir notificaciones').click();
  await expect.poll(() => readPushTargets(cloud.db, uid)).toHaveLength(1);
  await expect(shown(page, INSIGHT_TITLE)).toBeVisible();
  return uid;
}

/** Runs `task` with the server's clock at `now`, and returns the messages that it sent. */
async function recordPushes(now, task) {
  const messages = [];
  async function send(_target, message) {
    messages.push(message);
    return 'sent';
  }
  await task({ ...cloud, now: () => now, push: { send }, languageModel: null });
  return messages;
}

const sendAdvice = (uid) =>
  recordPushes(getDaytime(0), (dependencies) => adviseUser(dependencies, uid));

test('check 10: a Pro user who has had two notifications this week gets no third', async ({
  page,
}) => {
  const logChanges = [11, 12].map((daysAgo) =>
    put('adviceLog', buildLogEntry({ sentAt: getDaytime(daysAgo) })),
  );
  const uid = await openWithNotifications(page, logChanges);
  // The job runs in the past, when the users of concurrent tests were not due yet.
  await cloud.db.doc(`adviceSchedules/${uid}`).update({ dueAt: 0 });

  expect(await recordPushes(getDaytime(7), runAdviceJob)).toEqual([]);
  await page.getByRole('radio', { name: 'Enviados' }).click();
  await expect(shown(page, /^Enviado el/)).toHaveCount(2);

  expect(await recordPushes(getDaytime(4), runAdviceJob)).toHaveLength(1);
  await expect(shown(page, /^Enviado el/)).toHaveCount(3);
});

test('a tapped notification opens its insight, and then its rows', async ({ page }) => {
  const uid = await openWithNotifications(page);
  await button(page, 'Regresar').click();
  const [{ link }] = await sendAdvice(uid);
  await page.evaluate(
    (detail) => dispatchEvent(new CustomEvent('notification-tap', { detail })),
    link,
  );

  await expect(sheet(page).getByText(INSIGHT_TITLE)).toBeVisible();
  await button(sheet(page), 'Ver los 2 movimientos').click();
  await expect(button(page, /Walmart.*−\$842\.50/)).toHaveCount(2);
});

test('a muted kind is not sent', async ({ page }) => {
  const uid = await openWithNotifications(page);
  await button(page, 'Elegir avisos').click();
  const kindSwitch = page.getByRole('switch', { name: 'Cargos duplicados' });
  await kindSwitch.click();
  await expect(kindSwitch).not.toBeChecked();
  await waitForSync(page);
  expect(await sendAdvice(uid)).toEqual([]);
});

test('a row saved a moment ago yields an insight without the job, and it can be dismissed', async ({
  page,
}) => {
  await openAsMember(page, { user: { plan: 'pro' }, changes: [put('accounts', anAccount())] });
  await button(page, 'Agregar').click();
  await button(sheet(page), 'Agregar movimiento').click();
  await input(page, 'Monto').fill('350');
  await input(page, 'Descripción').fill('Manejo de cuenta');
  await button(sheet(page), /^Categoría: /).click();
  await page.getByRole('radio', { name: 'Comisiones e intereses' }).click();
  await button(page, 'Guardar').click();
  await openTab(page, 'Más');
  await button(page, 'Consejos').click();

  await button(page, /^Te cobraron \$350 de comisiones/).click();
  await button(sheet(page), 'Descartar').click();
  await expect(shown(page, 'Nada que señalar por ahora')).toBeVisible();
});

test('a sign-out made offline removes the token once the phone reconnects', async ({ page }) => {
  const uid = await openWithNotifications(page);
  await button(page, 'Regresar').click();
  await openTab(page, 'Más');
  await button(page, 'Ajustes').click();
  await page.context().setOffline(true);
  await button(page, 'Cerrar sesión').click();
  await button(sheet(page), 'Cerrar sesión').click();
  await expect(button(page, 'Explorar sin cuenta')).toBeVisible();

  await page.context().setOffline(false);
  await expect.poll(() => readPushTargets(cloud.db, uid)).toEqual([]);
});
