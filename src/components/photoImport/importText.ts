import {
  formatDateRange,
  formatQuantity,
  getDestinationTrip,
  listKeptPhotos,
  listKeptProposals,
  listUnique,
  type CompletePhoto,
  type DateRange,
  type ImportDraft,
  type MissingField,
} from '@wayleaf/domain';

import { prefixFlags } from '@/components/trips/tripText';

export const MISSING_FIELD_TITLES: Record<MissingField, string> = {
  location: 'Needs location',
  date: 'Needs date',
};

/** Returns "🇵🇹 May 1 – 6, 2026 · 38 photos". */
export function formatTripDetails(
  countryCodes: readonly string[],
  { startDate, endDate }: DateRange,
  photoCount: number,
): string {
  const facts = `${formatDateRange(startDate, endDate)} · ${formatQuantity(photoCount, 'photo')}`;
  return prefixFlags({ countryCodes }, facts);
}

/** Returns "Lisbon, Porto, Faro", or null when `title` already names every city of `photos`. */
export function formatProposalCities(
  photos: readonly CompletePhoto[],
  title: string,
): string | null {
  const cityNames = listUnique(photos.flatMap(({ location }) => location.city?.name ?? []));
  return cityNames.every((name) => title.includes(name)) ? null : cityNames.join(', ');
}

function hasOnlyAdditions(draft: ImportDraft): boolean {
  return listKeptProposals(draft).every((proposal) => getDestinationTrip(draft, proposal));
}

export function formatReviewHeading(draft: ImportDraft): string {
  const tripCount = listKeptProposals(draft).length;
  if (tripCount === 0)
    return draft.incompletePhotos.length > 0 ? 'Almost there' : 'Nothing new to add';
  if (draft.targetTrip) return `Add to ${draft.targetTrip.title}`;
  if (hasOnlyAdditions(draft)) return `More photos for your ${tripCount === 1 ? 'trip' : 'trips'}`;
  return `We found ${formatQuantity(tripCount, 'trip')}`;
}

export function formatSaveLabel(draft: ImportDraft): string {
  return hasOnlyAdditions(draft)
    ? `Add ${formatQuantity(listKeptPhotos(draft).length, 'photo')}`
    : `Save ${formatQuantity(listKeptProposals(draft).length, 'trip')}`;
}
