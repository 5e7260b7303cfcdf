import { captureScreens } from './support/capture';
import {
  buildTypicalData,
  GUEST_TODAY,
  LARGE_AMOUNT,
  openWithGuestClock,
} from './support/sampleData';
import { fillField, openPath, pressControl } from './support/steps';

captureScreens('budgets and payments', async (page, capture) => {
  await openWithGuestClock(page, buildTypicalData(GUEST_TODAY));
  await capture('budgets', openPath('/budgets'));
  await capture('budgets-form', pressControl(/^(Comida|Food), /));
  await capture('budgets-suggestions', openPath('/budgets'), pressControl('budgets:suggest.open'));
  await capture('calendar', openPath('/calendar'), pressControl('calendar:reminders.due'));
  await capture('recurring', openPath('/recurring'));
});

captureScreens('goals and calculators', async (page, capture) => {
  await openWithGuestClock(page, buildTypicalData(GUEST_TODAY));
  await capture('wealth', openPath('/wealth'));
  await capture('wealth-months', pressControl('wealth:seeMonths'));
  await capture('wealth-goal-form', openPath('/wealth'), pressControl('common:edit'));
  await capture('tools', openPath('/tools'));
  await capture('afford', openPath('/tools/afford'), fillField('tools:afford.price', '18000'));
  await capture('loan-invalid', openPath('/tools/loan'), pressControl('tools:calculate'));
  await capture(
    'loan-extreme',
    fillField('tools:loan.principal', LARGE_AMOUNT),
    fillField('tools:loan.rate', '12'),
    fillField('tools:loan.months', '3'),
  );
  await capture(
    'retirement',
    openPath('/tools/retirement'),
    fillField('tools:retirement.contribution', '8000'),
    fillField('tools:retirement.years', '30'),
  );
});
