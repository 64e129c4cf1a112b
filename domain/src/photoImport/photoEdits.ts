import { toCompletePhoto, type CompletePhoto, type DraftPhoto } from './draftPhoto';
import { sortByTakenAt, TRIP_GAP_MS } from './grouping';
import { createProposal, partitionByCompleteness, type ImportDraft } from './importDraft';
import { combineProposals, getNextProposalId, sortProposals } from './proposalEdits';
import type { TripProposal } from './proposals';

/** New values by photo id. */
export type PhotoChanges = Record<string, Partial<Pick<DraftPhoto, 'location' | 'localDateTime'>>>;

/** Zero or negative when the two sorted lists overlap in time. */
function getGapMs(photos: readonly CompletePhoto[], others: readonly CompletePhoto[]): number {
  return Math.max(
    others[0].takenAt - photos[photos.length - 1].takenAt,
    photos[0].takenAt - others[others.length - 1].takenAt,
  );
}

/** Adds `photo` to the nearest proposal within the 72-hour gap, or to a new one. */
function insertPhoto(draft: ImportDraft, photo: CompletePhoto): ImportDraft {
  const maxGapMs = draft.targetTrip ? Infinity : TRIP_GAP_MS;
  const getDistanceMs = ({ photos }: TripProposal): number => getGapMs(photos, [photo]);
  const [nearest, secondNearest]: (TripProposal | undefined)[] = draft.proposals
    .filter((proposal) => !proposal.isDropped && getDistanceMs(proposal) <= maxGapMs)
    .sort((first, second) => getDistanceMs(first) - getDistanceMs(second));
  if (!nearest) {
    const proposal = createProposal(getNextProposalId(draft.proposals), [photo]);
    return { ...draft, proposals: sortProposals([...draft.proposals, proposal]) };
  }

  const extendedProposal = { ...nearest, photos: sortByTakenAt([...nearest.photos, photo]) };
  const others = draft.proposals.filter((proposal) => proposal !== nearest);
  // Proposals that were already within the gap of each other were split by the user.
  if (!secondNearest || getGapMs(nearest.photos, secondNearest.photos) <= TRIP_GAP_MS) {
    return { ...draft, proposals: sortProposals([...others, extendedProposal]) };
  }
  const remainingProposals = others.filter((proposal) => proposal !== secondNearest);
  const mergedProposal = combineProposals(extendedProposal, secondNearest);
  return { ...draft, proposals: sortProposals([...remainingProposals, mergedProposal]) };
}

export function addDraftPhotos(draft: ImportDraft, photos: readonly DraftPhoto[]): ImportDraft {
  const { completePhotos, incompletePhotos } = partitionByCompleteness(photos);
  return sortByTakenAt(completePhotos).reduce(insertPhoto, {
    ...draft,
    incompletePhotos: [...draft.incompletePhotos, ...incompletePhotos],
  });
}

/** A photo in a proposal stays in it. A photo that the change completes joins a proposal. */
export function changeDraftPhotos(draft: ImportDraft, changes: PhotoChanges): ImportDraft {
  const applyChange = (photo: DraftPhoto): DraftPhoto => ({ ...photo, ...changes[photo.id] });
  const proposals = draft.proposals.map((proposal) => ({
    ...proposal,
    photos: sortByTakenAt(
      proposal.photos.map((photo) => toCompletePhoto(applyChange(photo)) ?? photo),
    ),
  }));
  return addDraftPhotos(
    { ...draft, proposals: sortProposals(proposals), incompletePhotos: [] },
    draft.incompletePhotos.map(applyChange),
  );
}

export function dropDraftPhotos(draft: ImportDraft, photoIds: readonly string[]): ImportDraft {
  const isDropped = ({ id }: DraftPhoto): boolean => photoIds.includes(id);
  const isKept = (photo: DraftPhoto): boolean => !isDropped(photo);
  const allPhotos = [...draft.proposals.flatMap(({ photos }) => photos), ...draft.incompletePhotos];
  const proposals = draft.proposals
    .map((proposal) => ({ ...proposal, photos: proposal.photos.filter(isKept) }))
    .filter(({ photos }) => photos.length > 0);
  return {
    ...draft,
    proposals: sortProposals(proposals),
    incompletePhotos: draft.incompletePhotos.filter(isKept),
    droppedPhotos: [...draft.droppedPhotos, ...allPhotos.filter(isDropped)],
  };
}

export function restoreDroppedPhotos(draft: ImportDraft): ImportDraft {
  return addDraftPhotos({ ...draft, droppedPhotos: [] }, draft.droppedPhotos);
}
