import {
  findHomes,
  isNearHome,
  isUsableCoordinate,
  roundCoordinate,
  splitIntoChunks,
  type Coordinate,
} from '@wayleaf/domain';

import type { LibraryAsset, PhotoLibrary } from '@/device/photoLibrary';
import type { Backend } from '@/services/common/backend';

import { fetchPhotosTakenBetween } from './importedRecords';
import type { ImportEnvironment } from './prepareImport';
import { throwIfAborted } from './readPhotos';

const SCAN_PAGE_SIZE = 500;
const CONCURRENT_READ_COUNT = 25;
/** Keeps the stored record under Android's limit of about 2 MB for one row. */
const MAX_MATCH_COUNT = 15_000;

export type DatedAsset = LibraryAsset & { createdAt: number };

/** A photo that was taken away from home and isn't imported. A tuple keeps the stored record small. */
export type ScanMatch = [
  assetId: string,
  countryCode: string,
  cityName: string | null,
  lat: number,
  lng: number,
];

/** The state of a scan, which runs from the newest photo to the oldest. */
export interface ScanRecord {
  homeCountry: string;
  /** Every photo created at or after this instant has been scanned. */
  scannedSince: number | null;
  /** Where the traveler lives or lived in `homeCountry`, as far as the scanned photos show. */
  homes: Coordinate[];
  matches: ScanMatch[];
}

export interface ScanEnvironment extends ImportEnvironment {
  library: PhotoLibrary;
  signal: AbortSignal;
  /** Called after each page, with a record from which a later scan can resume. */
  onProgress: (record: ScanRecord) => void;
}

export function createScanRecord(homeCountry: string): ScanRecord {
  return { homeCountry, scannedSince: null, homes: [], matches: [] };
}

export function listDatedAssets(assets: readonly LibraryAsset[]): DatedAsset[] {
  return assets.filter((asset): asset is DatedAsset => asset.createdAt !== null);
}

export function listUnscannedAssets(
  assets: readonly DatedAsset[],
  { scannedSince }: ScanRecord,
): DatedAsset[] {
  return assets.filter(({ createdAt }) => scannedSince === null || createdAt < scannedSince);
}

/** Includes every asset of the last instant, because `scannedSince` cannot divide them. */
function takeNextPage(assets: readonly DatedAsset[], record: ScanRecord): DatedAsset[] {
  const unscannedAssets = listUnscannedAssets(assets, record);
  const oldestInstant = unscannedAssets[SCAN_PAGE_SIZE - 1]?.createdAt ?? -Infinity;
  return unscannedAssets.filter(({ createdAt }) => createdAt >= oldestInstant);
}

async function readCoordinates(
  { library, signal }: ScanEnvironment,
  assets: readonly DatedAsset[],
): Promise<(DatedAsset & { coordinate: Coordinate })[]> {
  const coordinates: (Coordinate | null)[] = [];
  for (const chunk of splitIntoChunks(assets, CONCURRENT_READ_COUNT)) {
    // One damaged or just deleted file must not end the scan.
    const reads = chunk.map(({ id }) => library.getLocation(id).catch(() => null));
    coordinates.push(...(await Promise.all(reads)));
    throwIfAborted(signal);
  }
  return assets.flatMap((asset, index) => {
    const coordinate = coordinates[index];
    return coordinate && isUsableCoordinate(coordinate)
      ? { ...asset, coordinate: roundCoordinate(coordinate) }
      : [];
  });
}

const truncateToSecond = (instant: number): number => Math.floor(instant / 1000) * 1000;

async function scanPage(
  backend: Backend,
  environment: ScanEnvironment,
  page: readonly DatedAsset[],
  { homeCountry, homes }: ScanRecord,
): Promise<ScanMatch[]> {
  const { geocoder, ownerId } = environment;
  const locatedAssets = await readCoordinates(environment, page);
  const results = await geocoder.geocodeCoordinates(
    locatedAssets.map(({ coordinate }) => coordinate),
  );
  const awayPhotos = locatedAssets.flatMap(({ id, createdAt, coordinate }, index) => {
    const { countryCode, city } = results[index];
    if (!countryCode || (countryCode === homeCountry && isNearHome(coordinate, homes))) return [];
    return {
      id,
      takenAt: truncateToSecond(createdAt),
      countryCode,
      cityName: city?.name ?? null,
      ...coordinate,
    };
  });
  if (awayPhotos.length === 0) return [];

  // A fingerprint needs the original, which may be in the cloud, so the scan compares instants.
  const range = { from: awayPhotos[awayPhotos.length - 1].takenAt, to: awayPhotos[0].takenAt };
  const savedPhotos = await fetchPhotosTakenBetween(backend, ownerId, range);
  const savedInstants = new Set(savedPhotos.map(({ takenAt }) => takenAt));
  return awayPhotos
    .filter(({ takenAt }) => !savedInstants.has(takenAt))
    .map(({ id, countryCode, cityName, lat, lng }) => [id, countryCode, cityName, lat, lng]);
}

/** A home shows only after weeks of photos, so it also removes the matches of earlier pages. */
function removeHomeMatches(record: ScanRecord, assetById: Map<string, DatedAsset>): ScanRecord {
  const domesticPhotos = record.matches.flatMap(([assetId, countryCode, , lat, lng]) => {
    const asset = assetById.get(assetId);
    return asset && countryCode === record.homeCountry
      ? { takenAt: asset.createdAt, lat, lng }
      : [];
  });
  const newHomes = findHomes(domesticPhotos);
  return {
    ...record,
    homes: [...record.homes, ...newHomes],
    matches: record.matches.filter(
      ([, countryCode, , lat, lng]) =>
        countryCode !== record.homeCountry || !isNearHome({ lat, lng }, newHomes),
    ),
  };
}

/** Continues `initialRecord` over `assets`, which are newest first. Rejects when the signal aborts. */
export async function scanLibrary(
  backend: Backend,
  environment: ScanEnvironment,
  assets: readonly DatedAsset[],
  initialRecord: ScanRecord,
): Promise<void> {
  const assetById = new Map(assets.map((asset) => [asset.id, asset]));
  let record = initialRecord;
  do {
    const page = takeNextPage(assets, record);
    if (page.length === 0) return;
    const matches = await scanPage(backend, environment, page, record);
    throwIfAborted(environment.signal);
    const scannedSince = page[page.length - 1].createdAt;
    record = removeHomeMatches(
      { ...record, scannedSince, matches: [...record.matches, ...matches] },
      assetById,
    );
    environment.onProgress(record);
  } while (record.matches.length < MAX_MATCH_COUNT);
}
