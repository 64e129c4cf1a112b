import fc from 'fast-check';

import { addTimeZone, LISBON, LONDON, PORTO, ROME } from '../../../tests/support/fixtures/cities';
import {
  buildDraft,
  buildDraftPhoto,
  listProposalPhotoIds,
} from '../../../tests/support/fixtures/photoImport';
import { toAssignedLocation } from './draftPhoto';
import { changeDraftPhotos, dropDraftPhotos, restoreDroppedPhotos } from './photoEdits';
import {
  mergeProposals,
  splitProposal,
  splitProposalAtHome,
  updateProposal,
} from './proposalEdits';
import { groupBySuggestion } from './suggestions';

const buildMayPhoto = (id, day, city, time = '10:00:00') =>
  buildDraftPhoto(id, `2026-05-${String(day).padStart(2, '0')}T${time}`, city);
const assignCity = (draft, photoId, city) =>
  changeDraftPhotos(draft, { [photoId]: { location: toAssignedLocation(addTimeZone(city)) } });

test('splits two journeys where the traveler was home', () => {
  const draft = buildDraft([
    buildMayPhoto('a', 1, LISBON),
    buildMayPhoto('b', 3, LONDON),
    buildMayPhoto('c', 5, LONDON),
    buildMayPhoto('d', 7, ROME),
  ]);
  expect(listProposalPhotoIds(splitProposalAtHome(draft, 0))).toEqual([['a'], ['b', 'c'], ['d']]);
});

test('a merge with a private trip is private', () => {
  const draft = buildDraft([buildMayPhoto('a', 1, LISBON), buildMayPhoto('b', 9, ROME)]);
  const merged = mergeProposals(updateProposal(draft, 0, { isPublic: true }), 0, 1);
  expect(merged.proposals).toMatchObject([{ isPublic: false }]);
});

test('a located photo that closes the gap joins two trips', () => {
  const draft = buildDraft([
    buildMayPhoto('a', 1, LISBON),
    buildMayPhoto('b', 3, null),
    buildMayPhoto('c', 6, PORTO),
  ]);
  expect(listProposalPhotoIds(assignCity(draft, 'b', PORTO))).toEqual([['a', 'b', 'c']]);
});

test("a located photo does not undo the user's split", () => {
  const draft = buildDraft([
    buildMayPhoto('a', 1, LISBON),
    buildMayPhoto('b', 2, null),
    buildMayPhoto('c', 4, PORTO),
  ]);
  expect(listProposalPhotoIds(assignCity(splitProposal(draft, 0, 'c'), 'b', LISBON))).toEqual([
    ['a', 'b'],
    ['c'],
  ]);
});

test('marks a corrected city', () => {
  const draft = assignCity(buildDraft([buildMayPhoto('a', 1, LISBON)]), 'a', PORTO);
  expect(draft.proposals[0].photos[0].location).toMatchObject({
    city: { name: 'Porto' },
    isCityCorrected: true,
  });
});

describe('suggestions', () => {
  test.each([
    [PORTO, 'Taken between two Porto photos'],
    [LISBON, 'Taken soon after a photo in Porto'],
  ])('suggests the city of the nearest photo (%#)', (laterCity, reason) => {
    const draft = buildDraft([
      buildMayPhoto('a', 1, PORTO),
      buildMayPhoto('b', 1, null, '11:00:00'),
      buildMayPhoto('c', 1, laterCity, '20:00:00'),
    ]);
    expect(groupBySuggestion(draft, 'location')[0].suggestion).toMatchObject({
      label: 'Porto',
      reason,
    });
  });

  test('suggests no city from a photo taken days earlier', () => {
    const draft = buildDraft([buildMayPhoto('a', 1, PORTO), buildMayPhoto('b', 4, null)]);
    expect(groupBySuggestion(draft, 'location')[0].suggestion).toBeNull();
  });

  test('suggests the edit time as the date', () => {
    const draft = buildDraft([
      buildDraftPhoto('a', null, ROME, { DateTime: '2026:05:03 12:00:00' }),
    ]);
    expect(groupBySuggestion(draft, 'date')[0].changes).toEqual({
      a: { localDateTime: '2026-05-03T12:00:00' },
    });
  });

  test('suggests the day of the files numbered before and after', () => {
    const draft = buildDraft([
      buildMayPhoto('IMG_1', 2, ROME),
      buildDraftPhoto('IMG_2', null, null),
      buildMayPhoto('IMG_3', 2, ROME, '12:00:00'),
    ]);
    expect(groupBySuggestion(draft, 'date')[0].suggestion.label).toBe('May 2, 2026');
  });
});

describe('properties', () => {
  const OPTIONS = { seed: 20260501, numRuns: 200 };
  const toLocalDateTime = (hour) => new Date(Date.UTC(2026, 0, 1, hour)).toISOString().slice(0, 19);
  const hours = fc.nat(1200);
  const photoLists = fc
    .array(fc.tuple(fc.option(hours), fc.constantFrom(LISBON, ROME, LONDON, null)), {
      minLength: 1,
      maxLength: 40,
      size: 'max',
    })
    .map((rows) =>
      rows.map(([hour, city], index) =>
        buildDraftPhoto(`p${index}`, hour === null ? null : toLocalDateTime(hour), city),
      ),
    );

  const getProposalId = (draft, index) => draft.proposals[index % draft.proposals.length]?.id;
  const EDITS = {
    merge: (draft, index) =>
      mergeProposals(draft, getProposalId(draft, index), getProposalId(draft, index + 1)),
    split: (draft, index, photoId) => splitProposal(draft, getProposalId(draft, index), photoId),
    splitAtHome: (draft, index) => splitProposalAtHome(draft, getProposalId(draft, index)),
    dropProposal: (draft, index) =>
      updateProposal(draft, getProposalId(draft, index), { isDropped: true }),
    assignCity: (draft, _, photoId) => assignCity(draft, photoId, PORTO),
    assignDate: (draft, index, photoId) =>
      changeDraftPhotos(draft, { [photoId]: { localDateTime: toLocalDateTime(index) } }),
    dropPhoto: (draft, _, photoId) => dropDraftPhotos(draft, [photoId]),
    restore: restoreDroppedPhotos,
  };
  const editLists = fc.array(fc.tuple(fc.constantFrom(...Object.keys(EDITS)), hours, fc.nat(39)), {
    maxLength: 30,
    size: 'max',
  });
  const applyEdits = (photos, edits) =>
    edits.reduce(
      (draft, [name, index, photoIndex]) =>
        EDITS[name](draft, index, photos[photoIndex % photos.length].id),
      buildDraft(photos),
    );

  test('no sequence of edits loses or duplicates a photo', () => {
    fc.assert(
      fc.property(photoLists, editLists, (photos, edits) => {
        const draft = applyEdits(photos, edits);
        const otherIds = [...draft.incompletePhotos, ...draft.droppedPhotos].map(({ id }) => id);
        expect([...listProposalPhotoIds(draft).flat(), ...otherIds].sort()).toEqual(
          photos.map(({ id }) => id).sort(),
        );
      }),
      OPTIONS,
    );
  });

  test('no sequence of edits repeats a proposal id', () => {
    fc.assert(
      fc.property(photoLists, editLists, (photos, edits) => {
        const { proposals } = applyEdits(photos, edits);
        expect(new Set(proposals.map(({ id }) => id)).size).toBe(proposals.length);
      }),
      OPTIONS,
    );
  });

  test('photos located later are grouped as if they had had a location', () => {
    const listSortedIds = (draft) => listProposalPhotoIds(draft).map((ids) => ids.sort());
    fc.assert(
      fc.property(photoLists, (photos) => {
        const location = toAssignedLocation(PORTO);
        const changes = Object.fromEntries(
          photos.map((photo) => [photo.id, { location: photo.location ?? location }]),
        );
        const expected = buildDraft(photos.map((photo) => ({ ...photo, ...changes[photo.id] })));
        expect(listSortedIds(changeDraftPhotos(buildDraft(photos), changes))).toEqual(
          listSortedIds(expected),
        );
      }),
      OPTIONS,
    );
  });
});
