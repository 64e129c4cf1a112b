import { UploadsScreen } from '@/screens/media/UploadsScreen';

import type { RouteTable } from '../types';

export type MediaParams = {
  Uploads: undefined;
};

export const mediaRoutes: RouteTable<MediaParams> = {
  Uploads: { screen: UploadsScreen },
};
