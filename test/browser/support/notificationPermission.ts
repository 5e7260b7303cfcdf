import type { Page } from '@playwright/test';

/** Call before the app opens. */
export const denyNotifications = (page: Page) =>
  page.addInitScript(() => localStorage.setItem('notifications/permission', '"denied"'));
