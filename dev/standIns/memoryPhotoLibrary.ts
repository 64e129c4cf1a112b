import type { LibraryAccess, LibraryAsset, PhotoLibrary } from '@/device/photoLibrary';

import type { StoredPhoto } from './generatedLibrary';

export interface MemoryPhotoLibrary extends PhotoLibrary {
  /** `photos` are newest first. */
  setLibrary(photos: StoredPhoto[], access?: LibraryAccess): void;
}

function toAsset({ id, uri, fileName, localDateTime }: StoredPhoto): LibraryAsset {
  const createdAt = localDateTime ? Date.parse(`${localDateTime}Z`) : null;
  return { id, previewUri: uri, fileName, width: 4032, height: 3024, createdAt };
}

/** Until `setLibrary` is called there is no library, which leads the app to the file picker. */
export function createMemoryPhotoLibrary(): MemoryPhotoLibrary {
  let photosById = new Map<string, StoredPhoto>();
  let currentAccess: LibraryAccess = 'unavailable';
  const listeners = new Set<() => void>();

  function getPhoto(assetId: string): StoredPhoto {
    const photo = photosById.get(assetId);
    if (!photo) throw new Error(`The library has no asset with assetId=${assetId}.`);
    return photo;
  }

  function getOriginal(assetId: string): StoredPhoto {
    const photo = getPhoto(assetId);
    if (photo.isInCloud || photo.isUnreadable) {
      throw new Error(`The original of assetId=${assetId} cannot be read.`);
    }
    return photo;
  }

  async function grantFullAccess(): Promise<void> {
    currentAccess = 'full';
    listeners.forEach((listener) => listener());
  }

  return {
    setLibrary(photos, access = 'full') {
      photosById = new Map(photos.map((photo) => [photo.id, photo]));
      currentAccess = access;
      listeners.forEach((listener) => listener());
    },
    getAccess: async () => currentAccess,
    async requestAccess() {
      if (currentAccess === 'undetermined') await grantFullAccess();
      return currentAccess;
    },
    selectMorePhotos: grantFullAccess,
    openSettings: grantFullAccess,
    watchChanges(onChange) {
      listeners.add(onChange);
      return () => void listeners.delete(onChange);
    },
    listAssets: async ({ offset, limit }) =>
      [...photosById.values()].slice(offset, offset + limit).map(toAsset),
    getLocation: async (assetId) => getPhoto(assetId).coordinate,
    isInCloud: async (assetId) => getPhoto(assetId).isInCloud ?? false,
    async getExif(assetId) {
      const { localDateTime, coordinate } = getOriginal(assetId);
      return {
        DateTimeOriginal: localDateTime?.replaceAll('-', ':').replace('T', ' '),
        OffsetTimeOriginal: '+00:00',
        GPSLatitude: coordinate?.lat,
        GPSLongitude: coordinate?.lng,
      };
    },
    getSizeBytes: async (assetId) => getOriginal(assetId).sizeBytes ?? null,
    getAssetUri: async (assetId) => getOriginal(assetId).uri,
  };
}
