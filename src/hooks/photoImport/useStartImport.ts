import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { createImportDraft, type ExistingTrip } from '@wayleaf/domain';
import { useState } from 'react';

import { useCurrentUser } from '@/hooks/accounts/useCurrentUser';
import { useAppDispatch } from '@/hooks/common/useAppStore';
import { useDependencies } from '@/hooks/common/useDependencies';
import type { Backend } from '@/services/common/backend';
import { AppError } from '@/services/common/errors';
import { toExistingTrip } from '@/services/photoImport/importedRecords';
import type { ImportSelection } from '@/services/photoImport/readPhotos';
import { fetchTrip } from '@/services/trips/trips';
import { importDraftActions } from '@/store/importDraftSlice';

import { useAbortSignal } from './useAbortSignal';
import { useReadSelection } from './useReadSelection';

/** Where an import began, which is where Save returns to. */
export type ImportOrigin = 'profile' | 'trip' | 'findTrips';

export interface ImportRun {
  readCount: number;
  totalCount: number;
  error: Error | null;
  retry: () => void;
  cancel: () => void;
}

interface ImportStarter {
  startImport: (selection: ImportSelection) => void;
  /** Null unless an import is running or has failed. */
  run: ImportRun | null;
}

async function fetchTargetTrip(backend: Backend, tripId: string): Promise<ExistingTrip> {
  const trip = await fetchTrip(backend, tripId);
  if (!trip) throw new AppError('not-found', `No trip with tripId=${tripId}.`);
  return toExistingTrip(trip);
}

function countSelectedPhotos(selection: ImportSelection): number {
  return 'files' in selection ? selection.files.length : selection.assets.length;
}

/** Reads the selected photos, proposes trips and opens the review. */
export function useStartImport(origin: ImportOrigin, tripId?: string): ImportStarter {
  const { backend } = useDependencies();
  const { homeCountry } = useCurrentUser();
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const readSelection = useReadSelection();
  const { createSignal, abort } = useAbortSignal();
  const [readCount, setReadCount] = useState(0);

  const { mutate, reset, variables, error, isPending, isError } = useMutation({
    async mutationFn(selection: ImportSelection) {
      setReadCount('files' in selection ? selection.files.length : 0);
      const [{ photos, existingTrips, summary }, targetTrip] = await Promise.all([
        readSelection(selection, { signal: createSignal(), onProgress: setReadCount }),
        tripId ? fetchTargetTrip(backend, tripId) : null,
      ]);
      return {
        draft: createImportDraft(photos, { homeCountry, existingTrips, targetTrip }),
        summary,
      };
    },
  });

  function startImport(selection: ImportSelection): void {
    // A callback given to `mutate` doesn't run after `reset` or unmount, so Cancel opens nothing.
    mutate(selection, {
      onSuccess(result) {
        dispatch(importDraftActions.startDraft(result));
        navigation.navigate('ReviewImport', { origin });
      },
    });
  }

  function cancelImport(): void {
    abort();
    reset();
  }

  if (!variables || !(isPending || isError)) return { startImport, run: null };
  const totalCount = countSelectedPhotos(variables);
  return {
    startImport,
    run: {
      readCount,
      totalCount,
      error,
      retry: () => startImport(variables),
      cancel: cancelImport,
    },
  };
}
