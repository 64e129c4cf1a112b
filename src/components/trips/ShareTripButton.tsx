import type { Trip } from '@wayleaf/domain';
import type { ReactElement } from 'react';

import { IconButton } from '@/components/ui';
import { useShareLink } from '@/hooks/common/useShareLink';

export function ShareTripButton({ trip }: { trip: Trip }): ReactElement {
  const shareLink = useShareLink();
  return (
    <IconButton
      variant="overlay"
      icon="share-outline"
      label="Share link"
      onPress={() => shareLink(`/trips/${trip.id}`, `${trip.title} on Wayleaf`)}
    />
  );
}
