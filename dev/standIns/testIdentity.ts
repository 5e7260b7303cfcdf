import type { Identity } from '../../src/services/identity';

export const testIdentity: Identity = {};
