import { LISBON, LONDON, PORTO, ROME, SINGAPORE } from '../../../tests/support/fixtures/cities';
import {
  buildDraft,
  buildDraftPhoto,
  listProposalPhotoIds,
} from '../../../tests/support/fixtures/photoImport';
import { toCompletePhoto } from './draftPhoto';
import { isLocalTrip } from './grouping';
import { getDestinationTrip, listPhotosMissing } from './importDraft';
import { getPhotoDateRange } from './proposals';
import { createTripName } from './tripNames';

describe('grouping', () => {
  test.each([
    ['keeps photos exactly 72 hours apart in one trip', '2026-05-04T10:00:00', [['a', 'b']]],
    ['starts a new trip after 72 hours and 1 second', '2026-05-04T10:00:01', [['a'], ['b']]],
  ])('%s', (_, secondTime, expected) => {
    const photos = [
      buildDraftPhoto('b', secondTime, LISBON),
      buildDraftPhoto('a', '2026-05-01T10:00:00', LISBON),
    ];
    expect(listProposalPhotoIds(buildDraft(photos))).toEqual(expected);
  });

  test('measures the gap between instants, not wall-clock times', () => {
    const photos = [
      buildDraftPhoto('a', '2026-05-01T10:00:00', LISBON),
      buildDraftPhoto('b', '2026-05-04T16:00:00', SINGAPORE),
    ];
    expect(listProposalPhotoIds(buildDraft(photos))).toEqual([['a', 'b']]);
  });

  test('lists photos without a location or a date apart from the trips', () => {
    const draft = buildDraft([
      buildDraftPhoto('a', '2026-05-01T10:00:00', null),
      buildDraftPhoto('b', null, ROME),
    ]);
    expect(listPhotosMissing(draft, 'location')).toMatchObject([{ id: 'a' }]);
    expect(listPhotosMissing(draft, 'date')).toMatchObject([{ id: 'b' }]);
  });

  test.each([
    [[LONDON, LONDON], true],
    [[LONDON, ROME], false],
  ])('is Local only without another country (%#)', (cities, expected) => {
    expect(
      isLocalTrip(
        cities.map((location) => ({ location })),
        'GB',
      ),
    ).toBe(expected);
  });
});

describe('time', () => {
  test('keeps the local date of a late-evening photo', () => {
    const photo = buildDraftPhoto('a', '2024:12:30 23:10:00', SINGAPORE);
    expect(getPhotoDateRange([photo]).startDate).toBe('2024-12-30');
  });

  test.each([
    ["the city's summer time", '2026-07-01T00:30:00', {}, '2026-06-30T22:30:00Z'],
    [
      "the city's time just before a clock change",
      '2026-03-29T01:30:00',
      {},
      '2026-03-29T00:30:00Z',
    ],
    [
      "the photo's own offset",
      '2026-07-01T12:00:00',
      { OffsetTimeOriginal: '-05:00' },
      '2026-07-01T17:00:00Z',
    ],
  ])('derives the instant from %s', (_, localDateTime, exif, expected) => {
    const photo = toCompletePhoto(buildDraftPhoto('a', localDateTime, ROME, exif));
    expect(photo.takenAt).toBe(Date.parse(expected));
  });
});

describe('names', () => {
  const faro = { name: 'Faro', countryCode: 'PT' };
  test.each([
    ['Rome', [ROME, ROME]],
    ['Lisbon & Porto', [LISBON, PORTO, LISBON]],
    ['Portugal', [LISBON, PORTO, faro]],
    ['Portugal & Italy', [LISBON, PORTO, ROME]],
    ['Portugal, Italy & 2 more', [LISBON, ROME, LONDON, SINGAPORE]],
  ])('names a trip %s', (expected, cities) => {
    expect(createTripName(cities.map((city) => ({ countryCode: city.countryCode, city })))).toBe(
      expected,
    );
  });

  test('names a trip far from any town after its country', () => {
    expect(createTripName([{ countryCode: 'NA', city: null }])).toBe('Namibia');
  });
});

describe('additions', () => {
  const trip = { id: 'saved', title: 'Lisbon', startDate: '2026-05-10', endDate: '2026-05-12' };
  test.each([
    ['2026-05-06', undefined],
    ['2026-05-07', 'saved'],
    ['2026-05-11', 'saved'],
    ['2026-05-15', 'saved'],
    ['2026-05-16', undefined],
  ])('without a timeRange, adds a photo of %s to trip %s', (date, expected) => {
    const draft = buildDraft([buildDraftPhoto('a', `${date}T10:00:00`, PORTO)], {
      existingTrips: [trip],
    });
    expect(getDestinationTrip(draft, draft.proposals[0])?.id).toBe(expected);
  });

  test.each([
    ['2026-05-07T09:59:59', undefined],
    ['2026-05-07T10:00:00', 'saved'],
    ['2026-05-15T10:00:00', 'saved'],
    ['2026-05-15T10:00:01', undefined],
  ])('by the 72-hour rule, adds a photo of %s to trip %s', (localDateTime, expected) => {
    const timeRange = {
      from: Date.parse('2026-05-10T10:00:00+01:00'),
      to: Date.parse('2026-05-12T10:00:00+01:00'),
    };
    const draft = buildDraft([buildDraftPhoto('a', localDateTime, PORTO)], {
      existingTrips: [{ ...trip, timeRange }],
    });
    expect(getDestinationTrip(draft, draft.proposals[0])?.id).toBe(expected);
  });

  test('puts photos of any date into the target trip', () => {
    const photos = [
      buildDraftPhoto('a', '2020-01-01T10:00:00', ROME),
      buildDraftPhoto('b', '2026-05-01T10:00:00', PORTO),
    ];
    expect(listProposalPhotoIds(buildDraft(photos, { targetTrip: trip }))).toEqual([['a', 'b']]);
  });
});
