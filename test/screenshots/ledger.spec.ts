import { captureScreens } from './support/capture';
import {
  buildExtremeData,
  buildTypicalData,
  GUEST_TODAY,
  openWithGuestClock,
} from './support/sampleData';
import { fillField, openPath, pressControl } from './support/steps';

captureScreens('dashboard and accounts', async (page, capture) => {
  await openWithGuestClock(page, buildTypicalData(GUEST_TODAY));
  await capture('dashboard');
  await capture('dashboard-balance', pressControl('dashboard:balanceAsOf'));
  await capture('dashboard-menu', openPath('/'), pressControl('common:add'));
  await capture('spending', openPath('/spending'));
  await capture('spending-rows', pressControl(/^(Comida|Food)$/));
  await capture('accounts', openPath('/accounts'));
  await capture('account', openPath('/accounts/card'));
  await capture('account-form', pressControl('accounts:edit'));
  await capture('categories-form', openPath('/categories'), pressControl('categories:add'));
});

captureScreens('transactions', async (page, capture) => {
  const openList = openPath('/transactions');
  const openForm = [openList, pressControl('common:add'), pressControl('common:addTransaction')];
  await openWithGuestClock(page, buildTypicalData(GUEST_TODAY));
  await capture('transactions', openList);
  await capture('transactions-no-match', fillField('transactions:search', 'zzzz'));
  for (const filter of ['dates', 'accounts', 'amounts']) {
    await capture(
      `transactions-filter-${filter}`,
      openList,
      pressControl(`transactions:filters.${filter}`),
    );
  }
  await capture('transaction-form-invalid', ...openForm, pressControl('common:save'));
  await capture('transaction-form-date', pressControl('common:fields.date'));
  await capture('transaction-form-category', ...openForm, pressControl('common:fields.category'));
});

captureScreens('long names and large amounts', async (page, capture) => {
  await openWithGuestClock(page, buildExtremeData(GUEST_TODAY));
  await capture('dashboard-extreme');
  for (const name of ['spending', 'accounts', 'budgets', 'wealth', 'categories']) {
    await capture(`${name}-extreme`, openPath(`/${name}`));
  }
  await capture('taxes-extreme', openPath('/taxes'), pressControl(/^2026$/));
  await capture('account-extreme', openPath('/accounts/card'));
  await capture('transactions-extreme', openPath('/transactions'));
  await capture('transaction-form-extreme', pressControl('transactions:hasNote'));
  await capture('recurring-extreme', openPath('/recurring'));
  await capture('recurring-charge-extreme', pressControl(/^Distribuidora/));
  await capture('calendar-extreme', openPath('/calendar'));
  await capture('calendar-bill-extreme', pressControl(/no generar intereses|avoid interest/));
});
