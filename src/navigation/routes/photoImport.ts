import { FindTripsScreen } from '@/screens/photoImport/FindTripsScreen';
import { ImportPhotosScreen } from '@/screens/photoImport/ImportPhotosScreen';

import type { RouteTable } from '../types';

export type PhotoImportParams = {
  ImportPhotos: { tripId?: string } | undefined;
  FindTrips: undefined;
};

export const photoImportRoutes: RouteTable<PhotoImportParams> = {
  ImportPhotos: { screen: ImportPhotosScreen },
  FindTrips: { screen: FindTripsScreen },
};
