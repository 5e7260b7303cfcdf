import { strings } from './strings';

export const tools = strings({}, {});
