import { useMutation } from '@tanstack/react-query';
import { groupIntoJourneys } from '@wayleaf/domain';
import { useMemo } from 'react';

import type { LibraryAsset } from '@/device/photoLibrary';
import { useAccount } from '@/hooks/common/useAccount';
import { useDependencies } from '@/hooks/common/useDependencies';
import { useGeocoder } from '@/hooks/geo/useGeocoder';
import {
  createScanRecord,
  listDatedAssets,
  listUnscannedAssets,
  scanLibrary,
  type DatedAsset,
  type ScanMatch,
  type ScanRecord,
} from '@/services/photoImport/libraryScan';

import { useAbortSignal } from './useAbortSignal';
import { useScanRecord } from './useScanRecord';

export interface JourneyPhoto {
  asset: DatedAsset;
  takenAt: number;
  countryCode: string;
  city: { name: string } | null;
}

export type ScanStatus = 'loading' | 'notStarted' | 'scanning' | 'stopped' | 'complete';

export interface LibraryScan {
  status: ScanStatus;
  error: Error | null;
  scannedCount: number;
  totalCount: number;
  journeys: JourneyPhoto[][];
  resumeScan: () => void;
  restartScan: () => void;
  stopScan: () => void;
}

function listJourneys(assets: DatedAsset[], matches: ScanMatch[]): JourneyPhoto[][] {
  const assetById = new Map(assets.map((asset) => [asset.id, asset]));
  const photos = matches.flatMap(([assetId, countryCode, name]) => {
    const asset = assetById.get(assetId);
    return asset
      ? { asset, takenAt: asset.createdAt, countryCode, city: name ? { name } : null }
      : [];
  });
  return groupIntoJourneys(photos);
}

export function useLibraryScan(libraryAssets: readonly LibraryAsset[]): LibraryScan {
  const { backend, device } = useDependencies();
  const { uid: ownerId } = useAccount();
  const geocoder = useGeocoder();
  const { record, isLoading, setRecord } = useScanRecord();
  const { createSignal, abort } = useAbortSignal();
  const assets = useMemo(() => listDatedAssets(libraryAssets), [libraryAssets]);
  const journeys = useMemo(() => listJourneys(assets, record.matches), [assets, record.matches]);

  const scan = useMutation({
    mutationFn(initialRecord: ScanRecord) {
      setRecord(initialRecord);
      const library = device.photoLibrary;
      const environment = {
        ownerId,
        geocoder,
        library,
        signal: createSignal(),
        onProgress: setRecord,
      };
      return scanLibrary(backend, environment, assets, initialRecord);
    },
  });

  const unscannedCount = listUnscannedAssets(assets, record).length;
  function getStatus(): ScanStatus {
    if (isLoading) return 'loading';
    if (scan.isPending) return 'scanning';
    if (unscannedCount === 0) return 'complete';
    return record.scannedSince === null ? 'notStarted' : 'stopped';
  }

  return {
    status: getStatus(),
    error: scan.error,
    scannedCount: assets.length - unscannedCount,
    totalCount: assets.length,
    journeys,
    resumeScan: () => scan.mutate(record),
    restartScan: () => scan.mutate(createScanRecord(record.homeCountry)),
    stopScan() {
      abort();
      scan.reset();
    },
  };
}
