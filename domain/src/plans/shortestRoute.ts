import { getDistanceKm, getRouteLengthKm, type Coordinate } from '../common';
import { sortByNearestNeighbor } from './itinerary';

/** The exact search takes O(n² · 2ⁿ) steps, which blocks a phone's UI beyond this many stops. */
const EXACT_ROUTE_MAX_STOPS = 14;
/** Ignores gains that are floating-point noise, on which 2-opt would not terminate. */
const MIN_GAIN_KM = 1e-9;

/** The Held–Karp algorithm. `visitedMask` has bit `i` set when `stops[i]` has been visited. */
function findOptimalRoute<Stop extends Coordinate>(stops: readonly Stop[]): Stop[] {
  const distances = stops.map((from) => stops.map((to) => getDistanceKm(from, to)));
  const completeMask = (1 << stops.length) - 1;
  const getStateIndex = (visitedMask: number, index: number): number =>
    visitedMask * stops.length + index;
  const remainingKmByState = new Float64Array(getStateIndex(completeMask + 1, 0)).fill(-1);
  const nextIndexByState = new Uint8Array(remainingKmByState.length);

  function computeRemainingKm(visitedMask: number, index: number): number {
    if (visitedMask === completeMask) return 0;
    const state = getStateIndex(visitedMask, index);
    if (remainingKmByState[state] >= 0) return remainingKmByState[state];
    let shortestKm = Infinity;
    for (let next = 1; next < stops.length; next++) {
      if (visitedMask & (1 << next)) continue;
      const lengthKm = distances[index][next] + computeRemainingKm(visitedMask | (1 << next), next);
      if (lengthKm < shortestKm) {
        shortestKm = lengthKm;
        nextIndexByState[state] = next;
      }
    }
    remainingKmByState[state] = shortestKm;
    return shortestKm;
  }

  computeRemainingKm(1, 0);
  const route = [stops[0]];
  let visitedMask = 1;
  let index = 0;
  while (visitedMask !== completeMask) {
    index = nextIndexByState[getStateIndex(visitedMask, index)];
    visitedMask |= 1 << index;
    route.push(stops[index]);
  }
  return route;
}

/** The distance saved by reversing `route[first..last]`. */
function getReversalGainKm(route: readonly Coordinate[], first: number, last: number): number {
  const previous = route[first - 1];
  const next = route.at(last + 1);
  const entryGain = getDistanceKm(previous, route[first]) - getDistanceKm(previous, route[last]);
  const exitGain = next ? getDistanceKm(route[last], next) - getDistanceKm(route[first], next) : 0;
  return entryGain + exitGain;
}

/** The 2-opt heuristic: reverses segments until no reversal shortens the route. */
function applyTwoOpt<Stop extends Coordinate>(stops: readonly Stop[]): Stop[] {
  const route = [...stops];
  let hasImproved = true;
  while (hasImproved) {
    hasImproved = false;
    for (let first = 1; first < route.length - 1; first++) {
      for (let last = first + 1; last < route.length; last++) {
        if (getReversalGainKm(route, first, last) <= MIN_GAIN_KM) continue;
        route.splice(first, last - first + 1, ...route.slice(first, last + 1).reverse());
        hasImproved = true;
      }
    }
  }
  return route;
}

/**
 * Orders `stops` from `stops[0]`. The result is optimal up to `EXACT_ROUTE_MAX_STOPS`, and never
 * longer than the given order or the nearest-neighbour order.
 */
export function findShortestRoute<Stop extends Coordinate>(stops: readonly Stop[]): Stop[] {
  if (stops.length < 3) return [...stops];
  const route =
    stops.length <= EXACT_ROUTE_MAX_STOPS
      ? findOptimalRoute(stops)
      : applyTwoOpt(sortByNearestNeighbor(stops));
  return getRouteLengthKm(route) < getRouteLengthKm(stops) ? route : [...stops];
}
