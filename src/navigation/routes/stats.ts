import { AddPastTripScreen } from '@/screens/stats/AddPastTripScreen';
import { ShareStatsScreen } from '@/screens/stats/ShareStatsScreen';
import { StatsDetailScreen } from '@/screens/stats/StatsDetailScreen';
import { TravelMapScreen } from '@/screens/stats/TravelMapScreen';
import { TripReplayScreen } from '@/screens/stats/TripReplayScreen';

import type { RouteTable } from '../types';

export type StatsParams = {
  TravelMap: { userId: string };
  StatsDetail: { userId: string; list: 'countries' | 'cities' | 'trips' | 'photos' };
  ShareStats: undefined;
  AddPastTrip: undefined;
  TripReplay: { tripId: string };
};

export const statsRoutes: RouteTable<StatsParams> = {
  TravelMap: { screen: TravelMapScreen },
  StatsDetail: { screen: StatsDetailScreen },
  ShareStats: { screen: ShareStatsScreen },
  AddPastTrip: { screen: AddPastTripScreen },
  TripReplay: { screen: TripReplayScreen },
};
