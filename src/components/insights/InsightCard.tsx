// SCAFFOLD (insights)
import type { Insight } from '@wayleaf/domain';
import type { ReactElement } from 'react';

/** The full-width feed card. Its video plays while `isVisible`. */
export function InsightCard(_props: {
  insight: Insight;
  isVisible?: boolean;
}): ReactElement | null {
  return null;
}
