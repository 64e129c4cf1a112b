import {
  useMutation,
  useQueryClient,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { getDataExportStatus, type DataExport, type DataExportStatus } from '@wayleaf/domain';

import { showErrorToast } from '@/components/ui';
import { useAccount } from '@/hooks/common/useAccount';
import { useDependencies } from '@/hooks/common/useDependencies';
import { useLiveQuery } from '@/hooks/common/useLiveQuery';
import { getDataExportReference, requestDataExport } from '@/services/accountData/accountData';
import { fetchDocument, watchDocument } from '@/services/common/documents';
import { createQueryKey } from '@/services/common/queryKeys';

const DATA_EXPORT_KEY = createQueryKey('dataExport');
/** A function that timed out writes nothing, so only a later read shows its deadline as passed. */
const DEADLINE_CHECK_INTERVAL_MS = 30_000;

interface DataExportState {
  query: UseQueryResult<DataExport | null>;
  /** Null while loading, and without a current export. */
  status: DataExportStatus | null;
}

/** The user's latest export, live. */
export function useDataExport(): DataExportState {
  const { backend } = useDependencies();
  const reference = getDataExportReference(backend, useAccount().uid);
  const query = useLiveQuery({
    queryKey: DATA_EXPORT_KEY,
    queryFn: () => fetchDocument<DataExport>(reference),
    subscribe: watchDocument<DataExport>(reference),
    refetchInterval: ({ state }) =>
      state.data?.status === 'preparing' && DEADLINE_CHECK_INTERVAL_MS,
  });
  return { query, status: getDataExportStatus(query.data ?? null, query.dataUpdatedAt) };
}

export function useRequestDataExport(): UseMutationResult<void, Error, void> {
  const { backend } = useDependencies();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: () => requestDataExport(backend),
    onSuccess: () => void queryClient.invalidateQueries({ queryKey: DATA_EXPORT_KEY }),
    onError: (error) => showErrorToast(error),
  });
}

/** The system's browser downloads the archive, with progress and in the background. */
export function useDownloadDataExport(): UseMutationResult<void, Error, DataExport> {
  const { mediaStore, device } = useDependencies();
  return useMutation({
    mutationFn: async ({ mediaId }: DataExport) =>
      device.sharing.openUrl(await mediaStore.url(mediaId)),
    onError: (error) => showErrorToast(error),
  });
}
