import type {
  ImageEncoding,
  ImageSize,
  MediaContentType,
  MediaFile,
  MediaType,
} from '@wayleaf/domain';

export interface PickOptions {
  types: MediaType[];
  allowsMultiple: boolean;
}

export interface PickedFile extends MediaFile, ImageSize {
  /** Tags by name, with the GPS tags at the top level. */
  exif: Record<string, unknown> | null;
}

/** A temporary file that is ready to upload. Pass it to `releaseFile` afterwards. */
export interface EncodedFile {
  uri: string;
  sizeBytes: number;
  contentType: MediaContentType;
}

export interface PutOptions {
  onProgress(sentBytes: number): void;
  signal: AbortSignal;
}

/**
 * Files that outlive a restart. They are addressed by relative path, because iOS moves the app's
 * documents directory on every update.
 */
export interface KeptFileStorage {
  /** Copies the file at `uri` to `path`. */
  keepFile(uri: string, path: string): Promise<void>;
  /** Returns the URI of the downloaded file. */
  downloadFile(url: string, path: string): Promise<string>;
  /** Returns the file's current URI, or null if it does not exist. */
  findFile(path: string): Promise<string | null>;
  /** Returns the names of the files and directories in `directoryPath`; `''` is the root. */
  listDirectory(directoryPath: string): Promise<string[]>;
  /** Deletes a file or a directory, if it exists. */
  deletePath(path: string): Promise<void>;
}

export interface MediaEncoder {
  /** Returns one upright JPEG without metadata for each of `encodings`, from a single decode. */
  encodeImage(uri: string, encodings: ImageEncoding[]): Promise<EncodedFile[]>;
  encodeVideoPoster(uri: string, encoding: ImageEncoding): Promise<EncodedFile>;
  copyVideoWithoutLocation(uri: string): Promise<EncodedFile>;
  releaseFile(file: EncodedFile): void;
}

export interface MediaDevice extends KeptFileStorage, MediaEncoder {
  /** Opens the system picker. Returns no files on cancel, and applies no count or size limit. */
  pickFiles(options: PickOptions): Promise<PickedFile[]>;
  getFileSize(uri: string): Promise<number>;
  /** Returns the response's status code. */
  putFile(url: string, file: EncodedFile, options: PutOptions): Promise<number>;
  /** Returns the URI of an image that was displayed earlier with `cacheKey`, or null. */
  findCachedImage(cacheKey: string): Promise<string | null>;
  clearImageCache(): Promise<void>;
  getRandomBytes(byteCount: number): Uint8Array;
}
