// SCAFFOLD (social)
import type { UserSummary } from '@wayleaf/domain';
import type { ReactElement } from 'react';

/** The menu on another traveler's profile: share link, report, block or unblock. */
export function UserMenuButton(_props: { user: UserSummary }): ReactElement | null {
  return null;
}
