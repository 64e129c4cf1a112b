import type { Trip } from '@wayleaf/domain';
import type { ReactElement } from 'react';

import { IconButton, showErrorToast } from '@/components/ui';
import { useDependencies } from '@/hooks/common/useDependencies';

export function ShareTripButton({ trip }: { trip: Trip }): ReactElement {
  const { device, linkOrigin } = useDependencies();
  const link = { url: `${linkOrigin}/trips/${trip.id}`, message: `${trip.title} on Wayleaf` };
  return (
    <IconButton
      variant="overlay"
      icon="share-outline"
      label="Share link"
      onPress={() => void device.sharing.shareLink(link).catch(showErrorToast)}
    />
  );
}
