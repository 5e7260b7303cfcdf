import type { Dependencies } from '../dependencies';

export function importFunctions(_dependencies: Dependencies) {
  return {};
}
