import { test as base, expect } from '@playwright/test';
import { PHONE } from './phone';

// What the browser and the SDK say of a refused call or a lost connection.
const EXPECTED_ERRORS =
  /Failed to load resource|Could not reach Cloud Firestore backend|HTTP error has no status/;

function collectErrors(page, errors) {
  page.on('pageerror', (error) => errors.push(error.stack));
  page.on('console', (message) => {
    if (message.type() === 'error' && !EXPECTED_ERRORS.test(message.text()))
      errors.push(message.text());
  });
}

/** `page` is one phone and `newPhone()` opens another. A console error on any fails the test. */
export const test = base.extend({
  page: async ({ page }, provide) => {
    const errors = [];
    collectErrors(page, errors);
    await provide(page);
    expect(errors).toEqual([]);
  },
  newPhone: async ({ browser }, provide) => {
    const errors = [];
    const contexts = [];
    await provide(async (options = {}) => {
      const context = await browser.newContext({ ...PHONE, ...options });
      contexts.push(context);
      const page = await context.newPage();
      collectErrors(page, errors);
      return page;
    });
    await Promise.all(contexts.map((context) => context.close()));
    expect(errors).toEqual([]);
  },
});

export { expect };
