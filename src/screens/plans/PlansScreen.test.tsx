import { put } from '@alcorte/domain/changes';
import { DAY_MS } from '@alcorte/domain/day';
import { NEW_USER } from '@alcorte/domain/entities/user';
import { recordGuestRead } from '@alcorte/domain/guestUsage';
import { screen, userEvent } from '@testing-library/react-native';
import { renderInApp } from '../../../test/components/renderInApp';
import { SessionContext } from '../../session/useSession';
import { PlansScreen } from './PlansScreen';

const addDaysToNow = (dayCount) => Date.now() + dayCount * DAY_MS;

const createBilling = (overrides) => ({
  getPlan: async () => 'free',
  onChange: () => () => {},
  ...overrides,
});

const renderAsMember = (membership, billing = null) =>
  renderInApp(
    <SessionContext value={{ status: 'member', uid: 'uid' }}>
      <PlansScreen />
    </SessionContext>,
    { changes: [put('users', { ...NEW_USER, ...membership })], services: { billing } },
  );

test('a build without billing says so and offers no purchase', async () => {
  await renderAsMember({});
  expect(await screen.findByText('Las compras aún no están disponibles.')).toBeOnTheScreen();
  expect(screen.queryByText('Elegir Pro')).toBeNull();
});

test('an expired trial shows the Free plan', async () => {
  await renderAsMember({ trialEndsAt: addDaysToNow(-1) });
  expect(await screen.findByText('Sin costo y sin fecha de vencimiento.')).toBeOnTheScreen();
});

test('a trial names the purchased plan that follows it', async () => {
  await renderAsMember({
    trialEndsAt: addDaysToNow(5),
    plan: 'plus',
    planEndsAt: addDaysToNow(30),
  });
  expect(await screen.findByText(/pasas a Plus con todos tus datos/)).toBeOnTheScreen();
});

test('a purchase that the server has not granted is shown as pending', async () => {
  await renderAsMember({}, createBilling({ getPlan: async () => 'pro' }));
  expect(await screen.findByText(/esperamos su confirmación/)).toBeOnTheScreen();
  expect(await screen.findByText('Sin costo y sin fecha de vencimiento.')).toBeOnTheScreen();
});

test('a failed purchase shows an error', async () => {
  await renderAsMember(
    {},
    createBilling({ purchase: () => Promise.reject(new Error('declined')) }),
  );
  await userEvent.press(await screen.findByText('Elegir Pro'));
  expect(await screen.findByText(/La tienda no pudo completar/)).toBeOnTheScreen();
});

test('guest usage counts each file once', async () => {
  const changes = ['first', 'first', 'second'].map((fileId) => recordGuestRead('receipts', fileId));
  await renderInApp(<PlansScreen />, { changes });
  expect(await screen.findByText('2 de 5')).toBeOnTheScreen();
});
