import { strings } from './strings';

export const plans = strings({}, {});
