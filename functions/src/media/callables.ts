import {
  copyMediaContract,
  DAILY_UPLOAD_QUOTA,
  getMediaKey,
  isOwnMediaId,
  PHOTO_MAX_BYTES,
  removeMediaContract,
  signMediaDownloadsContract,
  signMediaUploadContract,
} from '@wayleaf/domain';
import { HttpsError } from 'firebase-functions/https';

import { MEDIA_SECRETS } from '../common/config';
import { defineCallable } from '../common/defineCallable';
import { createCallableError } from '../common/errors';
import { enforceRateLimit } from '../common/rateLimit';
import { findReadableMediaIds } from './access';
import { listObjects, signGetUrl, signPutUrl } from './objectStore';
import { deleteMediaIfUnreferenced } from './references';
import { copyMediaObjects } from './storedMedia';

const OPTIONS = { secrets: MEDIA_SECRETS };

function assertOwnMedia(mediaId: string, uid: string): void {
  if (isOwnMediaId(mediaId, uid)) return;
  throw createCallableError('permission-denied', `User ${uid} does not own mediaId=${mediaId}.`);
}

async function enforceUploadQuota(uid: string, sizeBytes: number): Promise<void> {
  try {
    await enforceRateLimit(uid, 'uploadBytes', DAILY_UPLOAD_QUOTA, sizeBytes);
  } catch (error) {
    if (!(error instanceof HttpsError)) throw error;
    throw createCallableError(error.code, error.message, {
      userMessage: "You've reached today's upload limit. Try again tomorrow.",
    });
  }
}

export const signMediaUpload = defineCallable(
  signMediaUploadContract,
  async ({ mediaId, display, thumbnailSizeBytes }, user) => {
    assertOwnMedia(mediaId, user.id);
    await enforceUploadQuota(user.id, display.sizeBytes + thumbnailSizeBytes);
    const thumbnail = { contentType: 'image/jpeg', sizeBytes: thumbnailSizeBytes };
    return {
      urls: {
        display: await signPutUrl(getMediaKey(mediaId, 'display'), display),
        thumbnail: await signPutUrl(getMediaKey(mediaId, 'thumbnail'), thumbnail),
      },
    };
  },
  OPTIONS,
);

export const signMediaDownloads = defineCallable(
  signMediaDownloadsContract,
  async ({ objects }, user) => {
    const mediaIds = objects.map(({ mediaId }) => mediaId);
    const readableIds = await findReadableMediaIds(user.id, mediaIds);
    const urls = objects.map(({ mediaId, variant }) =>
      readableIds.has(mediaId) ? signGetUrl(getMediaKey(mediaId, variant)) : null,
    );
    return { urls: await Promise.all(urls) };
  },
  // A suspended user can still download their data export.
  { ...OPTIONS, allowsSuspendedUser: true },
);

export const removeMedia = defineCallable(
  removeMediaContract,
  async ({ mediaId }, user) => {
    assertOwnMedia(mediaId, user.id);
    if (await deleteMediaIfUnreferenced(mediaId)) return {};
    throw createCallableError('failed-precondition', `A document refers to mediaId=${mediaId}.`, {
      userMessage: 'This photo or video is still in use.',
    });
  },
  OPTIONS,
);

/** Includes the thumbnail. A copy passes through memory, so the source is at most a photo's size. */
async function fetchCopySizeBytes(sourceMediaId: string): Promise<number> {
  const { objects } = await listObjects(sourceMediaId);
  const display = objects.find(({ key }) => key === getMediaKey(sourceMediaId, 'display'));
  if (!display) {
    throw createCallableError('not-found', `No object for sourceMediaId=${sourceMediaId}.`, {
      userMessage: "This photo hasn't finished uploading yet.",
    });
  }
  if (display.sizeBytes > PHOTO_MAX_BYTES) {
    throw createCallableError(
      'invalid-argument',
      `sourceMediaId=${sourceMediaId} has sizeBytes=${display.sizeBytes}, above ${PHOTO_MAX_BYTES}.`,
    );
  }
  return objects.reduce((totalBytes, { sizeBytes }) => totalBytes + sizeBytes, 0);
}

export const copyMedia = defineCallable(
  copyMediaContract,
  async ({ sourceMediaId, targetMediaId }, user) => {
    assertOwnMedia(sourceMediaId, user.id);
    assertOwnMedia(targetMediaId, user.id);
    await enforceUploadQuota(user.id, await fetchCopySizeBytes(sourceMediaId));
    await copyMediaObjects(sourceMediaId, targetMediaId);
    return {};
  },
  OPTIONS,
);
