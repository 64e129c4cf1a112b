import { reverseGeocodeCoordinatesContract, searchCitiesContract } from '@wayleaf/domain';

import { defineCallable } from '../common/defineCallable';
import { findCitiesByQuery, geocodeCoordinate } from './cities';

export const reverseGeocodeCoordinates = defineCallable(
  reverseGeocodeCoordinatesContract,
  async ({ coordinates }) => ({
    geocodeResults: await Promise.all(coordinates.map(geocodeCoordinate)),
  }),
);

export const searchCities = defineCallable(searchCitiesContract, async ({ query }) => ({
  cities: await findCitiesByQuery(query),
}));
