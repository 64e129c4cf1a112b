import type { CitySummary } from '@wayleaf/domain';
import type { ReactElement } from 'react';

import { MediaImage } from '@/components/media/MediaImage';
import { Artwork } from '@/components/ui';
import { useCityCover } from '@/hooks/guides/useCityCover';

/** Fills its parent with a traveler's photo of the city, or with artwork when there is none. */
export function CityCover({ city }: { city: CitySummary }): ReactElement {
  const mediaId = useCityCover(city.id);
  const artwork = (
    <Artwork seed={city.id} countryCode={city.countryCode} className="absolute inset-0" />
  );
  // The artwork shows at once and stays beneath the photo, which fades in over it.
  return (
    <>
      {artwork}
      {!!mediaId && (
        <MediaImage
          mediaId={mediaId}
          variant="thumbnail"
          className="absolute inset-0"
          style={{ backgroundColor: 'transparent' }}
          fallback={artwork}
        />
      )}
    </>
  );
}
