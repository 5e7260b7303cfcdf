import { strings } from './strings';

export const legal = strings({}, {});
