import { useQueryClient } from '@tanstack/react-query';
import type { Photo, StoryDraft, Trip, TripVisibility } from '@wayleaf/domain';

import { useDependencies } from '@/hooks/common/useDependencies';
import { waitUntilGroupIsEmpty } from '@/services/trips/photos';
import { deleteTrip, updateStories, updateTrip } from '@/services/trips/trips';

import { invalidateTripQueries } from './tripQueries';
import { useTripWrite, type TripWrite } from './useTripWrite';

const TRIP_RESOURCES = ['trips', 'trip'];

export function useRenameTrip(tripId: string): TripWrite<string> {
  return useTripWrite({
    write: (backend, title) => updateTrip(backend, tripId, { title }),
    getSuccessText: () => 'Trip renamed',
    resources: TRIP_RESOURCES,
  });
}

export function useSetTripVisibility(tripId: string): TripWrite<TripVisibility> {
  return useTripWrite({
    write: (backend, visibility) => updateTrip(backend, tripId, { visibility }),
    getSuccessText: (visibility) => `This trip is now ${visibility}`,
    resources: TRIP_RESOURCES,
  });
}

export function useSetTripCover(): TripWrite<{ tripId: string; photo: Photo }> {
  return useTripWrite({
    write: (backend, { tripId, photo }) =>
      updateTrip(backend, tripId, { coverPhotoId: photo.id, coverMediaId: photo.mediaId }),
    getSuccessText: () => 'Cover changed',
    resources: TRIP_RESOURCES,
  });
}

export function useSaveStories(tripId: string, onSaved: () => void): TripWrite<StoryDraft> {
  return useTripWrite({
    write: (backend, draft) => updateStories(backend, tripId, draft),
    getSuccessText: () => 'Story saved',
    resources: TRIP_RESOURCES,
    onSuccess: onSaved,
  });
}

export function useDeleteTrip(onDeleted: () => void): TripWrite<Trip> {
  const { backend } = useDependencies();
  const queryClient = useQueryClient();
  return useTripWrite({
    write: (_, trip) => deleteTrip(backend, trip.id),
    getSuccessText: ({ photoCount }) =>
      photoCount > 0 ? 'Trip deleted. Its photos are in Unassigned photos.' : 'Trip deleted',
    resources: TRIP_RESOURCES,
    onSuccess({ id, ownerId }) {
      onDeleted();
      // A function unassigns the photos after the trip is gone.
      const invalidatePhotos = (): Promise<void> => invalidateTripQueries(queryClient, ['photos']);
      void waitUntilGroupIsEmpty(backend, { ownerId, tripId: id }).then(
        invalidatePhotos,
        invalidatePhotos,
      );
    },
  });
}
