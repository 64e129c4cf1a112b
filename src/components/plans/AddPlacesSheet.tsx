// SCAFFOLD (plans)
import type { CitySummary, PlanPlace } from '@wayleaf/domain';
import type { ReactElement } from 'react';

/** Adds places to a chosen or new plan and day. */
export function AddPlacesSheet(_props: {
  isOpen: boolean;
  places: PlanPlace[];
  city: CitySummary;
  onClose: () => void;
}): ReactElement | null {
  return null;
}
