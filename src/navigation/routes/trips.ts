import type { CalendarDate } from '@wayleaf/domain';

import { PhotoViewerScreen } from '@/screens/trips/PhotoViewerScreen';
import { TripDetailScreen } from '@/screens/trips/TripDetailScreen';
import { TripMapScreen } from '@/screens/trips/TripMapScreen';
import { TripStoryScreen } from '@/screens/trips/TripStoryScreen';
import { UnassignedPhotosScreen } from '@/screens/trips/UnassignedPhotosScreen';
import { UserProfileScreen } from '@/screens/trips/UserProfileScreen';

import type { RouteTable } from '../types';

export type TripsParams = {
  UserProfile: { userId: string };
  TripDetail: { tripId: string };
  TripMap: { tripId: string };
  TripStory: { tripId: string; date?: CalendarDate };
  /** A null `tripId` pages through the unassigned photos. */
  PhotoViewer: { ownerId: string; tripId: string | null; photoId: string };
  UnassignedPhotos: undefined;
};

export const tripsRoutes: RouteTable<TripsParams> = {
  UserProfile: { screen: UserProfileScreen, path: 'users/:userId' },
  TripDetail: { screen: TripDetailScreen, path: 'trips/:tripId' },
  TripMap: { screen: TripMapScreen },
  TripStory: { screen: TripStoryScreen, options: { animation: 'slide_from_bottom' } },
  PhotoViewer: { screen: PhotoViewerScreen, options: { animation: 'fade' } },
  UnassignedPhotos: { screen: UnassignedPhotosScreen },
};
