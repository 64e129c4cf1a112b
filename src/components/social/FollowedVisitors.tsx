// SCAFFOLD (social)
import type { ReactElement } from 'react';

/** Followed travelers with a public trip to the city; renders nothing without any. */
export function FollowedVisitors(_props: { cityId: string }): ReactElement | null {
  return null;
}
