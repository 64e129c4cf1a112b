import type { MediaVariant, Trip } from '@wayleaf/domain';
import type { ReactElement } from 'react';

import { MediaImage } from '@/components/media/MediaImage';
import { Artwork } from '@/components/ui';

/** Fills its parent with the cover photo, or with artwork when there is none. */
export function TripCover({ trip, variant }: { trip: Trip; variant: MediaVariant }): ReactElement {
  return (
    <MediaImage
      mediaId={trip.coverMediaId}
      variant={variant}
      className="absolute inset-0"
      hasPlaceholder
      fallback={
        <Artwork seed={trip.id} countryCode={trip.countryCodes.at(0)} className="h-full w-full" />
      }
    />
  );
}
