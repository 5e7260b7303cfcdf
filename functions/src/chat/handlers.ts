import type { Dependencies } from '../dependencies';

export function chatFunctions(_dependencies: Dependencies) {
  return {};
}
