import { CityGuideScreen } from '@/screens/guides/CityGuideScreen';

import type { RouteTable } from '../types';

export type GuidesParams = {
  CityGuide: { cityId: string };
};

export const guidesRoutes: RouteTable<GuidesParams> = {
  CityGuide: { screen: CityGuideScreen },
};
