import { listUnique, listUniqueById } from '../common';
import { toCitySummary, type CitySummary } from '../geo';
import { getPhotoDate, type Photo } from './photo';
import { TRIP_ROUTE_MAX_LENGTH, type TimeRange, type Trip } from './trip';

/** The fields of a trip that follow from its photos. */
export type TripSummary = Pick<
  Trip,
  | 'startDate'
  | 'endDate'
  | 'timeRange'
  | 'countryCodes'
  | 'cityIds'
  | 'cities'
  | 'coverPhotoId'
  | 'coverMediaId'
  | 'photoCount'
>;

export type SummarizedPhoto = Pick<
  Photo,
  'id' | 'mediaId' | 'localDateTime' | 'takenAt' | 'countryCode' | 'city'
>;

type CurrentTrip = Partial<Pick<Trip, 'startDate' | 'endDate' | 'coverPhotoId' | 'manualRoute'>>;

/** The order of a trip's photo query: by instant, then by id. */
function comparePhotos(first: SummarizedPhoto, second: SummarizedPhoto): number {
  return (first.takenAt ?? 0) - (second.takenAt ?? 0) || (first.id < second.id ? -1 : 1);
}

function buildRoute(manualCities: CitySummary[], photos: SummarizedPhoto[]): CitySummary[] {
  const manualCityIds = new Set(manualCities.map((city) => city.id));
  const photoCities = photos.flatMap(({ city }) =>
    city && !manualCityIds.has(city.id) ? [city] : [],
  );
  const route = [...manualCities, ...photoCities]
    .filter((city, index, cities) => city.id !== cities[index - 1]?.id)
    .map(toCitySummary);
  if (route.length <= TRIP_ROUTE_MAX_LENGTH) return route;
  // Return visits are dropped first, so that every city still counts in the stats.
  return listUniqueById(route).slice(0, TRIP_ROUTE_MAX_LENGTH);
}

function getTimeRange(sortedPhotos: SummarizedPhoto[]): TimeRange | null {
  const instants = sortedPhotos.flatMap(({ takenAt }) => takenAt ?? []);
  return instants.length > 0 ? { from: instants[0], to: instants[instants.length - 1] } : null;
}

/**
 * Derives a trip's summary from all of its photos, in any order. From `currentTrip` it keeps the
 * manual route, the cover while that photo remains, and the dates when no photo has one.
 */
export function deriveTripSummary(
  photos: readonly SummarizedPhoto[],
  currentTrip: CurrentTrip = {},
): TripSummary {
  const { manualRoute, coverPhotoId } = currentTrip;
  const sortedPhotos = [...photos].sort(comparePhotos);
  const dates = [
    ...(manualRoute ? [manualRoute.startDate, manualRoute.endDate] : []),
    ...photos.flatMap((photo) => getPhotoDate(photo) ?? []),
  ].sort();
  const startDate = dates.at(0) ?? currentTrip.startDate;
  const endDate = dates.at(-1) ?? currentTrip.endDate;
  if (!startDate || !endDate) {
    throw new Error('deriveTripSummary requires a photo with localDateTime or a currentTrip date.');
  }
  const manualCities = manualRoute?.cities ?? [];
  const cities = buildRoute(manualCities, sortedPhotos);
  const cover = sortedPhotos.find((photo) => photo.id === coverPhotoId) ?? sortedPhotos.at(0);
  return {
    startDate,
    endDate,
    timeRange: manualRoute ? null : getTimeRange(sortedPhotos),
    countryCodes: listUnique(
      [...manualCities, ...sortedPhotos].flatMap(({ countryCode }) => countryCode ?? []),
    ),
    cityIds: listUnique(cities.map((city) => city.id)),
    cities,
    coverPhotoId: cover?.id ?? null,
    coverMediaId: cover?.mediaId ?? null,
    photoCount: photos.length,
  };
}
