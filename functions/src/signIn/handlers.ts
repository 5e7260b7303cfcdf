import type { Dependencies } from '../dependencies';

export function signInFunctions(_dependencies: Dependencies) {
  return {};
}
