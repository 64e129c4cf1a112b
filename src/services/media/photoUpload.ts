import { splitIntoChunks, type MediaFile, type Photo, type PhotoStatus } from '@wayleaf/domain';
import { updateDoc, writeBatch } from 'firebase/firestore';

import type { PhotoLibrary } from '@/device/photoLibrary';
import type { Backend } from '@/services/common/backend';
import { fetchDocument } from '@/services/common/documents';
import { AppError, getErrorDetails, ignorePermissionDenied } from '@/services/common/errors';
import { sendRequest } from '@/services/common/request';
import { getPhotoReference } from '@/services/trips/photos';

import type { MediaStore } from './mediaStore';

const PHOTOS_PER_BATCH = 200;

/** A saved photo whose file has yet to be stored. */
export interface PhotoUpload {
  photoId: string;
  mediaId: string;
  name: string;
  /** The file to upload; with an `assetId`, only a preview. */
  uri: string;
  assetId: string | null;
}

export interface PhotoUploadServices {
  backend: Backend;
  mediaStore: MediaStore;
  photoLibrary: Pick<PhotoLibrary, 'getAssetUri'>;
  uid: string;
}

export function getKeptUploadPath(uid: string, photoId: string): string {
  return `${uid}/uploads/${photoId}`;
}

/** The upload's own file, or the preview of its library asset. */
export function toLocalFile(uid: string, { photoId, name, uri }: PhotoUpload): MediaFile {
  return { uri, name, type: 'photo', sizeBytes: null, keptPath: getKeptUploadPath(uid, photoId) };
}

export function setPhotoStatus(
  backend: Backend,
  photoId: string,
  status: PhotoStatus,
): Promise<void> {
  return sendRequest(() => updateDoc(getPhotoReference(backend, photoId), { status }));
}

export async function markPhotosFailed(backend: Backend, photoIds: string[]): Promise<void> {
  for (const chunk of splitIntoChunks(photoIds, PHOTOS_PER_BATCH)) {
    const batch = writeBatch(backend.firestore);
    for (const photoId of chunk)
      batch.update(getPhotoReference(backend, photoId), { status: 'failed' });
    await sendRequest(() => batch.commit());
  }
}

function fetchOwnPhoto(backend: Backend, photoId: string): Promise<Photo | null> {
  // The rules cannot find the owner of a deleted photo, so they deny the read.
  return fetchDocument<Photo>(getPhotoReference(backend, photoId)).catch(ignorePermissionDenied);
}

async function resolveOriginal(
  { photoLibrary, uid }: PhotoUploadServices,
  upload: PhotoUpload,
): Promise<MediaFile> {
  const file = toLocalFile(uid, upload);
  if (!upload.assetId) return file;
  try {
    return { ...file, uri: await photoLibrary.getAssetUri(upload.assetId) };
  } catch (error) {
    throw new AppError('media/unreadable', `assetId=${upload.assetId} is unavailable: ${error}`, {
      userMessage:
        getErrorDetails(error).userMessage ?? `${upload.name} isn't available in your library.`,
    });
  }
}

/** Stores the photo's file and marks it ready. Safe to repeat, also after the photo is deleted. */
export async function uploadPhoto(
  services: PhotoUploadServices,
  upload: PhotoUpload,
  onProgress: (progress: number) => void,
  signal: AbortSignal,
): Promise<void> {
  const { backend, mediaStore } = services;
  const { photoId, mediaId } = upload;
  const photo = await fetchOwnPhoto(backend, photoId);
  // An earlier attempt may have stored the file after the deletion's trigger ran.
  if (photo?.mediaId !== mediaId) return mediaStore.remove(mediaId);
  if (photo.status === 'ready') return;
  if (photo.status === 'failed') await setPhotoStatus(backend, photoId, 'uploading');
  const original = await resolveOriginal(services, upload);
  await mediaStore.upload({ ...original, mediaId }, onProgress, signal);
  await setPhotoStatus(backend, photoId, 'ready');
}
