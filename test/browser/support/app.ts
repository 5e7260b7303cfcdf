import type { Change } from '@alcorte/domain/changes';
import { dayAt } from '@alcorte/domain/day';
import type { Locator, Page } from '@playwright/test';
import { PHONE } from './phone';

declare const launchApp: (path: string) => void;
declare const seedGuest: (json: string) => Promise<void>;

export const today = () => dayAt(Date.now(), PHONE.timezoneId);

export const button = (within: Page | Locator, name: string | RegExp) =>
  within.getByRole('button', { name, exact: true });
export const input = (within: Page | Locator, name: string) =>
  within.getByRole('textbox', { name, exact: true });

/** Text on the screen in view. Screens behind it stay mounted. */
export const shown = (within: Page | Locator, text: string | RegExp) =>
  within
    .getByText(text)
    .locator('xpath=self::*[not(ancestor::*[@aria-hidden="true"])]')
    .filter({ visible: true });

/** The sheet or dialog on top. */
export const sheet = (page: Page) => page.getByRole('dialog').last();

export const openTab = (page: Page, name: string) => page.getByRole('tab', { name }).click();

/** Loads the app, runs `seed` before its first screen, and launches it at `path`. */
export async function seedAndLaunch(page: Page, path: string, seed: () => Promise<void>) {
  await page.goto('/seed');
  await page.waitForFunction(() => 'launchApp' in globalThis);
  await seed();
  await page.evaluate((launchPath) => launchApp(launchPath), path);
}

/** Opens the app at `path` as a guest who has already saved `changes`. */
export function openAsGuest(page: Page, changes: Change[] = [], path = '/'): Promise<void> {
  return seedAndLaunch(page, path, () =>
    page.evaluate((json) => seedGuest(json), JSON.stringify(changes)),
  );
}

/** What the stand-in notifier has `shown` or `scheduled`. */
export function notifications(page: Page, list: 'shown' | 'scheduled'): Promise<unknown[]> {
  return page.evaluate(
    (key) => JSON.parse(localStorage.getItem(key) ?? '[]') as unknown[],
    `notifications/${list}`,
  );
}
