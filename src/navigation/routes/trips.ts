import { TripDetailScreen } from '@/screens/trips/TripDetailScreen';
import { UnassignedPhotosScreen } from '@/screens/trips/UnassignedPhotosScreen';
import { UserProfileScreen } from '@/screens/trips/UserProfileScreen';

import type { RouteTable } from '../types';

export type TripsParams = {
  UserProfile: { userId: string };
  TripDetail: { tripId: string };
  UnassignedPhotos: undefined;
};

export const tripsRoutes: RouteTable<TripsParams> = {
  UserProfile: { screen: UserProfileScreen, path: 'users/:userId' },
  TripDetail: { screen: TripDetailScreen, path: 'trips/:tripId' },
  UnassignedPhotos: { screen: UnassignedPhotosScreen },
};
