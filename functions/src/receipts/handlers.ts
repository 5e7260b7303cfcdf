import type { Dependencies } from '../dependencies';

export function receiptFunctions(_dependencies: Dependencies) {
  return {};
}
