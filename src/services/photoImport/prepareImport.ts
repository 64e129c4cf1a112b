import {
  createDraftPhoto,
  getPhotoDateRange,
  isSamePhoto,
  removeDuplicatePhotos,
  toGeocodedLocation,
  type DraftPhoto,
  type ExistingTrip,
  type SelectedPhoto,
} from '@wayleaf/domain';

import type { Backend } from '@/services/common/backend';
import { createDocumentId } from '@/services/common/documents';
import type { Geocoder } from '@/services/geo/geocoder';
import type { PhotoUpload } from '@/services/media/photoUpload';

import { fetchPhotosByFingerprint, fetchTripsAround } from './importedRecords';
import { toUpload } from './saveRequest';

export interface ImportEnvironment {
  ownerId: string;
  geocoder: Pick<Geocoder, 'geocodeCoordinates'>;
}

export interface PreparedImport {
  /** Geocoded, without duplicates. */
  photos: DraftPhoto[];
  existingTrips: ExistingTrip[];
  duplicateCount: number;
  /** Duplicates of saved photos whose upload never finished. */
  unfinishedUploads: PhotoUpload[];
}

async function geocodePhotos(
  geocoder: ImportEnvironment['geocoder'],
  photos: readonly DraftPhoto[],
): Promise<DraftPhoto[]> {
  const geotaggedPhotos = photos.flatMap(({ id, coordinate }) =>
    coordinate ? [{ id, coordinate }] : [],
  );
  const results = await geocoder.geocodeCoordinates(
    geotaggedPhotos.map(({ coordinate }) => coordinate),
  );
  const locationById = new Map(
    geotaggedPhotos.map(({ id, coordinate }, index) => [
      id,
      toGeocodedLocation(coordinate, results[index]),
    ]),
  );
  return photos.map((photo) => ({ ...photo, location: locationById.get(photo.id) ?? null }));
}

function fetchCandidateTrips(
  backend: Backend,
  ownerId: string,
  photos: readonly DraftPhoto[],
): Promise<ExistingTrip[]> {
  const datedPhotos = photos.flatMap(({ localDateTime }) =>
    localDateTime ? { localDateTime } : [],
  );
  // The user may give an undated photo any date.
  const range = datedPhotos.length === photos.length ? getPhotoDateRange(datedPhotos) : null;
  return fetchTripsAround(backend, ownerId, range);
}

/** Geocodes the photos and compares them with the user's saved ones, in one round trip. */
export async function prepareImport(
  backend: Backend,
  { ownerId, geocoder }: ImportEnvironment,
  selectedPhotos: readonly SelectedPhoto[],
): Promise<PreparedImport> {
  if (selectedPhotos.length === 0) {
    return { photos: [], existingTrips: [], duplicateCount: 0, unfinishedUploads: [] };
  }
  const distinctPhotos = removeDuplicatePhotos(
    selectedPhotos.map((photo) => createDraftPhoto(createDocumentId(backend), photo)),
  );
  const fingerprints = distinctPhotos.map(({ fingerprint }) => fingerprint);
  const [geocodedPhotos, savedPhotos, existingTrips] = await Promise.all([
    geocodePhotos(geocoder, distinctPhotos),
    fetchPhotosByFingerprint(backend, ownerId, fingerprints),
    fetchCandidateTrips(backend, ownerId, distinctPhotos),
  ]);

  const photos: DraftPhoto[] = [];
  const unfinishedUploads: PhotoUpload[] = [];
  for (const photo of geocodedPhotos) {
    const savedPhoto = savedPhotos.find((saved) => isSamePhoto(saved, photo));
    if (!savedPhoto) photos.push(photo);
    else if (savedPhoto.status !== 'ready') unfinishedUploads.push(toUpload(savedPhoto, photo));
  }
  const duplicateCount = selectedPhotos.length - photos.length;
  return { photos, existingTrips, duplicateCount, unfinishedUploads };
}
