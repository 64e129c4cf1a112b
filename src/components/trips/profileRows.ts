import { getTripYear, groupBy, splitIntoChunks, type Insight, type Trip } from '@wayleaf/domain';

export const INSIGHT_COLUMN_COUNT = 2;

export type ProfileRow =
  | { type: 'year'; id: string; year: string }
  | { type: 'trip'; id: string; trip: Trip }
  | { type: 'insights'; id: string; insights: Insight[] };

export function buildTripRows(trips: Trip[]): ProfileRow[] {
  return [...groupBy(trips, getTripYear)].flatMap(([year, yearTrips]): ProfileRow[] => [
    { type: 'year', id: `year:${year}`, year },
    ...yearTrips.map((trip): ProfileRow => ({ type: 'trip', id: trip.id, trip })),
  ]);
}

export function buildInsightRows(insights: Insight[]): ProfileRow[] {
  return splitIntoChunks(insights, INSIGHT_COLUMN_COUNT).map((rowInsights) => ({
    type: 'insights',
    id: rowInsights[0].id,
    insights: rowInsights,
  }));
}
