import type { RouteTable } from '../../navigation/types';
import { ChatScreen } from './ChatScreen';

export const chatRoutes = { Chat: { screen: () => ChatScreen, path: 'chat' } } satisfies RouteTable;
