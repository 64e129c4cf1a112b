import { getMediaLimitMessage, splitIntoChunks, type SelectedPhoto } from '@wayleaf/domain';
import { format } from 'date-fns/format';

import type { PickedFile } from '@/device/media';
import type { LibraryAsset, PhotoLibrary } from '@/device/photoLibrary';
import { sendRequest } from '@/services/common/request';

const CONCURRENT_READ_COUNT = 8;
const CLOUD_DOWNLOAD_TIMEOUT_MS = 60_000;

export type ImportSelection = { assets: LibraryAsset[] } | { files: PickedFile[] };

export interface SkippedFile {
  fileName: string;
  reason: 'unreadable' | 'tooLarge' | 'inCloud';
  /** Null for a file from the system picker. */
  asset: LibraryAsset | null;
}

export interface ReadResult {
  photos: SelectedPhoto[];
  skippedFiles: SkippedFile[];
}

export interface ReadOptions {
  signal: AbortSignal;
  onProgress?: (readCount: number) => void;
}

/** React Native's `AbortSignal` has no `throwIfAborted`. */
export function throwIfAborted(signal: AbortSignal): void {
  if (signal.aborted) throw new Error('The operation was aborted by its signal.');
}

function readPickedFile(file: PickedFile): SelectedPhoto | SkippedFile {
  const { name: fileName, uri, width, height, exif, sizeBytes } = file;
  if (getMediaLimitMessage(file)) return { fileName, reason: 'tooLarge', asset: null };
  const isReadable = width > 0 || Object.keys(exif ?? {}).length > 0;
  if (!isReadable) return { fileName, reason: 'unreadable', asset: null };
  return { fileName, uri, width, height, exif, byteCount: sizeBytes, assetId: null };
}

async function readAsset(
  library: PhotoLibrary,
  asset: LibraryAsset,
): Promise<SelectedPhoto | SkippedFile> {
  const { id, fileName, previewUri, width, height, createdAt } = asset;
  let isInCloud = false;
  try {
    isInCloud = await library.isInCloud(id);
    const tags = await (isInCloud
      ? sendRequest(() => library.getExif(id), CLOUD_DOWNLOAD_TIMEOUT_MS)
      : library.getExif(id));
    const sizeBytes = await library.getSizeBytes(id);
    if (getMediaLimitMessage({ name: fileName, type: 'photo', sizeBytes })) {
      return { fileName, reason: 'tooLarge', asset };
    }
    // For a file without any date tag, the library's own date becomes the suggestion.
    const exif = { DateTime: createdAt && format(createdAt, 'yyyy:MM:dd HH:mm:ss'), ...tags };
    return { fileName, uri: previewUri, width, height, exif, byteCount: null, assetId: id };
  } catch {
    return { fileName, reason: isInCloud ? 'inCloud' : 'unreadable', asset };
  }
}

async function readAssets(
  library: PhotoLibrary,
  assets: readonly LibraryAsset[],
  { signal, onProgress }: ReadOptions,
): Promise<(SelectedPhoto | SkippedFile)[]> {
  const results: (SelectedPhoto | SkippedFile)[] = [];
  for (const chunk of splitIntoChunks(assets, CONCURRENT_READ_COUNT)) {
    results.push(...(await Promise.all(chunk.map((asset) => readAsset(library, asset)))));
    throwIfAborted(signal);
    onProgress?.(results.length);
  }
  return results;
}

/** Reads each photo's metadata. A file that can't be used is reported and doesn't stop the rest. */
export async function readPhotos(
  library: PhotoLibrary,
  selection: ImportSelection,
  options: ReadOptions,
): Promise<ReadResult> {
  const results =
    'files' in selection
      ? selection.files.map(readPickedFile)
      : await readAssets(library, selection.assets, options);
  return {
    photos: results.filter((result) => 'uri' in result),
    skippedFiles: results.filter((result) => 'reason' in result),
  };
}
