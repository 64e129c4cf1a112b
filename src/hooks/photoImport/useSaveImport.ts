import { useMutation, useQueryClient, type UseMutationResult } from '@tanstack/react-query';
import { formatQuantity, type ImportDraft } from '@wayleaf/domain';

import { playHaptic, showToast } from '@/components/ui';
import { useAccount } from '@/hooks/common/useAccount';
import { useAppDispatch, useAppStore } from '@/hooks/common/useAppStore';
import { useDependencies } from '@/hooks/common/useDependencies';
import { useEnqueueUploads } from '@/hooks/media/useEnqueueUploads';
import { invalidateTripQueries } from '@/hooks/trips/tripQueries';
import { getErrorCode } from '@/services/common/errors';
import { createSaveRequest, type SaveRequest } from '@/services/photoImport/saveRequest';
import { saveTripsAndPhotos } from '@/services/trips/tripWrites';
import { importDraftActions } from '@/store/importDraftSlice';

/** After these errors the write may still be committed. */
const UNCERTAIN_ERROR_CODES = ['timeout', 'unavailable'];

function formatSavedMessage({ newTrips, photos }: SaveRequest): string {
  return newTrips.length > 0
    ? `${formatQuantity(newTrips.length, 'trip')} saved`
    : `${formatQuantity(photos.length, 'photo')} added`;
}

/** Saves the draft in one write, then queues the uploads. A retry repeats the same request. */
export function useSaveImport(): UseMutationResult<SaveRequest, Error, ImportDraft> {
  const { backend, mediaStore } = useDependencies();
  const { uid } = useAccount();
  const store = useAppStore();
  const dispatch = useAppDispatch();
  const queryClient = useQueryClient();
  const enqueueUploads = useEnqueueUploads();

  return useMutation({
    async mutationFn(draft) {
      const earlierRequest = store.getState().importDraft.unconfirmedSave;
      const request = earlierRequest ?? createSaveRequest(backend, mediaStore, uid, draft);
      dispatch(importDraftActions.setUnconfirmedSave(request));
      try {
        await saveTripsAndPhotos(backend, request);
        return request;
      } catch (error) {
        if (!earlierRequest && !UNCERTAIN_ERROR_CODES.includes(getErrorCode(error))) {
          dispatch(importDraftActions.setUnconfirmedSave(null));
        }
        throw error;
      }
    },
    onSuccess(request) {
      enqueueUploads(request.uploads);
      void invalidateTripQueries(queryClient);
      playHaptic('success');
      showToast(formatSavedMessage(request));
    },
  });
}
