import { createS3MediaStore } from '@/services/media/s3MediaStore';

import { createTestBackend } from './backend';
import { createTestMedia } from './device/media';
import { createTestUser } from './users';

/** A new user with the production `MediaStore`, on the bucket that `MEDIA_BUCKET_URL` names. */
export async function createMediaClient() {
  const user = await createTestUser();
  const backend = await createTestBackend(user);
  const mediaDevice = createTestMedia();
  const publicBaseUrl = process.env.MEDIA_BUCKET_URL;
  const mediaStore = createS3MediaStore({ backend, mediaDevice, publicBaseUrl });

  async function uploadPhoto(scope) {
    const mediaId = mediaStore.createId(scope);
    await mediaStore.upload({ ...(await mediaDevice.createPhoto()), mediaId });
    return mediaId;
  }

  return { user, uid: user.id, backend, mediaDevice, mediaStore, uploadPhoto };
}
