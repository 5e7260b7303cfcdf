import type { Dependencies } from '../../functions/src/dependencies';

export function billingFunctions(_dependencies: Dependencies) {
  return {};
}
