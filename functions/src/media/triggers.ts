import { isOwnMediaId } from '@wayleaf/domain';
import { onDocumentDeleted, onDocumentUpdated } from 'firebase-functions/firestore';

import { MEDIA_SECRETS } from '../common/config';
import { deleteMediaIfUnreferenced } from './references';

const OPTIONS = { secrets: MEDIA_SECRETS, retry: true };

/** Checks current references, because an event can arrive after the media is in use again. */
async function releaseMedia(mediaId: string | null | undefined, ownerId: string): Promise<void> {
  if (mediaId && isOwnMediaId(mediaId, ownerId)) await deleteMediaIfUnreferenced(mediaId);
}

export const removeDeletedPhotoMedia = onDocumentDeleted(
  { ...OPTIONS, document: 'photos/{photoId}' },
  ({ data }) => releaseMedia(data?.get('mediaId'), data?.get('ownerId')),
);

export const removeReplacedAvatar = onDocumentUpdated(
  { ...OPTIONS, document: 'users/{uid}' },
  async ({ data, params }) => {
    const previousId = data?.before.get('avatarMediaId');
    if (previousId !== data?.after.get('avatarMediaId')) await releaseMedia(previousId, params.uid);
  },
);
