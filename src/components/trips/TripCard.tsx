// SCAFFOLD (trips)
import type { Trip } from '@wayleaf/domain';
import type { ReactElement } from 'react';

/** The cover card that opens the trip. */
export function TripCard(_props: { trip: Trip }): ReactElement | null {
  return null;
}
