import { isOwnMediaId } from '@wayleaf/domain';
import { onDocumentDeleted } from 'firebase-functions/firestore';

import { MEDIA_SECRETS } from '../common/config';
import type { DocumentChange } from '../common/snapshots';
import { deleteMediaIfUnreferenced } from './references';

/** Checks current references, because an event can arrive after the media is in use again. */
async function releaseMedia(mediaId: string | null | undefined, ownerId: string): Promise<void> {
  if (mediaId && isOwnMediaId(mediaId, ownerId)) await deleteMediaIfUnreferenced(mediaId);
}

export const removeDeletedPhotoMedia = onDocumentDeleted(
  { document: 'photos/{photoId}', secrets: MEDIA_SECRETS, retry: true },
  ({ data }) => releaseMedia(data?.get('mediaId'), data?.get('ownerId')),
);

export async function removeReplacedAvatar({ before, after }: DocumentChange): Promise<void> {
  const previousId = before.get('avatarMediaId');
  if (previousId !== after.get('avatarMediaId')) await releaseMedia(previousId, after.id);
}
