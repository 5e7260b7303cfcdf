import type { Page } from '@playwright/test';

export type Language = 'es' | 'en';
export type Step = (page: Page, language: Language) => Promise<unknown>;

/** An i18n key such as `review:menu.title`, or a pattern for text that comes from the data. */
type Label = string | RegExp;

let navigationCount = 0;

function buildPattern(label: Label, language: Language): RegExp {
  if (label instanceof RegExp) return label;
  const [namespace, keyPath] = label.split(':');
  const translations = require(`../../../src/i18n/${namespace}`)[namespace][language];
  const text = keyPath.split('.').reduce((node, key) => node?.[key], translations);
  if (typeof text !== 'string') throw new Error(`Unknown i18n key "${label}"`);
  const source = text.replace(/[$()*+.?[\]^|]/g, '\\$&').replace(/{{\w+}}/g, '.+');
  // A picker's accessible name is its label followed by its value.
  return new RegExp(`^${source}(: .+)?$`);
}

/** The last visible match is in the topmost sheet, if one is open. */
function locate(page: Page, label: Label, language: Language) {
  const pattern = buildPattern(label, language);
  return page.getByLabel(pattern).or(page.getByText(pattern)).filter({ visible: true }).last();
}

/** Remounts the screens at `path` without reloading the app. The query makes each URL unique. */
export const openPath =
  (path: string): Step =>
  async (page) => {
    const previousHeading = await page.locator('[role=heading]').first().elementHandle();
    await page.evaluate((url) => {
      history.replaceState(null, '', url);
      dispatchEvent(new PopStateEvent('popstate'));
    }, `${path}?navigation=${++navigationCount}`);
    await page.waitForFunction((heading) => !heading.isConnected, previousHeading);
  };

export const pressControl =
  (label: Label): Step =>
  (page, language) =>
    locate(page, label, language).click();

export const waitForText =
  (label: Label): Step =>
  (page, language) =>
    locate(page, label, language).waitFor({ timeout: 60_000 });

export const fillField =
  (label: Label, value: string): Step =>
  (page, language) =>
    page
      .getByLabel(buildPattern(label, language))
      .and(page.locator('input:visible'))
      .last()
      .fill(value);

export const chooseFiles =
  (label: Label, files: { name: string; mimeType: string; buffer: Buffer }[]): Step =>
  async (page, language) => {
    const [chooser] = await Promise.all([
      page.waitForEvent('filechooser'),
      pressControl(label)(page, language),
    ]);
    await chooser.setFiles(files);
  };

/** Every later request to the callable `name` fails, or never gets a response. */
export const interceptCall =
  (name: string, outcome: 'abort' | 'hang'): Step =>
  (page) =>
    page.route(`**/${name}`, (route) => outcome === 'abort' && route.abort());

export const goOffline: Step = (page) => page.context().setOffline(true);
