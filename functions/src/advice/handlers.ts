import type { Dependencies } from '../dependencies';

export function adviceFunctions(_dependencies: Dependencies) {
  return {};
}
