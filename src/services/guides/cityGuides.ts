import { getCityGuideContract, type CityGuide } from '@wayleaf/domain';

import type { Backend } from '@/services/common/backend';
import { callFunction } from '@/services/common/callFunction';

export function fetchCityGuide(backend: Backend, cityId: string): Promise<CityGuide> {
  return callFunction(backend, getCityGuideContract, { cityId });
}
