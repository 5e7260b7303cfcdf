import { script } from './processes';
import { checkAppBundles } from './release/appBundles';
import { checkInstalledFunctions } from './release/installedFunctions';

script(async () => {
  await checkAppBundles();
  await checkInstalledFunctions();
});
