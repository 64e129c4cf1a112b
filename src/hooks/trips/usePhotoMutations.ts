import { formatQuantity, type CitySummary, type Photo, type Trip } from '@wayleaf/domain';

import { useRemoveUploads } from '@/hooks/media/useUploadQueue';
import { updatePhotoCaption } from '@/services/trips/photos';
import type { NewTrip } from '@/services/trips/trips';
import {
  deletePhotos,
  movePhotos,
  movePhotosToNewTrip,
  relocatePhotos,
} from '@/services/trips/tripWrites';

import { useTripWrite, type TripWrite } from './useTripWrite';

export type MoveTarget = { isNew: false; trip: Trip } | { isNew: true; trip: NewTrip };

const formatPhotoCount = (photos: Photo[]): string => formatQuantity(photos.length, 'photo');

export function useDeletePhotos(): TripWrite<Photo[]> {
  const removeUploads = useRemoveUploads();
  return useTripWrite({
    write: deletePhotos,
    getSuccessText: (photos) => `${formatPhotoCount(photos)} deleted`,
    onSuccess: (photos) => removeUploads(photos.map((photo) => photo.id)),
  });
}

export function useMovePhotos(): TripWrite<{ photos: Photo[]; target: MoveTarget }> {
  return useTripWrite({
    write: (backend, { photos, target }) =>
      target.isNew
        ? movePhotosToNewTrip(backend, photos, target.trip)
        : movePhotos(backend, photos, target.trip.id),
    getSuccessText: ({ photos, target }) =>
      `${formatPhotoCount(photos)} moved to ${target.trip.title}`,
  });
}

export function useRelocatePhotos(): TripWrite<{ photos: Photo[]; city: CitySummary }> {
  return useTripWrite({
    write: (backend, { photos, city }) => relocatePhotos(backend, photos, city),
    getSuccessText: ({ photos, city }) => `${formatPhotoCount(photos)} placed in ${city.name}`,
  });
}

export function useSaveCaption(photo: Photo, onSaved: () => void): TripWrite<string> {
  return useTripWrite({
    write: (backend, caption) => updatePhotoCaption(backend, photo, caption),
    getSuccessText: () => 'Caption saved',
    resources: ['photos'],
    onSuccess: onSaved,
  });
}
