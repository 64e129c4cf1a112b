import type { Sight } from '@wayleaf/domain';

import { useCityGuide } from './useCityGuide';

const NO_SIGHTS: Sight[] = [];

/** The guide's sights for the city, for place search; empty while loading. */
export function useCitySights(cityId: string | null): Sight[] {
  return useCityGuide(cityId).data?.sights ?? NO_SIGHTS;
}
