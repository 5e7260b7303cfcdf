import { strings } from './strings';

export const family = strings({}, {});
