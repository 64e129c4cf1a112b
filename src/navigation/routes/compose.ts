import type { CitySummary, PlanPlace } from '@wayleaf/domain';

import { ComposeInsightScreen } from '@/screens/compose/ComposeInsightScreen';

import type { RouteTable } from '../types';

export type ComposeParams = {
  ComposeInsight:
    | { insightId?: string; city?: CitySummary; place?: PlanPlace; photoMediaIds?: string[] }
    | undefined;
};

export const composeRoutes: RouteTable<ComposeParams> = {
  ComposeInsight: { screen: ComposeInsightScreen, options: { animation: 'slide_from_bottom' } },
};
