import type { CitySummary } from '@wayleaf/domain';

import { DiscoverMapScreen } from '@/screens/discoverMap/DiscoverMapScreen';

import type { RouteTable } from '../types';

export type DiscoverMapParams = {
  DiscoverMap: { city?: CitySummary } | undefined;
};

export const discoverMapRoutes: RouteTable<DiscoverMapParams> = {
  DiscoverMap: { screen: DiscoverMapScreen },
};
