import { DAY_MS } from '@alcorte/domain/day';
import type { Tier } from '@alcorte/domain/entities/user';
import type { z } from 'zod';
import { callServer } from '../../src/api/callServer';
import type { Firebase } from '../../src/api/firebase';
import type { BillingService } from '../../src/services/billingService';
import type { Database } from '../../src/storage/database';
import { readDeviceValue, writeDeviceValue } from '../../src/storage/deviceValues';
import { purchaseSchema, reportPurchase } from './purchaseCall';

type Purchase = z.infer<typeof purchaseSchema>;

const PERIOD_MS = 30 * DAY_MS;

/** A BillingService that charges nothing. It stores one purchase per uid on the device, with no renewal. */
export function createLocalBilling(firebase: Firebase, database: Database): BillingService {
  const listeners = new Set<(tier: Tier) => void>();

  async function getStorageKey() {
    await firebase.auth.authStateReady();
    return `purchase/${firebase.auth.currentUser?.uid}`;
  }

  async function readActivePurchase(): Promise<Purchase | null> {
    const key = await getStorageKey();
    const saved = await database.transaction((sql) => readDeviceValue(sql, key));
    const purchase = saved === null ? null : purchaseSchema.parse(JSON.parse(saved));
    return purchase && Date.now() < purchase.planEndsAt ? purchase : null;
  }

  async function savePurchase(purchase: Purchase): Promise<Tier> {
    const key = await getStorageKey();
    await callServer(firebase, reportPurchase, purchase);
    await database.transaction((sql) => writeDeviceValue(sql, key, JSON.stringify(purchase)));
    listeners.forEach((listener) => listener(purchase.plan));
    return purchase.plan;
  }

  return {
    getPlan: async () => (await readActivePurchase())?.plan ?? 'free',
    purchase: (plan) => savePurchase({ plan, planEndsAt: Date.now() + PERIOD_MS }),
    async restore() {
      const purchase = await readActivePurchase();
      return purchase ? savePurchase(purchase) : 'free';
    },
    onChange(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
