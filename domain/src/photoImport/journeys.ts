import { IMPORT_BATCH_MAX_PHOTOS } from './draftPhoto';
import { groupPhotosByGap } from './grouping';

/** Groups the photos that a library scan found abroad. The newest journey comes first. */
export function groupIntoJourneys<Item extends { takenAt: number }>(
  photos: readonly Item[],
): Item[][] {
  return groupPhotosByGap(photos).reverse();
}

/**
 * Takes whole journeys, in order, while they fit into one import. Of a first journey that is too
 * large it takes the earliest photos; the rest are later offered as an addition to that trip.
 */
export function takeImportBatch<Item>(journeys: readonly Item[][]): Item[] {
  const [firstJourney = [], ...laterJourneys] = journeys;
  const batch = firstJourney.slice(0, IMPORT_BATCH_MAX_PHOTOS);
  for (const journey of laterJourneys) {
    if (batch.length + journey.length > IMPORT_BATCH_MAX_PHOTOS) break;
    batch.push(...journey);
  }
  return batch;
}
