import { defineCallable } from '../../functions/src/callable';
import type { Dependencies } from '../../functions/src/dependencies';
import { grantPlan } from '../../functions/src/membership/grantPlan';
import { reportPurchase } from '../standIns/purchaseCall';

export function createBillingFunctions(dependencies: Dependencies) {
  return defineCallable(dependencies, reportPurchase, async (grant, { uid }) => {
    await grantPlan(dependencies, uid, grant);
    return {};
  });
}
