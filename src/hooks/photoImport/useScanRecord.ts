import { useMemo } from 'react';

import { useCurrentUser } from '@/hooks/accounts/useCurrentUser';
import { useStoredValue } from '@/hooks/common/useStoredValue';
import { createScanRecord, type ScanRecord } from '@/services/photoImport/libraryScan';

interface StoredScan {
  record: ScanRecord;
  isLoading: boolean;
  setRecord: (record: ScanRecord) => void;
  /** Stops offering these assets, because the user has imported or dropped them. */
  removeMatches: (assetIds: readonly string[]) => void;
}

/** The stored state of "Find my trips". A change of home country starts it again. */
export function useScanRecord(): StoredScan {
  const { homeCountry } = useCurrentUser();
  const { value, isLoading, setValue } = useStoredValue<ScanRecord>('libraryScan');
  const record = useMemo(
    () => (value?.homeCountry === homeCountry ? value : createScanRecord(homeCountry)),
    [homeCountry, value],
  );

  function removeMatches(assetIds: readonly string[]): void {
    if (record.matches.length === 0) return;
    const removedIds = new Set(assetIds);
    setValue({ ...record, matches: record.matches.filter(([id]) => !removedIds.has(id)) });
  }

  return { record, isLoading, setRecord: setValue, removeMatches };
}
