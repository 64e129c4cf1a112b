import { randomBytes } from 'node:crypto';

import {
  formatMediaId,
  getMediaKey,
  MEDIA_ID_RANDOM_BYTES,
  MEDIA_SCOPES,
  MEDIA_VARIANTS,
  type MediaScope,
} from '@wayleaf/domain';

import { copyObject, deleteObjects, deleteObjectsByPrefix } from './objectStore';

export function generateMediaId(scope: MediaScope, uid: string): string {
  return formatMediaId(scope, uid, randomBytes(MEDIA_ID_RANDOM_BYTES).toString('hex'));
}

export function deleteMedia(mediaId: string): Promise<void> {
  return deleteObjects(MEDIA_VARIANTS.map((variant) => getMediaKey(mediaId, variant)));
}

export async function copyMediaObjects(sourceId: string, targetId: string): Promise<void> {
  await Promise.all(
    MEDIA_VARIANTS.map((variant) =>
      copyObject(getMediaKey(sourceId, variant), getMediaKey(targetId, variant)),
    ),
  );
}

export async function deleteUserMedia(uid: string): Promise<void> {
  await Promise.all(MEDIA_SCOPES.map((scope) => deleteObjectsByPrefix(`${scope}/${uid}/`)));
}
