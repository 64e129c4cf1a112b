import { toCompletePhoto, type CompletePhoto, type DraftPhoto } from './draftPhoto';
import { groupPhotosByGap } from './grouping';
import { findAdjoiningTrip, type ExistingTrip, type TripProposal } from './proposals';

/** Each photo is in exactly one of `proposals`, `incompletePhotos` and `droppedPhotos`. */
export interface ImportDraft {
  /** In chronological order. */
  proposals: TripProposal[];
  incompletePhotos: DraftPhoto[];
  droppedPhotos: DraftPhoto[];
  homeCountry: string;
  /** Saved trips around the photos' dates. */
  existingTrips: ExistingTrip[];
  /** When set, every photo is added to this trip, whatever its date. */
  targetTrip: ExistingTrip | null;
}

export type ImportContext = Pick<ImportDraft, 'homeCountry' | 'existingTrips' | 'targetTrip'>;

export function createProposal(id: number, photos: CompletePhoto[]): TripProposal {
  return { id, photos, customTitle: null, isPublic: false, isDropped: false, isSeparate: false };
}

export function partitionByCompleteness(photos: readonly DraftPhoto[]): {
  completePhotos: CompletePhoto[];
  incompletePhotos: DraftPhoto[];
} {
  const results = photos.map(toCompletePhoto);
  return {
    completePhotos: results.filter((photo) => photo !== null),
    incompletePhotos: photos.filter((_, index) => results[index] === null),
  };
}

export function createImportDraft(
  photos: readonly DraftPhoto[],
  context: ImportContext,
): ImportDraft {
  const { completePhotos, incompletePhotos } = partitionByCompleteness(photos);
  const groups = groupPhotosByGap(completePhotos);
  const proposedGroups = context.targetTrip && groups.length > 1 ? [groups.flat()] : groups;
  return {
    ...context,
    proposals: proposedGroups.map((group, index) => createProposal(index, group)),
    incompletePhotos,
    droppedPhotos: [],
  };
}

/** The saved trip that `proposal` is added to, or null if it becomes a new trip. */
export function getDestinationTrip(
  draft: ImportDraft,
  proposal: TripProposal,
): ExistingTrip | null {
  if (draft.targetTrip) return draft.targetTrip;
  return proposal.isSeparate ? null : findAdjoiningTrip(proposal.photos, draft.existingTrips);
}

export function listKeptProposals(draft: ImportDraft): TripProposal[] {
  return draft.proposals.filter(({ isDropped }) => !isDropped);
}

export function listKeptPhotos(draft: ImportDraft): CompletePhoto[] {
  return listKeptProposals(draft).flatMap(({ photos }) => photos);
}

export type MissingField = 'location' | 'date';

/** A photo that lacks both fields is in both lists. */
export function listPhotosMissing(draft: ImportDraft, field: MissingField): DraftPhoto[] {
  return draft.incompletePhotos.filter(
    (photo) => (field === 'location' ? photo.location : photo.localDateTime) === null,
  );
}
