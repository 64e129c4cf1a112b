import { ReportsScreen } from '@/screens/moderation/ReportsScreen';

import type { RouteTable } from '../types';

export type ModerationParams = {
  Reports: undefined;
};

export const moderationRoutes: RouteTable<ModerationParams> = {
  Reports: { screen: ReportsScreen },
};
