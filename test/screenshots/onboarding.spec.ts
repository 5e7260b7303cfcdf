import { captureScreens } from './support/capture';
import { openWithGuestClock } from './support/sampleData';
import { fillField, goOffline, openPath, pressControl, waitForText } from './support/steps';

const EMPTY_SCREENS = {
  dashboard: '/',
  transactions: '/transactions',
  budgets: '/budgets',
  accounts: '/accounts',
  spending: '/spending',
  imports: '/imports',
  review: '/review/missing',
  calendar: '/calendar',
  recurring: '/recurring',
  wealth: '/wealth',
  afford: '/tools/afford',
  taxes: '/taxes',
  categories: '/categories',
};

const lockApp = async (page, language) => {
  page.once('dialog', (dialog) => dialog.accept());
  await pressControl('settings:lock.label')(page, language);
  await page.waitForFunction(() => localStorage.getItem('app-preview') === 'hidden');
  await page.evaluate(() => {
    for (const value of ['hidden', 'visible']) {
      Object.defineProperty(document, 'visibilityState', { value, configurable: true });
      document.dispatchEvent(new Event('visibilitychange'));
    }
  });
};

captureScreens('welcome and sign-in', async (page, capture) => {
  await page.goto('/');
  await capture('welcome-upload', waitForText('welcome:explore'));
  for (const [slideIndex, name] of ['check', 'privacy'].entries()) {
    await capture(
      `welcome-${name}`,
      pressControl('welcome:slide'),
      waitForText(new RegExp(`${slideIndex + 2} \\w+ 3$`)),
    );
  }
  await capture('sign-up', pressControl('common:createAccount'));
  await capture('sign-up-invalid', pressControl('auth:signUp.submit'));
  await capture(
    'sign-in-failed',
    pressControl('auth:signIn.tab'),
    fillField('auth:email', 'nadie@alcorte.example'),
    fillField('auth:password', 'incorrecta'),
    pressControl('auth:signIn.submit'),
    waitForText('auth:errors.wrongCredentials'),
  );
  await capture('sign-in-reset', pressControl('auth:forgotPassword'));
});

captureScreens('empty states', async (page, capture) => {
  await openWithGuestClock(page);
  for (const [name, path] of Object.entries(EMPTY_SCREENS)) {
    await capture(`${name}-empty`, openPath(path));
  }
});

captureScreens('guest limits', async (page, capture) => {
  await openWithGuestClock(page);
  for (const name of ['more', 'insights', 'plans', 'settings']) {
    await capture(`${name}-guest`, openPath(`/${name}`));
  }
  await capture('settings-erase', pressControl('settings:erase.label'));
  await capture('legal-privacy', pressControl('common:cancel'), openPath('/privacy'));
  await capture('legal-terms', openPath('/terms'));
  await capture('upload-guest', openPath('/upload'));
  await capture('upload-offline', goOffline, waitForText('common:refusals.offline'));
  await capture(
    'settings-locked',
    openPath('/settings'),
    lockApp,
    waitForText('settings:lock.locked'),
  );
});
