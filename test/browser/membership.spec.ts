import { put } from '@alcorte/domain/changes';
import { CLOUD_COLLECTIONS } from '@alcorte/domain/collections';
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

async function findDocumentPaths(uid) {
  const snapshots = await Promise.all(
    CLOUD_COLLECTIONS.map((name) => cloud.db.collection(name).where('userId', '==', uid).get()),
  );
  return snapshots.flatMap(({ docs }) => docs.map(({ ref }) => ref.path));
}

test('check 12: deleting the account signs out, and signing in again finds no data', async ({
  page,
}) => {
  const login = await openAsMember(page, { changes, path: '/settings' });
  await deleteAccountFromSettings(page);
  expect(await findDocumentPaths(login.uid)).toEqual([]);

  await button(page, 'Crear cuenta o entrar').click();
  await submitSignIn(page, login);
  await expect(shown(page, 'El correo o la contraseña no coinciden.')).toBeVisible();

  await page.getByRole('tab', { name: 'Cuenta nueva' }).click();
  await submitSignUp(page, login);
  await openTab(page, 'Más');
  await button(page, 'Ajustes').click();
  await button(page, /^Exportar datos/).click();
  await expect(button(page, /^Movimientos \(CSV\)/)).toContainText('0 registros');
});

test('an unsent edit on another device cannot restore a deleted account', async ({
  page,
  newPhone,
}) => {
  const login = await openAsMember(page, { changes, path: '/settings' });
  const otherDevice = await newPhone();
  await signIn(otherDevice, login, '/settings');
  await button(otherDevice, /^Tu nombre/).click();
  await otherDevice.context().setOffline(true);
  await input(otherDevice, 'Nombre').fill('Ana Sofía');
  await button(otherDevice, 'Guardar').click();
  await expect(button(otherDevice, /^Tu nombre/)).toContainText('Ana Sofía');

  await deleteAccountFromSettings(page);
  await otherDevice.context().setOffline(false);
  await expect(shown(otherDevice, ACCOUNT_DELETED)).toBeVisible();
  expect(await findDocumentPaths(login.uid)).toEqual([]);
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
