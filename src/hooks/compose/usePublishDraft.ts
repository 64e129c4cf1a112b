import { useMutation, useQueryClient, type UseMutationResult } from '@tanstack/react-query';
import type { DraftMedia, ValidInsightForm } from '@wayleaf/domain';

import { playHaptic, showToast } from '@/components/ui';
import { useDependencies } from '@/hooks/common/useDependencies';
import { invalidateInsightQueries } from '@/hooks/insights/insightQueries';
import { AppError, getErrorDetails } from '@/services/common/errors';
import { assertOnline } from '@/services/common/request';
import { publishDraft } from '@/services/compose/publishDraft';

import type { DraftMediaEditor } from './useDraftMedia';

interface PublishOptions {
  insightId: string;
  mediaEditor: DraftMediaEditor;
  successMessage: string;
  /** Also runs when the user has left the screen. */
  onPublished: () => void;
}

/** Waits for the draft's uploads, retrying those that failed, and then posts it. */
export function usePublishDraft({
  insightId,
  mediaEditor: { media, uploadItem },
  successMessage,
  onPublished,
}: PublishOptions): UseMutationResult<void, Error, ValidInsightForm> {
  const { backend, mediaStore } = useDependencies();
  const queryClient = useQueryClient();

  async function uploadAndPublish(values: ValidInsightForm, items: DraftMedia[]): Promise<void> {
    const uploadResults = await Promise.all(items.map(uploadItem));
    if (uploadResults.includes(false)) {
      throw new AppError('media/not-uploaded', `An upload of insightId=${insightId} failed.`, {
        userMessage: "A photo or video didn't upload. Retry it or remove it.",
      });
    }
    await publishDraft(backend, mediaStore, { insightId, values, media: items });
  }

  return useMutation({
    async mutationFn(values) {
      assertOnline();
      try {
        await uploadAndPublish(values, media);
      } catch (error) {
        const missingMediaId = getErrorDetails(error).mediaId;
        if (!media.some(({ mediaId, file }) => file && mediaId === missingMediaId)) throw error;
        // The store lacks an upload that the draft lists as stored, so the kept files are sent again.
        await uploadAndPublish(
          values,
          media.map((item) => ({ ...item, isUploaded: false })),
        );
      }
    },
    onSuccess() {
      onPublished();
      invalidateInsightQueries(queryClient);
      playHaptic('success');
      showToast(successMessage);
    },
  });
}
