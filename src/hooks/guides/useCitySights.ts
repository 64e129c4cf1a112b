// SCAFFOLD (guides)
import type { Sight } from '@wayleaf/domain';

/** The guide's sights for the city, for place search; empty while loading. */
export function useCitySights(_cityId: string | null): Sight[] {
  return [];
}
