import type { Firebase } from '../../src/api/firebase';
import type { BillingService } from '../../src/services/billingService';
import type { Database } from '../../src/storage/database';

export function localBilling(_firebase: Firebase, _database: Database): BillingService | null {
  return null;
}
