import type { RouteTable } from '../../navigation/types';
import { ReceiptScreen } from './ReceiptScreen';

export const receiptsRoutes = {
  Receipt: { screen: () => ReceiptScreen, path: 'receipt' },
} satisfies RouteTable;
