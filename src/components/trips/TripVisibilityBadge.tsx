import type { Trip } from '@wayleaf/domain';
import type { ReactElement } from 'react';

import { MediaBadge } from '@/components/ui';

const BADGES = {
  public: { label: 'Public', icon: 'earth' },
  private: { label: 'Private', icon: 'lock-closed' },
  hidden: { label: 'Hidden', icon: 'eye-off' },
} as const;

export function getVisibilityBadge(trip: Trip): (typeof BADGES)[keyof typeof BADGES] {
  return BADGES[trip.moderationStatus === 'hidden' ? 'hidden' : trip.visibility];
}

export function TripVisibilityBadge({ trip }: { trip: Trip }): ReactElement {
  return <MediaBadge {...getVisibilityBadge(trip)} />;
}
