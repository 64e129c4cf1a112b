import {
  copyMediaContract,
  formatMediaId,
  getMediaKey,
  isPublicMediaId,
  MEDIA_URL_MAX_BATCH_SIZE,
  MEDIA_VARIANTS,
  removeMediaContract,
  signMediaDownloadsContract,
  signMediaUploadContract,
  type MediaScope,
  type MediaVariant,
} from '@wayleaf/domain';
import DataLoader from 'dataloader';

import type { MediaDevice } from '@/device/media';
import type { Backend } from '@/services/common/backend';
import { callFunction } from '@/services/common/callFunction';
import { AppError } from '@/services/common/errors';
import { getSignedInUid } from '@/services/common/session';

import { encodeMedia } from './encodeMedia';
import { generateRandomHex } from './keptFiles';
import type { MediaStore } from './mediaStore';
import { putEncodedFile } from './putEncodedFile';

/** The cells of a grid request their URLs over a few frames. */
const BATCH_WINDOW_MS = 30;

interface S3MediaStoreOptions {
  backend: Backend;
  mediaDevice: MediaDevice;
  /** The bucket's URL, or that of a CDN in front of it, for the objects under `public/`. */
  publicBaseUrl: string;
}

interface ObjectReference {
  mediaId: string;
  variant: MediaVariant;
}

function createSignedUrlLoader(backend: Backend): DataLoader<ObjectReference, string> {
  return new DataLoader<ObjectReference, string>(
    async (objects) => {
      const request = { objects: [...objects] };
      const { urls } = await callFunction(backend, signMediaDownloadsContract, request);
      return urls.map(
        (url, index) =>
          url ?? new AppError('permission-denied', `No access to ${objects[index].mediaId}.`),
      );
    },
    {
      cache: false,
      maxBatchSize: MEDIA_URL_MAX_BATCH_SIZE,
      batchScheduleFn: (sendBatch) => setTimeout(sendBatch, BATCH_WINDOW_MS),
    },
  );
}

/** Transfers go directly to the S3 store, with URLs that Cloud Functions sign. */
export function createS3MediaStore({
  backend,
  mediaDevice,
  publicBaseUrl,
}: S3MediaStoreOptions): MediaStore {
  const signedUrlLoader = createSignedUrlLoader(backend);

  function createId(scope: MediaScope): string {
    const uid = getSignedInUid(backend.auth);
    if (!uid) throw new AppError('functions/unauthenticated', 'createId requires a current user.');
    return formatMediaId(scope, uid, generateRandomHex(mediaDevice));
  }

  return {
    createId,

    async upload(file, onProgress, signal) {
      const encodedMedia = await encodeMedia(mediaDevice, file);
      const { display, thumbnail } = encodedMedia;
      const totalBytes = display.sizeBytes + thumbnail.sizeBytes;
      try {
        const { urls } = await callFunction(backend, signMediaUploadContract, {
          mediaId: file.mediaId,
          display,
          thumbnailSizeBytes: thumbnail.sizeBytes,
        });
        // The display object goes last, so that its presence implies a complete upload.
        for (const variant of ['thumbnail', 'display'] as const) {
          const storedBytes = variant === 'display' ? thumbnail.sizeBytes : 0;
          await putEncodedFile(mediaDevice, {
            url: urls[variant],
            file: encodedMedia[variant],
            onProgress: (sentBytes) => onProgress?.((storedBytes + sentBytes) / totalBytes),
            signal,
          });
        }
      } finally {
        MEDIA_VARIANTS.forEach((variant) => mediaDevice.releaseFile(encodedMedia[variant]));
      }
    },

    async url(id, variant = 'display') {
      return isPublicMediaId(id)
        ? `${publicBaseUrl.replace(/\/$/, '')}/${getMediaKey(id, variant)}`
        : signedUrlLoader.load({ mediaId: id, variant });
    },

    async remove(id) {
      await callFunction(backend, removeMediaContract, { mediaId: id });
    },

    async copyToPublic(id) {
      const targetMediaId = createId('public');
      await callFunction(backend, copyMediaContract, { sourceMediaId: id, targetMediaId });
      return targetMediaId;
    },
  };
}
