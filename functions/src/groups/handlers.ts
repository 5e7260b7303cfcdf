import type { Dependencies } from '../dependencies';

export function groupFunctions(_dependencies: Dependencies) {
  return {};
}
