import { InsightDetailScreen } from '@/screens/insights/InsightDetailScreen';
import { SearchScreen } from '@/screens/insights/SearchScreen';

import type { RouteTable } from '../types';

export type InsightsParams = {
  InsightDetail: { insightId: string };
  Search: undefined;
};

export const insightsRoutes: RouteTable<InsightsParams> = {
  InsightDetail: { screen: InsightDetailScreen, path: 'insights/:insightId' },
  Search: { screen: SearchScreen },
};
