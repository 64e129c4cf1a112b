import type { CompletePhoto } from './draftPhoto';
import { groupPhotosByHomeStay, sortByTakenAt } from './grouping';
import { createProposal, type ImportDraft } from './importDraft';
import type { TripProposal } from './proposals';

export type ProposalSettings = Partial<Omit<TripProposal, 'id' | 'photos'>>;

export function getNextProposalId(proposals: readonly TripProposal[]): number {
  return Math.max(-1, ...proposals.map(({ id }) => id)) + 1;
}

export function sortProposals(proposals: readonly TripProposal[]): TripProposal[] {
  return [...proposals].sort((first, second) => first.photos[0].takenAt - second.photos[0].takenAt);
}

export function updateProposal(
  draft: ImportDraft,
  proposalId: number,
  settings: ProposalSettings,
): ImportDraft {
  const proposals = draft.proposals.map((proposal) =>
    proposal.id === proposalId ? { ...proposal, ...settings } : proposal,
  );
  return { ...draft, proposals };
}

export function combineProposals(first: TripProposal, second: TripProposal): TripProposal {
  return {
    id: first.id,
    photos: sortByTakenAt([...first.photos, ...second.photos]),
    customTitle: first.customTitle ?? second.customTitle,
    // A merge must not publish photos that were private.
    isPublic: first.isPublic && second.isPublic,
    isDropped: first.isDropped && second.isDropped,
    isSeparate: first.isSeparate && second.isSeparate,
  };
}

export function mergeProposals(draft: ImportDraft, firstId: number, secondId: number): ImportDraft {
  const first = draft.proposals.find(({ id }) => id === firstId);
  const second = draft.proposals.find(({ id }) => id === secondId);
  if (!first || !second || first === second) return draft;
  const others = draft.proposals.filter((proposal) => proposal !== first && proposal !== second);
  return { ...draft, proposals: sortProposals([...others, combineProposals(first, second)]) };
}

/** The first part keeps the proposal's settings; the others start as new private trips. */
function divideProposal(
  draft: ImportDraft,
  proposalId: number,
  dividePhotos: (photos: CompletePhoto[]) => CompletePhoto[][],
): ImportDraft {
  const nextId = getNextProposalId(draft.proposals);
  const proposals = draft.proposals.flatMap((proposal) => {
    if (proposal.id !== proposalId) return [proposal];
    const [firstPart, ...laterParts] = dividePhotos(proposal.photos);
    const laterProposals = laterParts.map((photos, index) => ({
      ...createProposal(nextId + index, photos),
      isSeparate: true,
    }));
    return [{ ...proposal, photos: firstPart }, ...laterProposals];
  });
  return { ...draft, proposals: sortProposals(proposals) };
}

/** The photo `photoId` becomes the first of a new proposal. */
export function splitProposal(
  draft: ImportDraft,
  proposalId: number,
  photoId: string,
): ImportDraft {
  return divideProposal(draft, proposalId, (photos) => {
    const index = photos.findIndex(({ id }) => id === photoId);
    return index > 0 ? [photos.slice(0, index), photos.slice(index)] : [photos];
  });
}

export function canSplitAtHome(proposal: TripProposal, homeCountry: string): boolean {
  return groupPhotosByHomeStay(proposal.photos, homeCountry).length > 1;
}

export function splitProposalAtHome(draft: ImportDraft, proposalId: number): ImportDraft {
  return divideProposal(draft, proposalId, (photos) =>
    groupPhotosByHomeStay(photos, draft.homeCountry),
  );
}
