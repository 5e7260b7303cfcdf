import type { Dependencies } from '../dependencies';

export function membershipFunctions(_dependencies: Dependencies) {
  return {};
}
