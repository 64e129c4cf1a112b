import type { City } from '@wayleaf/domain';

import { createCallableError } from '../common/errors';
import { firestore } from '../common/firestore';
import { findCityById } from './cities';

/** Returns the city from the bundled table, and writes `cities/{cityId}` on its first use. */
export async function fetchCity(cityId: string): Promise<City> {
  const city = await findCityById(cityId);
  if (!city) {
    throw createCallableError('not-found', `The city table has no cityId=${cityId}.`, {
      userMessage: "We couldn't find that city. Search for it again.",
    });
  }
  const reference = firestore.doc(`cities/${cityId}`);
  if (!(await reference.get()).exists) await reference.set(city);
  return city;
}
