// SCAFFOLD (plans)
import type { CitySummary, PlanPlace } from '@wayleaf/domain';
import type { ReactElement } from 'react';

/** The bookmark that opens the save sheet and shows the saved state. */
export function SaveToPlanButton(_props: {
  place: PlanPlace;
  city: CitySummary;
  variant: 'overlay' | 'icon' | 'button';
}): ReactElement | null {
  return null;
}
