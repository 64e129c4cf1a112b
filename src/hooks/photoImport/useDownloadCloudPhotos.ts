import { useMutation } from '@tanstack/react-query';

import { showErrorToast, showToast } from '@/components/ui';
import { useAppDispatch, useAppStore } from '@/hooks/common/useAppStore';
import { importDraftActions } from '@/store/importDraftSlice';

import { useAbortSignal } from './useAbortSignal';
import { useReadSelection } from './useReadSelection';

/** Tries again to read the photos that were only in the cloud, and adds them to the draft. */
export function useDownloadCloudPhotos(): { downloadPhotos: () => void; isDownloading: boolean } {
  const store = useAppStore();
  const dispatch = useAppDispatch();
  const readSelection = useReadSelection();
  const { createSignal } = useAbortSignal();

  async function addCloudPhotos(): Promise<void> {
    const previous = store.getState().importDraft.summary;
    const assets = previous.skippedFiles.flatMap(({ reason, asset }) =>
      reason === 'inCloud' && asset ? asset : [],
    );
    const otherFiles = previous.skippedFiles.filter(({ reason }) => reason !== 'inCloud');
    const { summary, ...additions } = await readSelection({ assets }, { signal: createSignal() });
    dispatch(importDraftActions.addPhotos(additions));
    dispatch(
      importDraftActions.setSummary({
        duplicateCount: previous.duplicateCount + summary.duplicateCount,
        resumedUploadCount: previous.resumedUploadCount + summary.resumedUploadCount,
        skippedFiles: [...otherFiles, ...summary.skippedFiles],
        assetIds: [...previous.assetIds, ...summary.assetIds],
      }),
    );
    if (summary.skippedFiles.length > 0) showToast("Some photos still couldn't be downloaded");
  }

  const { mutate, isPending } = useMutation({ mutationFn: addCloudPhotos });
  return {
    downloadPhotos: () => mutate(undefined, { onError: showErrorToast }),
    isDownloading: isPending,
  };
}
