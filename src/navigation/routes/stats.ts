import { AddPastTripScreen } from '@/screens/stats/AddPastTripScreen';
import { ShareStatsScreen } from '@/screens/stats/ShareStatsScreen';
import { StatsDetailScreen } from '@/screens/stats/StatsDetailScreen';
import { TravelMapScreen } from '@/screens/stats/TravelMapScreen';
import { TripReplayScreen } from '@/screens/stats/TripReplayScreen';

import type { RouteTable } from '../types';

export type StatsParams = {
  /** `cityId` or `countryCode` opens the map on that place. */
  TravelMap: { userId: string; cityId?: string; countryCode?: string };
  StatsDetail: { userId: string; list: 'countries' | 'cities' | 'trips' | 'photos' };
  ShareStats: undefined;
  AddPastTrip: undefined;
  TripReplay: { tripId: string };
};

export const statsRoutes: RouteTable<StatsParams> = {
  TravelMap: { screen: TravelMapScreen },
  StatsDetail: { screen: StatsDetailScreen },
  ShareStats: { screen: ShareStatsScreen, options: { animation: 'slide_from_bottom' } },
  AddPastTrip: { screen: AddPastTripScreen, options: { animation: 'slide_from_bottom' } },
  TripReplay: { screen: TripReplayScreen, options: { animation: 'slide_from_bottom' } },
};
