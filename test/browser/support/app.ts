import type { Change } from '@alcorte/domain/changes';
import { dayAt } from '@alcorte/domain/day';
import type { Locator, Page } from '@playwright/test';
import { PHONE } from './phone';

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

/** Opens the app at `path` as a guest who has already saved these changes. */
export async function openAsGuest(page: Page, changes: Change[] = [], path = '/') {
  await page.goto('/');
  await page.waitForFunction(() => 'seedGuest' in globalThis);
  await page.evaluate((json) => seedGuest(json), JSON.stringify(changes));
  await page.goto(path);
}

/** What the stand-in notifier has `shown` or `scheduled`. */
export function notifications(page: Page, list: 'shown' | 'scheduled'): Promise<unknown[]> {
  return page.evaluate(
    (key) => JSON.parse(localStorage.getItem(key) ?? '[]') as unknown[],
    `notifications/${list}`,
  );
}
