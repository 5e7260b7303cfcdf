import { put } from '@alcorte/domain/changes';
import { CLOUD_COLLECTIONS } from '@alcorte/domain/collections';
import { createMember } from '../../dev/samples/members';
import { anAccount, aTransaction } from '../../dev/samples/records';
import { button, input, openTab, shown } from './support/app';
import { cloud } from './support/cloud';
import { openAsMember, signIn, submitSignIn, submitSignUp } from './support/member';
import { expect, test } from './support/test';

const ACCOUNT_DELETED = 'Tu cuenta se eliminó';

const changes = [
  put('accounts', anAccount()),
  put('transactions', aTransaction({ date: '2026-03-01', amount: '-85.50', description: 'Oxxo' })),
];

async function deleteAccountFromSettings(page) {
  const response = page.waitForResponse(
    (candidate) =>
      candidate.url().endsWith('/deleteAccount') && candidate.request().method() === 'POST',
  );
  await button(page, 'Eliminar mi cuenta').click();
  await input(page, 'Escribe DELETE para confirmar').fill('DELETE');
  await button(page, 'Eliminar para siempre').click();
  await response;
  await expect(shown(page, ACCOUNT_DELETED)).toBeVisible();
}

async function saveNameOffline(page, name) {
  await button(page, /^Tu nombre/).click();
  await page.context().setOffline(true);
  await input(page, 'Nombre').fill(name);
  await button(page, 'Guardar').click();
  await expect(button(page, /^Tu nombre/)).toContainText(name);
}

async function findDocumentPaths(uid) {
  const snapshots = await Promise.all(
    CLOUD_COLLECTIONS.map((name) => cloud.db.collection(name).where('userId', '==', uid).get()),
  );
  return snapshots.flatMap(({ docs }) => docs.map(({ ref }) => ref.path));
}

test('check 12: deleting the account signs out both devices, and signing in again finds no data', async ({
  page,
  newPhone,
}) => {
  const login = await createMember(cloud, {}, changes);
  const offlineDevice = await newPhone();
  await Promise.all([signIn(page, login, '/settings'), signIn(offlineDevice, login, '/settings')]);
  await saveNameOffline(offlineDevice, 'Ana Sofía');

  await deleteAccountFromSettings(page);
  await offlineDevice.context().setOffline(false);
  await expect(shown(offlineDevice, ACCOUNT_DELETED)).toBeVisible();
  expect(await findDocumentPaths(login.uid)).toEqual([]);

  await button(page, 'Crear cuenta o entrar').click();
  await submitSignIn(page, login);
  await expect(shown(page, 'El correo o la contraseña no coinciden.')).toBeVisible();
  await openTab(page, 'Cuenta nueva');
  await submitSignUp(page, login);
  await openTab(page, 'Movimientos');
  await expect(shown(page, 'Aún no hay movimientos')).toBeVisible();
});

test('restoring grants a purchase again after the server lost it', async ({ page }) => {
  const { uid } = await openAsMember(page, { path: '/plans' });
  const userRef = cloud.db.doc(`users/${uid}`);
  await button(page, 'Elegir Plus').click();
  await expect(shown(page, '0 de 100')).toBeVisible();

  await userRef.update({ plan: 'free' });
  await button(page, 'Restaurar compras').click();
  await expect(shown(page, 'Restauramos tu plan Plus.')).toBeVisible();
  expect((await userRef.get()).get('plan')).toBe('plus');
});
