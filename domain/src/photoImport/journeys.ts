import { groupBy, listUnique } from '../common';
import { IMPORT_BATCH_MAX_PHOTOS } from './draftPhoto';
import { groupPhotosByGap } from './grouping';

/** Photos from one city on this many days of one year mean that the traveler lives or lived there. */
const RESIDENCE_MIN_DAYS = 60;

interface ScannedPhoto {
  takenAt: number;
  countryCode: string;
  city: { name: string } | null;
}

function isResidence(cityPhotos: readonly ScannedPhoto[]): boolean {
  const dates = listUnique(
    cityPhotos.map(({ takenAt }) => new Date(takenAt).toISOString().slice(0, 10)),
  );
  const datesByYear = groupBy(dates, (date) => date.slice(0, 4));
  const hasLongStay = [...datesByYear.values()].some(({ length }) => length >= RESIDENCE_MIN_DAYS);
  return cityPhotos[0].city !== null && hasLongStay;
}

/** Without this, years of living abroad would be one journey that contains all the others. */
function removeResidencePhotos<Item extends ScannedPhoto>(photos: readonly Item[]): Item[] {
  const photosByCity = groupBy(photos, ({ countryCode, city }) => `${countryCode}:${city?.name}`);
  return [...photosByCity.values()].filter((cityPhotos) => !isResidence(cityPhotos)).flat();
}

/** Groups the photos that a library scan found away from home. The newest journey comes first. */
export function groupIntoJourneys<Item extends ScannedPhoto>(photos: readonly Item[]): Item[][] {
  return groupPhotosByGap(removeResidencePhotos(photos)).reverse();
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
