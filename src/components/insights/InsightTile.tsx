// SCAFFOLD (insights)
import type { Insight } from '@wayleaf/domain';
import type { ReactElement } from 'react';

/** A compact card that fills its parent's width and opens the insight. */
export function InsightTile(_props: {
  insight: Insight;
  badgeNumber?: number;
}): ReactElement | null {
  return null;
}
