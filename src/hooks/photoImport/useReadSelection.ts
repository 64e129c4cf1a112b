import { useAccount } from '@/hooks/common/useAccount';
import { useDependencies } from '@/hooks/common/useDependencies';
import { useGeocoder } from '@/hooks/geo/useGeocoder';
import { useEnqueueUploads } from '@/hooks/media/useEnqueueUploads';
import { prepareImport, type PreparedImport } from '@/services/photoImport/prepareImport';
import {
  readPhotos,
  throwIfAborted,
  type ImportSelection,
  type ReadOptions,
} from '@/services/photoImport/readPhotos';
import type { ImportSummary } from '@/store/importDraftSlice';

type SelectionResult = Pick<PreparedImport, 'photos' | 'existingTrips'> & {
  summary: ImportSummary;
};

/** Returns a function that turns a selection into draft photos, and resumes unfinished uploads. */
export function useReadSelection(): (
  selection: ImportSelection,
  options: ReadOptions,
) => Promise<SelectionResult> {
  const { backend, device } = useDependencies();
  const { uid: ownerId } = useAccount();
  const geocoder = useGeocoder();
  const enqueueUploads = useEnqueueUploads();

  return async (selection, options) => {
    const read = await readPhotos(device.photoLibrary, selection, options);
    const { photos, existingTrips, duplicateCount, unfinishedUploads } = await prepareImport(
      backend,
      { ownerId, geocoder },
      read.photos,
    );
    throwIfAborted(options.signal);
    enqueueUploads(unfinishedUploads);
    const summary = {
      duplicateCount,
      resumedUploadCount: unfinishedUploads.length,
      skippedFiles: read.skippedFiles,
      assetIds: read.photos.flatMap(({ assetId }) => assetId ?? []),
    };
    return { photos, existingTrips, summary };
  };
}
