import { formatCalendarDate, groupBy, HOUR_MS } from '../common';
import {
  getLocalDate,
  toAssignedLocation,
  type CompletePhoto,
  type DraftPhoto,
} from './draftPhoto';
import { listPhotosMissing, type ImportDraft, type MissingField } from './importDraft';
import type { PhotoChanges } from './photoEdits';
import { toWallClockMs } from './timeZones';

/** A photo further away in time says little about where another was taken. */
const NEIGHBOR_MAX_GAP_MS = 24 * HOUR_MS;

interface Suggestion {
  /** The suggested value, as the user reads it: "Porto" or "May 3, 2026". */
  label: string;
  reason: string;
  change: PhotoChanges[string];
}

/** Photos that lack the same field and have the same suggestion, or none. */
export interface SuggestionGroup {
  photos: DraftPhoto[];
  suggestion: Pick<Suggestion, 'label' | 'reason'> | null;
  changes: PhotoChanges;
}

function suggestLocation(photo: DraftPhoto, neighbors: CompletePhoto[]): Suggestion | null {
  if (!photo.localDateTime) return null;
  const photoTime = toWallClockMs(photo.localDateTime);
  const candidates = neighbors
    .flatMap(({ localDateTime, location: { city, timeZone } }) =>
      city ? [{ city, timeZone, offsetMs: toWallClockMs(localDateTime) - photoTime }] : [],
    )
    .filter(({ offsetMs }) => Math.abs(offsetMs) <= NEIGHBOR_MAX_GAP_MS)
    .sort((first, second) => Math.abs(first.offsetMs) - Math.abs(second.offsetMs));
  if (candidates.length === 0) return null;

  const { city, timeZone, offsetMs } = candidates[0];
  const isNearestEarlier = offsetMs <= 0;
  const nearestOnOtherSide = candidates.find(
    (neighbor) => neighbor.offsetMs <= 0 !== isNearestEarlier,
  );
  return {
    label: city.name,
    reason:
      nearestOnOtherSide?.city.id === city.id
        ? `Taken between two ${city.name} photos`
        : `Taken soon ${isNearestEarlier ? 'after' : 'before'} a photo in ${city.name}`,
    change: { location: toAssignedLocation({ ...city, timeZone: timeZone ?? undefined }) },
  };
}

function createDateSuggestion(localDateTime: string, reason: string): Suggestion {
  const label = formatCalendarDate(getLocalDate({ localDateTime }));
  return { label, reason, change: { localDateTime } };
}

function suggestDate(photo: DraftPhoto, neighbors: CompletePhoto[]): Suggestion | null {
  if (photo.editDateTime)
    return createDateSuggestion(photo.editDateTime, 'The day the file was last saved');
  const city = photo.location?.city;
  const sameCityPhoto = city && neighbors.find(({ location }) => location.city?.id === city.id);
  if (sameCityPhoto) {
    return createDateSuggestion(sameCityPhoto.localDateTime, `When you were in ${city.name}`);
  }
  // Cameras number their files in the order of capture.
  const previous = neighbors.filter(({ fileName }) => fileName < photo.fileName).at(-1);
  const next = neighbors.find(({ fileName }) => fileName > photo.fileName);
  return previous && next && getLocalDate(previous) === getLocalDate(next)
    ? createDateSuggestion(previous.localDateTime, 'Numbered between two photos of this day')
    : null;
}

/** Groups the photos that lack `field`. Groups with a suggestion come first. */
export function groupBySuggestion(draft: ImportDraft, field: MissingField): SuggestionGroup[] {
  const neighbors = draft.proposals.flatMap(({ photos }) => photos);
  const createSuggestion = field === 'location' ? suggestLocation : suggestDate;
  const entries = listPhotosMissing(draft, field).map((photo) => ({
    photo,
    suggestion: createSuggestion(photo, neighbors),
  }));
  const groups = groupBy(entries, ({ suggestion }) => `${suggestion?.label}:${suggestion?.reason}`);
  return [...groups.values()]
    .map((members) => ({
      photos: members.map(({ photo }) => photo),
      suggestion: members[0].suggestion,
      changes: Object.fromEntries(
        members.map(({ photo, suggestion }) => [photo.id, suggestion?.change ?? {}]),
      ),
    }))
    .sort((first, second) => Number(!first.suggestion) - Number(!second.suggestion));
}
