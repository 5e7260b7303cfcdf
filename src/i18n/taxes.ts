import { strings } from './strings';

export const taxes = strings({}, {});
