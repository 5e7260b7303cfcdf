import { strings } from './strings';

export const advice = strings({}, {});
