// SCAFFOLD (social)
import type { ReactElement } from 'react';

/** Travelers whose username starts with `query`; a plain View, not a scroll view. */
export function TravelerResults(_props: { query: string }): ReactElement | null {
  return null;
}
