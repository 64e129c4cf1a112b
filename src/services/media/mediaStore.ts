import type { MediaFile, MediaScope, MediaVariant } from '@wayleaf/domain';

/** The id is chosen before the first attempt, so that a retry overwrites instead of duplicating. */
export interface MediaUpload extends MediaFile {
  mediaId: string;
}

export interface MediaStore {
  /** Generates an id that belongs to the signed-in user. */
  createId(scope: MediaScope): string;
  /** Stores a display copy and a thumbnail without location metadata. `progress` is 0 to 1. */
  upload(
    file: MediaUpload,
    onProgress?: (progress: number) => void,
    signal?: AbortSignal,
  ): Promise<void>;
  /** The URL of private media expires after `MEDIA_URL_TTL_SECONDS`. */
  url(id: string, variant?: MediaVariant): Promise<string>;
  /** Rejects while a document refers to the media; deleting that document removes it. */
  remove(id: string): Promise<void>;
  /** Copies the user's own media to a new public id, and returns that id. */
  copyToPublic(id: string): Promise<string>;
}
