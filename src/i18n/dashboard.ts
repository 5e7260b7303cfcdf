import { strings } from './strings';

export const dashboard = strings({}, {});
