import { isUsableCoordinate, splitIntoChunks, type Coordinate } from '@wayleaf/domain';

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

/** A photo that was taken abroad and isn't imported. A tuple keeps the stored record small. */
export type ScanMatch = [assetId: string, countryCode: string, cityName: string | null];

/** The state of a scan, which runs from the newest photo to the oldest. */
export interface ScanRecord {
  homeCountry: string;
  /** Every photo created at or after this instant has been scanned. */
  scannedSince: number | null;
  matches: ScanMatch[];
}

export interface ScanEnvironment extends ImportEnvironment {
  library: PhotoLibrary;
  signal: AbortSignal;
  /** Called after each page, with a record from which a later scan can resume. */
  onProgress: (record: ScanRecord) => void;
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
  const unscanned = listUnscannedAssets(assets, record);
  const oldestInstant = unscanned[SCAN_PAGE_SIZE - 1]?.createdAt ?? -Infinity;
  return unscanned.filter(({ createdAt }) => createdAt >= oldestInstant);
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
    return coordinate && isUsableCoordinate(coordinate) ? { ...asset, coordinate } : [];
  });
}

const truncateToSecond = (instant: number): number => Math.floor(instant / 1000) * 1000;

async function scanPage(
  backend: Backend,
  environment: ScanEnvironment,
  page: readonly DatedAsset[],
  homeCountry: string,
): Promise<ScanMatch[]> {
  const { geocoder, ownerId } = environment;
  const located = await readCoordinates(environment, page);
  const results = await geocoder.geocodeCoordinates(located.map(({ coordinate }) => coordinate));
  const abroad = located.flatMap(({ id, createdAt }, index) => {
    const { countryCode, city } = results[index];
    if (!countryCode || countryCode === homeCountry) return [];
    return { id, takenAt: truncateToSecond(createdAt), countryCode, cityName: city?.name ?? null };
  });
  if (abroad.length === 0) return [];

  // A fingerprint needs the original, which may be in the cloud, so the scan compares instants.
  const range = { from: abroad[abroad.length - 1].takenAt, to: abroad[0].takenAt };
  const savedPhotos = await fetchPhotosTakenBetween(backend, ownerId, range);
  const savedInstants = new Set(savedPhotos.map(({ takenAt }) => takenAt));
  return abroad
    .filter(({ takenAt }) => !savedInstants.has(takenAt))
    .map(({ id, countryCode, cityName }) => [id, countryCode, cityName]);
}

/** Continues `initialRecord` over `assets`, which are newest first. Rejects when the signal aborts. */
export async function scanLibrary(
  backend: Backend,
  environment: ScanEnvironment,
  assets: readonly DatedAsset[],
  initialRecord: ScanRecord,
): Promise<void> {
  let record = initialRecord;
  do {
    const page = takeNextPage(assets, record);
    if (page.length === 0) return;
    const matches = await scanPage(backend, environment, page, record.homeCountry);
    throwIfAborted(environment.signal);
    record = {
      ...record,
      scannedSince: page[page.length - 1].createdAt,
      matches: [...record.matches, ...matches],
    };
    environment.onProgress(record);
  } while (record.matches.length < MAX_MATCH_COUNT);
}
