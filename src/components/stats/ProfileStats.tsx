// SCAFFOLD (stats)
import type { ReactElement } from 'react';

/** A profile's world overview, stats tiles and countries in common. */
export function ProfileStats(_props: { userId: string }): ReactElement | null {
  return null;
}
