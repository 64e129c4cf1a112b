import type { MediaVariant, Photo, Trip } from '@wayleaf/domain';
import type { ReactElement } from 'react';

import { PagedList } from '@/components/ui';
import { useTripPhotos } from '@/hooks/trips/useTripPhotos';

import { PhotoCell } from './PhotoCell';
import { PhotoGridRow, PhotoGridSkeleton } from './PhotoGridRow';
import { splitIntoRows } from './photoRows';

interface CoverPhotoListProps {
  trip: Trip;
  onSelect: (photo: Photo) => void;
}

export function CoverPhotoList({ trip, onSelect }: CoverPhotoListProps): ReactElement {
  const query = useTripPhotos(trip);
  const rows = splitIntoRows(query.data ?? []).map((photos) => ({
    id: photos[0].id,
    photos,
  }));
  const renderPhoto = (photo: Photo, variant: MediaVariant): ReactElement => (
    <PhotoCell
      variant={variant}
      photo={photo}
      isSelected={photo.id === trip.coverPhotoId}
      onPress={() => onSelect(photo)}
    />
  );
  return (
    <PagedList<(typeof rows)[number]>
      query={query}
      items={rows}
      skeleton={<PhotoGridSkeleton />}
      renderItem={({ item }) => <PhotoGridRow photos={item.photos} renderPhoto={renderPhoto} />}
    />
  );
}
