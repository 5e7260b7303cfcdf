import { Refusal } from '@alcorte/domain/calls/refusal';
import { screen, userEvent, waitFor } from '@testing-library/react-native';
import { renderInApp } from '../../../test/components/renderInApp';
import { callServer } from '../../api/callServer';
import { Text } from '../../components/Text';
import { useFormat } from '../../hooks/useFormat';
import { sendVerificationEmail } from '../../session/emailLogin';
import { SessionContext } from '../../session/useSession';
import { VerificationNotice } from '../auth/VerificationNotice';
import { DeleteAccountSheet } from './DeleteAccountSheet';
import { DisplaySection } from './DisplaySection';
import { EraseGuestButton } from './EraseGuestButton';
import { ExportSheet } from './ExportSheet';
import { NotificationSection } from './NotificationSection';

jest.mock('../../api/callServer');
jest.mock('../../session/emailLogin');

const eraseLocalData = jest.fn();
beforeEach(() => {
  callServer.mockReset();
  eraseLocalData.mockReset();
});

const pressText = async (text) => userEvent.press(await screen.findByText(text));

const renderWithSession = (element, services) =>
  renderInApp(<SessionContext value={{ eraseLocalData }}>{element}</SessionContext>, { services });

describe('deleting an account', () => {
  async function submitConfirmation(text) {
    await renderWithSession(<DeleteAccountSheet />);
    await userEvent.type(await screen.findByLabelText('Escribe DELETE para confirmar'), text);
    await pressText('Eliminar para siempre');
  }

  test('sends nothing when the confirmation word is wrong', async () => {
    await submitConfirmation('BORRAR');
    expect(await screen.findByText('Escribe DELETE tal cual, en mayúsculas.')).toBeOnTheScreen();
    expect(callServer).not.toHaveBeenCalled();
  });

  test('accepts the trailing space that a keyboard suggestion adds', async () => {
    await submitConfirmation('DELETE ');
    await waitFor(() => expect(eraseLocalData).toHaveBeenCalled());
  });

  test('keeps local data when the server call fails', async () => {
    callServer.mockRejectedValue(new Refusal('unavailable'));
    await submitConfirmation('DELETE');
    expect(await screen.findByText(/No pudimos terminar de eliminar/)).toBeOnTheScreen();
    expect(eraseLocalData).not.toHaveBeenCalled();
  });
});

test('a guest who erases offline loses their local data and their anonymous login', async () => {
  callServer.mockRejectedValue(new Refusal('offline'));
  const auth = {
    authStateReady: async () => {},
    currentUser: { isAnonymous: true },
    signOut: jest.fn(),
  };
  await renderWithSession(<EraseGuestButton />, { firebase: { auth } });
  await pressText('Borrar todos mis datos');
  await pressText('Borrar todo');
  await waitFor(() => expect(eraseLocalData).toHaveBeenCalled());
  expect(auth.signOut).toHaveBeenCalled();
});

test('a failed export shows an error', async () => {
  const files = { share: () => Promise.reject(new Error('disk full')) };
  await renderInApp(<ExportSheet />, { services: { files } });
  await pressText('Todos tus datos (JSON)');
  expect(await screen.findByText(/No pudimos crear el archivo/)).toBeOnTheScreen();
});

test('notification switches are disabled when the permission is denied', async () => {
  const notifier = { permission: async () => 'denied' };
  await renderInApp(<NotificationSection />, { services: { notifier } });
  await screen.findByText('Abrir ajustes del teléfono');
  expect(screen.getByRole('switch', { name: 'Recordatorios de tarjetas' })).toBeDisabled();
});

test('an unverified member can ask for the link again', async () => {
  const currentUser = { emailVerified: false, reload: async () => {} };
  const auth = { authStateReady: async () => {}, currentUser };
  await renderInApp(<VerificationNotice />, { services: { firebase: { auth } } });
  await pressText('Reenviar enlace');
  await waitFor(() => expect(sendVerificationEmail).toHaveBeenCalledWith(auth));
});

test('the display currency labels pesos and converts nothing', async () => {
  const PesoAmount = () => <Text>{useFormat().money('-1234.50')}</Text>;
  await renderInApp(
    <>
      <DisplaySection />
      <PesoAmount />
    </>,
  );
  await pressText('Peso mexicano (MXN)');
  await pressText('Dólar estadounidense (USD)');
  expect(await screen.findByText('−$1,234.50 MXN')).toBeOnTheScreen();
});
