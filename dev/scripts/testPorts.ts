import { LOOPBACK, portsFrom } from '../ports';

/** Tests and benchmarks keep off the ports of `npm run dev`, so both can run at once. */
export const TEST_PORTS = portsFrom(Number(process.env.ALCORTE_TEST_PORT ?? 9400));
export const TEST_APP_URL = `http://${LOOPBACK}:${TEST_PORTS.app}`;
