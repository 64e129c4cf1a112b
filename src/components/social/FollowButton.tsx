// SCAFFOLD (social)
import type { ReactElement } from 'react';

/** Renders nothing for the signed-in user. */
export function FollowButton(_props: {
  userId: string;
  size?: 'small' | 'medium';
}): ReactElement | null {
  return null;
}
