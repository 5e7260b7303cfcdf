import { randomUUID } from 'node:crypto';
import { put } from '@alcorte/domain/changes';
import { PROJECT_ID } from '../../dev/ports';
import { createMember } from '../../dev/samples/members';
import { anAccount, aTransaction } from '../../dev/samples/records';
import { readRecords } from '../../functions/src/records';
import { button, input, openAsGuest, openTab, sheet, shown } from './support/app';
import { cloud } from './support/cloud';
import { openAsMember, submitSignIn, submitSignUp, waitForSync } from './support/member';
import { expect, test } from './support/test';

const GUEST_DATA = [
  put('accounts', anAccount()),
  ...Array.from({ length: 10 }, () =>
    put('transactions', aTransaction({ date: '2026-03-10', amount: '-25.00' })),
  ),
];

/** The e-mails that the Auth emulator would have sent to `email`. */
async function listEmails(request, email) {
  const url = `http://${process.env.FIREBASE_AUTH_EMULATOR_HOST}/emulator/v1/projects/${PROJECT_ID}/oobCodes`;
  const { oobCodes } = await (await request.get(url)).json();
  return oobCodes.filter((code) => code.email === email);
}

test('check 2: a guest signs up, keeps 10 transactions and starts the trial', async ({
  page,
  newPhone,
  request,
}) => {
  const login = { email: `${randomUUID()}@alcorte.example`, password: 'contraseña larga' };
  await openAsGuest(page, GUEST_DATA);
  await button(page, 'Crear cuenta gratis').click();
  await submitSignUp(page, { ...login, email: ` ${login.email.toUpperCase()} ` });
  await expect(input(page, 'Correo')).toBeHidden();
  await waitForSync(page);
  await expect
    .poll(() => listEmails(request, login.email))
    .toMatchObject([{ requestType: 'VERIFY_EMAIL' }]);

  const otherPhone = await newPhone();
  await otherPhone.goto('/');
  await button(otherPhone, 'Crear cuenta o entrar').click();
  await submitSignIn(otherPhone, login);
  await openTab(otherPhone, 'Movimientos');
  await expect(shown(otherPhone, '10 movimientos')).toBeVisible();
  await otherPhone.goto('/plans');
  await expect(shown(otherPhone, 'Prueba Pro').first()).toBeVisible();
  await expect(shown(otherPhone, 'Quedan 30 días')).toBeVisible();
});

test('after a wrong password a guest can still sign in and merge', async ({ page }) => {
  const login = await createMember(cloud);
  await openAsGuest(page, GUEST_DATA);
  await button(page, 'Crear cuenta gratis').click();
  await submitSignIn(page, { ...login, password: 'incorrecta' });
  await expect(page.getByRole('alert')).toContainText('El correo o la contraseña no coinciden.');

  await submitSignIn(page, login);
  await button(sheet(page), 'Agregar a mi cuenta').click();
  await expect.poll(() => readRecords(cloud.db, 'transactions', login.uid)).toHaveLength(10);
});

test('a Google credential opens an account', async ({ page }) => {
  await page.goto('/');
  await button(page, 'Crear cuenta o entrar').click();
  await button(page, 'Continuar con Google').click();
  await openTab(page, 'Más');
  await button(page, /^Ajustes/).click();
  await expect(shown(page, 'Entras con Google')).toBeVisible();
});

test('a forgotten password gets a reset link', async ({ page, request }) => {
  const { email } = await createMember(cloud);
  await page.goto('/');
  await button(page, 'Crear cuenta o entrar').click();
  await openTab(page, 'Ya tengo cuenta');
  await input(page, 'Correo').fill(email);
  await button(page, 'Olvidé mi contraseña').click();
  await button(page, 'Enviar enlace').click();
  await expect(shown(page, 'Revisa tu correo')).toBeVisible();
  expect(await listEmails(request, email)).toMatchObject([{ requestType: 'PASSWORD_RESET' }]);
});

test('changing the password needs the current one', async ({ page }) => {
  const login = await openAsMember(page, { path: '/settings' });
  await button(page, 'Cambiar contraseña').click();
  await input(page, 'Contraseña actual').fill('incorrecta');
  await input(page, 'Contraseña nueva').fill('otra-clave-larga');
  await button(page, 'Guardar').click();
  await expect(shown(page, 'Esa no es tu contraseña actual.')).toBeVisible();

  await input(page, 'Contraseña actual').fill(login.password);
  await button(page, 'Guardar').click();
  await expect(shown(page, 'Cambiaste tu contraseña.')).toBeVisible();
  // The emulator stores the password unhashed.
  expect((await cloud.auth.getUser(login.uid)).passwordHash).toContain('otra-clave-larga');
});
