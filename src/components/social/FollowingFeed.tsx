// SCAFFOLD (social)
import type { ReactElement } from 'react';

/** The list in Discover's Following tab. */
export function FollowingFeed(): ReactElement | null {
  return null;
}
