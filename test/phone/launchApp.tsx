import { resetDevice } from './nativeModules';

import { configure, render } from '@testing-library/react-native';
import { openDatabaseAsync } from 'expo-sqlite';
import { AppRegistry } from 'react-native';
import { seedGuest } from '../../dev/standIns/seeding';
import { openDatabase } from '../../src/storage/database';
import { memorySql } from '../support/memoryDatabase';

jest.mock('expo-sqlite', () => ({ openDatabaseAsync: jest.fn() }));
jest.mock('expo-sqlite/kv-store', () => ({
  AsyncStorage: { getItem: async () => null, setItem: async () => {}, removeItem: async () => {} },
}));

configure({ asyncUtilTimeout: 30_000 });

const SETTINGS = {
  EXPO_PUBLIC_FIREBASE_API_KEY: 'key',
  EXPO_PUBLIC_FIREBASE_PROJECT_ID: 'demo-alcorte',
  EXPO_PUBLIC_FIREBASE_APP_ID: 'app',
};

const registerComponent = jest.spyOn(AppRegistry, 'registerComponent');
require('../../index');
const [, getRootComponent] = registerComponent.mock.lastCall;
const App = getRootComponent();

let sql;
openDatabaseAsync.mockResolvedValue({
  execAsync: (statements) => sql.script(statements),
  getAllAsync: (statement, values) => sql.query(statement, values),
});

beforeEach(async () => {
  resetDevice();
  Object.assign(process.env, SETTINGS);
  globalThis.fetch = jest.fn().mockRejectedValue(new Error('These tests have no network.'));
  sql = await memorySql();
  await openDatabase(sql);
});

/** Mounts the component that index.ts registers. */
export const launchApp = () => render(<App />);

export async function launchAsGuest(changes = []) {
  await seedGuest(await openDatabase(sql), changes);
  return launchApp();
}
