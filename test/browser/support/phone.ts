import { findChromium } from '../../../dev/scripts/prerequisites';
import { TEST_APP_URL } from '../../../dev/scripts/testPorts';

export const LAUNCH_OPTIONS = {
  executablePath: findChromium(),
  args: [
    '--disable-gpu',
    '--disable-quic',
    '--no-first-run',
    '--disable-background-networking',
    '--disable-component-update',
    '--disable-sync',
  ],
};

export const PHONE = {
  baseURL: TEST_APP_URL,
  viewport: { width: 390, height: 844 },
  locale: 'es-MX',
  timezoneId: 'America/Mexico_City',
};
