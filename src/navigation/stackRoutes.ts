import { accountDataRoutes } from './routes/accountData';
import { accountsRoutes } from './routes/accounts';
import { assistantRoutes } from './routes/assistant';
import { composeRoutes } from './routes/compose';
import { discoverMapRoutes } from './routes/discoverMap';
import { guidesRoutes } from './routes/guides';
import { insightsRoutes } from './routes/insights';
import { mediaRoutes } from './routes/media';
import { moderationRoutes } from './routes/moderation';
import { photoImportRoutes } from './routes/photoImport';
import { plansRoutes } from './routes/plans';
import { socialRoutes } from './routes/social';
import { statsRoutes } from './routes/stats';
import { tripsRoutes } from './routes/trips';
import type { RouteDefinition } from './types';

const routeTable = {
  ...accountDataRoutes,
  ...accountsRoutes,
  ...assistantRoutes,
  ...composeRoutes,
  ...discoverMapRoutes,
  ...guidesRoutes,
  ...insightsRoutes,
  ...mediaRoutes,
  ...moderationRoutes,
  ...photoImportRoutes,
  ...plansRoutes,
  ...socialRoutes,
  ...statsRoutes,
  ...tripsRoutes,
};

/** Every screen above the tabs. Each area's table has already checked its screens' props. */
export const stackRoutes = Object.entries(routeTable).map(([name, route]) => ({
  name,
  ...(route as RouteDefinition<object>),
}));
