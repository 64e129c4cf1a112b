import type { DraftPhoto } from './draftPhoto';
import { isSamePhoto } from './fingerprint';

function compareByQuality(photo: DraftPhoto, other: DraftPhoto): number {
  const gpsDifference = Number(other.coordinate !== null) - Number(photo.coordinate !== null);
  return gpsDifference || other.pixelCount - photo.pixelCount;
}

/** Of several copies of a photo, keeps the one with GPS data, then the largest. */
export function removeDuplicatePhotos(photos: readonly DraftPhoto[]): DraftPhoto[] {
  const keptPhotos: DraftPhoto[] = [];
  for (const photo of [...photos].sort(compareByQuality)) {
    if (!keptPhotos.some((kept) => isSamePhoto(kept, photo))) keptPhotos.push(photo);
  }
  return photos.filter((photo) => keptPhotos.includes(photo));
}
