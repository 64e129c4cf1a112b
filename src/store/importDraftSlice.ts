import { createSlice, original, type PayloadAction } from '@reduxjs/toolkit';
import {
  addDraftPhotos,
  changeDraftPhotos,
  dropDraftPhotos,
  mergeProposals,
  restoreDroppedPhotos,
  splitProposal,
  splitProposalAtHome,
  updateProposal,
  type ImportDraft,
  type PhotoChanges,
  type ProposalSettings,
} from '@wayleaf/domain';

import type { PreparedImport } from '@/services/photoImport/prepareImport';
import type { SkippedFile } from '@/services/photoImport/readPhotos';
import type { SaveRequest } from '@/services/photoImport/saveRequest';

export interface ImportSummary {
  duplicateCount: number;
  resumedUploadCount: number;
  skippedFiles: SkippedFile[];
  /** The library assets that were read, which "Find my trips" stops offering after this import. */
  assetIds: string[];
}

export interface ImportDraftState {
  draft: ImportDraft | null;
  summary: ImportSummary;
  /** A request that may have reached the server. The draft is read-only until it is confirmed. */
  unconfirmedSave: SaveRequest | null;
}

const initialState: ImportDraftState = {
  draft: null,
  summary: { duplicateCount: 0, resumedUploadCount: 0, skippedFiles: [], assetIds: [] },
  unconfirmedSave: null,
};

function createEditReducer<Payload>(
  editDraft: (draft: ImportDraft, payload: Payload) => ImportDraft,
) {
  return (state: ImportDraftState, { payload }: PayloadAction<Payload>): void => {
    const draft = original(state)?.draft;
    if (draft && !state.unconfirmedSave) state.draft = editDraft(draft, payload);
  };
}

export const importDraftSlice = createSlice({
  name: 'importDraft',
  initialState,
  reducers: {
    startDraft: (
      _,
      { payload }: PayloadAction<{ draft: ImportDraft; summary: ImportSummary }>,
    ) => ({
      ...payload,
      unconfirmedSave: null,
    }),
    setSummary(state, { payload }: PayloadAction<ImportSummary>) {
      state.summary = payload;
    },
    setUnconfirmedSave(state, { payload }: PayloadAction<SaveRequest | null>) {
      state.unconfirmedSave = payload;
    },
    updateTrip: createEditReducer((draft, { id, ...settings }: ProposalSettings & { id: number }) =>
      updateProposal(draft, id, settings),
    ),
    setAllPublic: createEditReducer((draft, isPublic: boolean) => ({
      ...draft,
      proposals: draft.proposals.map((proposal) => ({ ...proposal, isPublic })),
    })),
    mergeTrips: createEditReducer((draft, [firstId, secondId]: [number, number]) =>
      mergeProposals(draft, firstId, secondId),
    ),
    splitTrip: createEditReducer((draft, { id, photoId }: { id: number; photoId: string }) =>
      splitProposal(draft, id, photoId),
    ),
    splitTripAtHome: createEditReducer<number>(splitProposalAtHome),
    addPhotos: createEditReducer(
      (draft, { photos, existingTrips }: Pick<PreparedImport, 'photos' | 'existingTrips'>) =>
        addDraftPhotos(
          { ...draft, existingTrips: [...draft.existingTrips, ...existingTrips] },
          photos,
        ),
    ),
    changePhotos: createEditReducer<PhotoChanges>(changeDraftPhotos),
    dropPhotos: createEditReducer<string[]>(dropDraftPhotos),
    restorePhotos: createEditReducer<void>(restoreDroppedPhotos),
  },
});

export const importDraftActions = importDraftSlice.actions;
