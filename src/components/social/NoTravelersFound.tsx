import type { ReactElement } from 'react';

import { EmptyState } from '@/components/ui';

export function NoTravelersFound(): ReactElement {
  return (
    <EmptyState
      icon="search-outline"
      title="No travelers found"
      message="Type the start of their username, or ask them for their profile link."
    />
  );
}
