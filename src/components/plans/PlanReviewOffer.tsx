// SCAFFOLD (plans)
import type { Trip } from '@wayleaf/domain';
import type { ReactElement } from 'react';

/** On the owner's trip: offers to review the plan stops that its photos were taken near. */
export function PlanReviewOffer(_props: { trip: Trip }): ReactElement | null {
  return null;
}
