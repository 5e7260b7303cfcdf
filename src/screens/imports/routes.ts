import type { RouteTable } from '../../navigation/types';
import { ImportsScreen } from './history/ImportsScreen';
import { ReviewScreen } from './review/ReviewScreen';
import { UploadScreen } from './upload/UploadScreen';

export const importsRoutes = {
  Upload: { screen: () => UploadScreen, path: 'upload' },
  Review: { screen: () => ReviewScreen, path: 'review/:importId' },
  Imports: { screen: () => ImportsScreen, path: 'imports' },
} satisfies RouteTable;
