import { getDistanceKm, type Coordinate } from '../common';

export const ITINERARY_MAX_STOPS_PER_DAY = 6;

export interface Itinerary<Stop> {
  /** One list for each day, empty ones included. */
  stopsByDay: Stop[][];
  unscheduledStops: Stop[];
}

/** Starts at `stops[0]`. Of two equally near stops, the earlier one in `stops` comes first. */
export function sortByNearestNeighbor<Stop extends Coordinate>(stops: readonly Stop[]): Stop[] {
  const route = stops.slice(0, 1);
  const remainingStops = stops.slice(1);
  while (remainingStops.length > 0) {
    const lastStop = route[route.length - 1];
    const distances = remainingStops.map((stop) => getDistanceKm(lastStop, stop));
    route.push(...remainingStops.splice(distances.indexOf(Math.min(...distances)), 1));
  }
  return route;
}

/** Cuts the nearest-neighbour route into days whose sizes differ by at most one stop. */
export function buildItinerary<Stop extends Coordinate>(
  stops: readonly Stop[],
  dayCount: number,
): Itinerary<Stop> {
  if (!Number.isInteger(dayCount) || dayCount < 1) {
    throw new RangeError(`dayCount=${dayCount} must be a positive integer.`);
  }
  const route = sortByNearestNeighbor(stops);
  const scheduledCount = Math.min(route.length, dayCount * ITINERARY_MAX_STOPS_PER_DAY);
  const baseCount = Math.floor(scheduledCount / dayCount);
  const longerDayCount = scheduledCount % dayCount;
  const getStartIndex = (dayIndex: number): number =>
    dayIndex * baseCount + Math.min(dayIndex, longerDayCount);
  return {
    stopsByDay: Array.from({ length: dayCount }, (_, dayIndex) =>
      route.slice(getStartIndex(dayIndex), getStartIndex(dayIndex + 1)),
    ),
    unscheduledStops: route.slice(scheduledCount),
  };
}
