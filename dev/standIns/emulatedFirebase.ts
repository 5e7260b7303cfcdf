import Constants from 'expo-constants';
import { browserLocalPersistence, connectAuthEmulator } from 'firebase/auth';
import { connectFirestoreEmulator } from 'firebase/firestore';
import { connectFirestoreEmulator as connectLiteEmulator } from 'firebase/firestore/lite';
import { connectFunctionsEmulator } from 'firebase/functions';
import { Platform } from 'react-native';
import { connectFirebase, phonePersistence, type Firebase } from '../../src/api/firebase';
import { portsFrom, PROJECT_ID } from '../ports';

/** Connects to the emulators on the machine that served the app. */
export function emulatedFirebase(): Firebase {
  const inBrowser = Platform.OS === 'web';
  const { hostname, port } = new URL(
    inBrowser ? location.href : `http://${Constants.expoConfig?.hostUri}`,
  );
  const ports = portsFrom(Number(port));
  const firebase = connectFirebase(
    { projectId: PROJECT_ID, apiKey: 'demo' },
    inBrowser ? browserLocalPersistence : phonePersistence(),
  );
  connectAuthEmulator(firebase.auth, `http://${hostname}:${ports.auth}`, { disableWarnings: true });
  connectFirestoreEmulator(firebase.firestore, hostname, ports.firestore);
  connectLiteEmulator(firebase.firestoreLite, hostname, ports.firestore);
  connectFunctionsEmulator(firebase.functions, hostname, ports.functions);
  return firebase;
}
