import { device, tapNotification } from './nativeModules';

import { act, fireEventAsync, screen } from '@testing-library/react-native';
import { getLinkingURL } from 'expo-linking';
import { AccessibilityInfo, DeviceEventEmitter, Platform } from 'react-native';
import { launchApp, launchAsGuest } from './launchApp';

jest.mock('expo-linking', () => ({ getLinkingURL: jest.fn() }));

const findHeading = (name) => screen.findByRole('heading', { name });
const queryHeading = (name) => screen.queryByRole('heading', { name });
const pressButton = async (name) =>
  fireEventAsync.press(await screen.findByRole('button', { name }));
const emitDeviceEvent = (name, event = {}) => act(async () => DeviceEventEmitter.emit(name, event));

async function openTransactionSheet() {
  await launchAsGuest();
  await pressButton('Agregar');
  await pressButton('Agregar movimiento');
  await findHeading('Agregar movimiento');
}

describe('launch', () => {
  // This test must be the first, since the app keeps its services once they have opened.
  test('names a missing setting', async () => {
    delete process.env.EXPO_PUBLIC_FIREBASE_PROJECT_ID;
    launchApp();
    expect(
      await screen.findByText('Missing settings: EXPO_PUBLIC_FIREBASE_PROJECT_ID'),
    ).toBeOnTheScreen();
  });

  test('a new guest reaches the dashboard without a network request', async () => {
    launchApp();
    await pressButton(/Explorar/);
    await screen.findByLabelText('Agregar');
    expect(fetch).not.toHaveBeenCalled();
  });

  test('mounts again in the same runtime, as when Android recreates the activity', async () => {
    await launchAsGuest();
    await screen.findByLabelText('Agregar');
    screen.unmount();
    launchApp();
    expect(await screen.findByLabelText('Agregar')).toBeOnTheScreen();
  });

  test('opens the screen of the launch link', async () => {
    getLinkingURL.mockReturnValueOnce('alcorte://settings');
    await launchAsGuest();
    expect(await findHeading('Ajustes')).toBeOnTheScreen();
  });

  test('opens the screen of the launch notification', async () => {
    tapNotification('settings');
    await launchAsGuest();
    expect(await findHeading('Ajustes')).toBeOnTheScreen();
  });

  test('opens the dashboard for a notification with an unknown link', async () => {
    getLinkingURL.mockReturnValueOnce('alcorte://settings');
    await launchAsGuest();
    await findHeading('Ajustes');
    await act(async () => tapNotification('future-screen'));
    expect(await screen.findByLabelText('Agregar')).toBeOnTheScreen();
  });

  test('keeps a linked screen hidden while the app is locked', async () => {
    device.secureValues['app-lock'] = 'true';
    device.authenticationResult = { success: false };
    getLinkingURL.mockReturnValueOnce('alcorte://settings');
    await launchAsGuest();
    expect(await screen.findByText('Ajustes', { includeHiddenElements: true })).not.toBeVisible();
  });
});

test('the tab bar hides while the keyboard is open', async () => {
  await launchAsGuest();
  await screen.findByLabelText('Inicio');
  await emitDeviceEvent(Platform.OS === 'ios' ? 'keyboardWillShow' : 'keyboardDidShow');
  expect(screen.queryByLabelText('Inicio')).toBeNull();
  await emitDeviceEvent('keyboardDidHide');
});

describe('a sheet', () => {
  test('hides the screen behind it from screen readers', async () => {
    await openTransactionSheet();
    expect(screen.queryByLabelText('Inicio')).toBeNull();
  });

  test('does not cover the screen that a notification opens', async () => {
    await openTransactionSheet();
    await act(async () => tapNotification('settings'));
    await findHeading('Ajustes');
    expect(queryHeading('Agregar movimiento')).toBeNull();
  });

  test('keeps its typed text when the user returns from a notification', async () => {
    await openTransactionSheet();
    await fireEventAsync.changeText(screen.getByLabelText('Descripción'), 'Tacos');
    await act(async () => tapNotification('settings'));
    await pressButton('Regresar');
    expect(await screen.findByDisplayValue('Tacos')).toBeOnTheScreen();
  });

  if (Platform.OS === 'ios') {
    test('announces a validation error to VoiceOver', async () => {
      await openTransactionSheet();
      await pressButton('Guardar');
      await screen.findAllByText('Falta este dato.');
      expect(AccessibilityInfo.announceForAccessibilityWithOptions).toHaveBeenCalledWith(
        'Monto: Falta este dato.',
        { queue: true },
      );
    });
  }

  if (Platform.OS === 'android') {
    test('stays open when Back closes its picker', async () => {
      await openTransactionSheet();
      await pressButton(/^Categoría:/);
      await findHeading('Categoría');
      await emitDeviceEvent('hardwareBackPress');
      expect(queryHeading('Agregar movimiento')).toBeOnTheScreen();
    });

    test('asks before Back discards typed text', async () => {
      await openTransactionSheet();
      await fireEventAsync.changeText(screen.getByLabelText('Descripción'), 'Tacos');
      await emitDeviceEvent('hardwareBackPress');
      expect(await findHeading('¿Descartar los cambios?')).toBeOnTheScreen();
    });
  }
});
