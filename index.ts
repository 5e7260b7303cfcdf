import { registerRootComponent } from 'expo';
import { createApp } from './App';
import { connectFirebase, phonePersistence } from './src/api/firebase';
import { firebaseSettings } from './src/api/firebaseSettings';
import { phoneServices } from './src/services';
import { phoneIdentity } from './src/services/identity';
import { openPhoneDatabase } from './src/storage/phoneDatabase';

registerRootComponent(
  createApp(async () => {
    const firebase = connectFirebase(firebaseSettings(), phonePersistence());
    return {
      ...phoneServices(),
      firebase,
      database: await openPhoneDatabase(),
      identity: phoneIdentity(firebase),
      billing: null,
      media: null,
    };
  }),
);
