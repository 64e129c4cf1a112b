import type { City } from '@wayleaf/domain';

import { findCityByName } from '../../functions/src/geo/cities';
import type { CityReference } from './content/types';

export async function resolveCity({ cityName, countryCode }: CityReference): Promise<City> {
  const city = await findCityByName(cityName, countryCode);
  if (!city)
    throw new Error(`The city table has no cityName=${cityName} in countryCode=${countryCode}.`);
  return city;
}
