import { strings } from './strings';

export const imports = strings({}, {});
