import { registerRootComponent } from 'expo';
import { createApp } from './App';
import { connectFirebase, phonePersistence } from './src/api/firebase';
import { firebaseSettings } from './src/api/firebaseSettings';
import { phoneServices } from './src/services';
import { createPhoneIdentity } from './src/services/identity';
import { openPhoneDatabase } from './src/storage/phoneDatabase';

registerRootComponent(
  createApp(async () => {
    const settings = firebaseSettings();
    const database = await openPhoneDatabase();
    // After the steps that can fail, since a retry cannot initialize Firebase again.
    const firebase = connectFirebase(settings, phonePersistence());
    return {
      ...phoneServices(),
      firebase,
      database,
      identity: createPhoneIdentity(firebase),
      billing: null,
      media: null,
    };
  }),
);
