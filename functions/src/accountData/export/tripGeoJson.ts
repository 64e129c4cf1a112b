import { sanitizeTripCities, type Trip } from '@wayleaf/domain';
import type { Feature, FeatureCollection, Geometry } from 'geojson';

function toRouteGeometry({ cities }: Trip): Geometry | null {
  const positions = cities.map(({ lng, lat }) => [lng, lat]);
  if (positions.length === 0) return null;
  if (positions.length === 1) return { type: 'Point', coordinates: positions[0] };
  return { type: 'LineString', coordinates: positions };
}

function toTripFeature(trip: Trip): Feature<Geometry | null> {
  const { id, title, startDate, endDate, countryCodes, cities } = trip;
  return {
    type: 'Feature',
    id,
    geometry: toRouteGeometry(trip),
    properties: { title, startDate, endDate, countryCodes, cities: cities.map(({ name }) => name) },
  };
}

/** One feature a trip: its cities in visiting order. */
export function toTripGeoJson(trips: Trip[]): FeatureCollection<Geometry | null> {
  return { type: 'FeatureCollection', features: trips.map(sanitizeTripCities).map(toTripFeature) };
}
