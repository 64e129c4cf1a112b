import type { Coordinate } from '@wayleaf/domain';

/** `unavailable` means that only the system picker can be used, as in Expo Go on Android. */
export type LibraryAccess = 'undetermined' | 'denied' | 'limited' | 'full' | 'unavailable';

export interface LibraryAsset {
  id: string;
  /** Shows the photo in expo-image without downloading the original. */
  previewUri: string;
  fileName: string;
  width: number;
  height: number;
  /** The library's own capture instant, in epoch milliseconds. */
  createdAt: number | null;
}

/** The phone's photo library. Unlike Android's system picker, it keeps each photo's location. */
export interface PhotoLibrary {
  getAccess(): Promise<LibraryAccess>;
  requestAccess(): Promise<LibraryAccess>;
  /** Opens the system's list of the photos that `limited` access covers. */
  selectMorePhotos(): Promise<void>;
  openSettings(): Promise<void>;
  /** Reports added and removed photos. Returns the unsubscribe. */
  watchChanges(onChange: () => void): () => void;
  /** Photos only, newest first. */
  listAssets(range: { offset: number; limit: number }): Promise<LibraryAsset[]>;
  /** Never downloads the original, so it suits a scan of the whole library. */
  getLocation(assetId: string): Promise<Coordinate | null>;
  /** True when the original has to be downloaded before it can be read. */
  isInCloud(assetId: string): Promise<boolean>;
  /** EXIF tags by name, with GPS. Downloads the original if it is in the cloud. */
  getExif(assetId: string): Promise<Record<string, unknown>>;
  /** The original's size, or null if it is unknown. Downloads the original if it is in the cloud. */
  getSizeBytes(assetId: string): Promise<number | null>;
  /** A local file with the original. Downloads it if it is in the cloud. */
  getAssetUri(assetId: string): Promise<string>;
}
