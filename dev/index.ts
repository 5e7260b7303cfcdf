import { registerRootComponent } from 'expo';
import { Platform } from 'react-native';
import { createApp } from '../App';
import { phoneServices } from '../src/services';
import { openPhoneDatabase } from '../src/storage/phoneDatabase';
import { emulatePhoneAccessibility } from './standIns/browserAccessibility';
import { browserServices } from './standIns/browserServices';
import { emulatedFirebase } from './standIns/emulatedFirebase';
import { createLocalBilling } from './standIns/localBilling';
import { browserMedia, phoneMedia } from './standIns/localMedia';
import { exposeSeeding } from './standIns/seeding';
import { testIdentity } from './standIns/testIdentity';

const inBrowser = Platform.OS === 'web';
if (inBrowser) emulatePhoneAccessibility();

registerRootComponent(
  createApp(async () => {
    const opening = openPhoneDatabase();
    const firebase = emulatedFirebase();
    const database = await opening;
    if (inBrowser) await exposeSeeding(database, firebase);
    return {
      ...(inBrowser ? browserServices() : phoneServices()),
      firebase,
      database,
      identity: testIdentity,
      billing: createLocalBilling(firebase, database),
      media: inBrowser ? browserMedia : phoneMedia,
    };
  }),
);
