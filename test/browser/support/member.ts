import type { Change } from '@alcorte/domain/changes';
import type { User } from '@alcorte/domain/entities/user';
import { expect, type Page } from '@playwright/test';
import { createMember, type Login } from '../../../dev/samples/members';
import { button, input, seedAndLaunch } from './app';
import { cloud } from './cloud';

declare const seedMember: (email: string, password: string) => Promise<void>;
declare const countUnsentEdits: () => Promise<number>;

type Credentials = Pick<Login, 'email' | 'password'>;

/** Opens the app at `path` on a fresh device, signed in and with the account downloaded. */
export function signIn(page: Page, login: Credentials, path = '/'): Promise<void> {
  return seedAndLaunch(page, path, () =>
    page.evaluate(({ email, password }) => seedMember(email, password), login),
  );
}

/** Creates a member (on Free unless `user` says otherwise) who has saved `changes`, and signs in. */
export async function openAsMember(
  page: Page,
  { user, changes, path }: { user?: Partial<User>; changes?: Change[]; path?: string } = {},
): Promise<Login> {
  const login = await createMember(cloud, user, changes);
  await signIn(page, login, path);
  return login;
}

/** Waits until the server has acknowledged every edit saved on `page`. */
export async function waitForSync(page: Page): Promise<void> {
  await expect.poll(() => page.evaluate(() => countUnsentEdits()), { timeout: 60_000 }).toBe(0);
}

async function fillCredentials(page: Page, { email, password }: Credentials): Promise<void> {
  await input(page, 'Correo').fill(email);
  await input(page, 'Contraseña').fill(password);
}

/** Submits the sign-up form of the open Auth screen. */
export async function submitSignUp(page: Page, credentials: Credentials): Promise<void> {
  await input(page, 'Nombre').fill('Ana');
  await fillCredentials(page, credentials);
  await button(page, 'Crear cuenta').click();
}

/** Submits the sign-in form of the open Auth screen. */
export async function submitSignIn(page: Page, credentials: Credentials): Promise<void> {
  await page.getByRole('tab', { name: 'Ya tengo cuenta' }).click();
  await fillCredentials(page, credentials);
  await button(page, 'Entrar').click();
}
