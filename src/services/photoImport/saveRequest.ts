import {
  getDestinationTrip,
  getProposalTitle,
  listKeptProposals,
  type CompletePhoto,
  type DraftPhoto,
  type ImportDraft,
  type Photo,
} from '@wayleaf/domain';

import type { Backend } from '@/services/common/backend';
import { createDocumentId } from '@/services/common/documents';
import type { MediaStore } from '@/services/media/mediaStore';
import type { PhotoUpload } from '@/services/media/photoUpload';
import type { NewPhoto } from '@/services/trips/commitPhotoWrite';
import type { NewTrip } from '@/services/trips/trips';

/** Everything that Save writes and queues. Sending one request twice stores it once. */
export interface SaveRequest {
  newTrips: NewTrip[];
  photos: NewPhoto[];
  uploads: PhotoUpload[];
}

export function toUpload(
  { id, mediaId }: Pick<Photo, 'id' | 'mediaId'>,
  { fileName, uri, assetId }: DraftPhoto,
): PhotoUpload {
  return { photoId: id, mediaId, name: fileName, uri, assetId };
}

function toNewPhoto(
  { id, localDateTime, takenAt, location, fingerprint, fileSignature }: CompletePhoto,
  references: Pick<Photo, 'ownerId' | 'tripId' | 'mediaId'>,
): NewPhoto {
  const { lat, lng, countryCode, city, isCityCorrected } = location;
  return {
    ...references,
    id,
    localDateTime,
    takenAt,
    lat,
    lng,
    countryCode,
    cityId: city?.id ?? null,
    city,
    isCityCorrected,
    fingerprint,
    fileSignature,
    caption: '',
    status: 'uploading',
  };
}

export function createSaveRequest(
  backend: Backend,
  mediaStore: Pick<MediaStore, 'createId'>,
  ownerId: string,
  draft: ImportDraft,
): SaveRequest {
  const request: SaveRequest = { newTrips: [], photos: [], uploads: [] };
  for (const proposal of listKeptProposals(draft)) {
    const destinationTrip = getDestinationTrip(draft, proposal);
    const tripId = destinationTrip?.id ?? createDocumentId(backend);
    if (!destinationTrip) {
      const visibility = proposal.isPublic ? 'public' : 'private';
      request.newTrips.push({ id: tripId, ownerId, title: getProposalTitle(proposal), visibility });
    }
    for (const draftPhoto of proposal.photos) {
      const mediaId = mediaStore.createId('private');
      const photo = toNewPhoto(draftPhoto, { ownerId, tripId, mediaId });
      request.photos.push(photo);
      request.uploads.push(toUpload(photo, draftPhoto));
    }
  }
  return request;
}
