import { patch, put } from '@alcorte/domain/changes';
import { writeToCloud } from '../../dev/samples/members';
import { anAccount, aTransaction } from '../../dev/samples/records';
import { readRecords } from '../../functions/src/records';
import { button, input, openTab, sheet, shown } from './support/app';
import { cloud } from './support/cloud';
import { openAsMember, signIn, submitSignIn, waitForSync } from './support/member';
import { expect, test } from './support/test';

const MEMBER = {
  changes: [
    put('accounts', anAccount()),
    put('transactions', aTransaction({ id: 'row', date: '2026-03-10', amount: '-25.00' })),
  ],
};

/**
 * Restarts the app with no route to any server, and returns a function that reconnects it.
 * `setOffline` would also block the app's own files, which a phone has installed.
 */
async function restartOffline(page, baseURL) {
  await page.goto('about:blank');
  await page.context().setOffline(false);
  await page.route(
    (url) => url.origin !== baseURL,
    (route) => route.abort('internetdisconnected'),
  );
  await page.addInitScript(() =>
    Object.defineProperty(navigator, 'onLine', { value: false, configurable: true }),
  );
  await page.goto('/');
  return async () => {
    await page.unrouteAll();
    await page.evaluate(() => {
      delete navigator.onLine;
      navigator.connection.dispatchEvent(new Event('change'));
    });
  };
}

async function disconnect(page) {
  await page.getByRole('button').first().waitFor();
  await page.context().setOffline(true);
}

async function openTransaction(page) {
  await openTab(page, 'Movimientos');
  await button(page, /^Oxxo/).click();
}

async function saveNote(page, note) {
  await openTransaction(page);
  await input(sheet(page), 'Nota').fill(note);
  await button(sheet(page), 'Guardar').click();
  await expect(sheet(page)).toBeHidden();
}

test('check 11: offline, Upload needs a connection, and an edit survives a restart and syncs later', async ({
  page,
  newPhone,
  baseURL,
}) => {
  const login = await openAsMember(page, { ...MEMBER, path: '/upload' });
  await disconnect(page);
  await expect(shown(page, 'Necesita conexión')).toBeVisible();
  await button(page, 'Regresar').click();
  await saveNote(page, 'Sin señal');

  const reconnect = await restartOffline(page, baseURL);
  await expect(shown(page, '1 cambio se enviará cuando haya conexión')).toBeVisible();
  await openTransaction(page);
  await expect(input(sheet(page), 'Nota')).toHaveValue('Sin señal');

  await reconnect();
  await waitForSync(page);
  const otherPhone = await newPhone();
  await signIn(otherPhone, login);
  await openTransaction(otherPhone);
  await expect(input(sheet(otherPhone), 'Nota')).toHaveValue('Sin señal');
});

test('sign-out warns of an unsent edit, hides it, and sends it at the next sign-in', async ({
  page,
}) => {
  const login = await openAsMember(page, MEMBER);
  await disconnect(page);
  await saveNote(page, 'Sin señal');
  await openTab(page, 'Más');
  await button(page, /^Ajustes/).click();
  await button(page, 'Cerrar sesión').click();
  await expect(sheet(page)).toContainText('Tienes 1 cambio sin enviar');
  await button(sheet(page), 'Cerrar sesión').click();

  await button(page, 'Explorar sin cuenta').click();
  await openTab(page, 'Movimientos');
  await expect(shown(page, 'Aún no hay movimientos')).toBeVisible();

  await page.context().setOffline(false);
  await openTab(page, 'Más');
  await button(page, /Crear cuenta/).click();
  await submitSignIn(page, login);
  await expect
    .poll(() => readRecords(cloud.db, 'transactions', login.uid))
    .toMatchObject([{ note: 'Sin señal' }]);
});

test('a device that was offline erases an account that was deleted meanwhile', async ({ page }) => {
  const { uid } = await openAsMember(page, MEMBER);
  await disconnect(page);
  await saveNote(page, 'Sin señal');
  await page.goto('about:blank');
  await Promise.all([cloud.db.doc(`users/${uid}`).delete(), cloud.auth.deleteUser(uid)]);

  await page.context().setOffline(false);
  await page.goto('/');
  await expect(shown(page, /Tu cuenta se eliminó/)).toBeVisible();
  expect(await page.evaluate('countUnsentEdits()')).toBe(0);
});

test('an open app follows each change on the server, up to the account’s deletion', async ({
  page,
}) => {
  const { uid } = await openAsMember(page, { ...MEMBER, path: '/transactions' });
  for (const description of ['Soriana', 'Chedraui', 'La Comer']) {
    await writeToCloud(cloud.db, uid, [patch('transactions', 'row', { description })]);
    await expect(shown(page, description)).toBeVisible();
  }
  await cloud.db.doc(`users/${uid}`).delete();
  await expect(shown(page, /Tu cuenta se eliminó/)).toBeVisible();
});
