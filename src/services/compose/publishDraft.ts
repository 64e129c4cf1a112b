import {
  isPublicMediaId,
  publishInsightContract,
  type DraftMedia,
  type InsightMedia,
  type ValidInsightForm,
} from '@wayleaf/domain';

import type { Backend } from '@/services/common/backend';
import { callFunction } from '@/services/common/callFunction';
import type { MediaStore } from '@/services/media/mediaStore';

interface ValidDraft {
  insightId: string;
  values: ValidInsightForm;
  media: DraftMedia[];
}

/** A trip photo is copied only now, so that an unposted draft makes no private photo public. */
async function toPublicMedia(mediaStore: MediaStore, item: DraftMedia): Promise<InsightMedia> {
  const { mediaId, type, durationSeconds } = item;
  const publicId = isPublicMediaId(mediaId) ? mediaId : await mediaStore.copyToPublic(mediaId);
  return { mediaId: publicId, type, durationSeconds };
}

/** Creates or edits the insight. The draft's picked files must already be uploaded. */
export async function publishDraft(
  backend: Backend,
  mediaStore: MediaStore,
  { insightId, values: { place, ...content }, media }: ValidDraft,
): Promise<void> {
  const { city, ...location } = place;
  await callFunction(backend, publishInsightContract, {
    insightId,
    cityId: city.id,
    ...location,
    ...content,
    media: await Promise.all(media.map((item) => toPublicMedia(mediaStore, item))),
  });
}
