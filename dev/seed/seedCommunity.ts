import { seedInsights } from './insights';
import { seedPlans } from './plans';
import { seedReports } from './reports';
import { seedFollows, seedTravelers } from './travelers';
import { seedTrips } from './trips';

/**
 * Fills the local backend with a community. Ids are deterministic, so a second run overwrites the
 * first. Triggers compute the stats, follow counts and feeds.
 */
export async function seedCommunity(now = new Date()): Promise<void> {
  await seedTravelers(now);
  await seedTrips(now);
  await seedInsights(now);
  await seedFollows(now);
  await seedReports(now);
  await seedPlans(now);
}
