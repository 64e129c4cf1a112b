import { computeRankScore, NEW_INSIGHT_RATE_LIMIT } from '@wayleaf/domain';

import { fetchPostedPlaces } from '@/services/compose/postedPlaces';
import { fetchAuthorInsightPage } from '@/services/insights/insights';

import { enforceRateLimit } from '../../functions/src/common/rateLimit';
import { deleteInsight, publishInsight } from '../../functions/src/compose';
import { recomputeVisits } from '../../functions/src/compose/updateInsightVisits';
import { hasObject, putObject } from '../../functions/src/media/objectStore';
import { generateMediaId } from '../../functions/src/media/storedMedia';
import { createTestBackend } from '../support/backend';
import { runCallable } from '../support/callables';
import {
  createTestId,
  findDocuments,
  readDocument,
  removeDocument,
  writeDocument,
} from '../support/database';
import { LISBON, PORTO } from '../support/fixtures/cities';
import { buildPublishRequest, seedInsight } from '../support/fixtures/insights';
import { seedTrip } from '../support/fixtures/trips';
import { createTestUser } from '../support/users';
import { waitUntil } from '../support/waitUntil';

let author;
let request;
beforeEach(async () => {
  author = await createTestUser();
  request = buildPublishRequest();
});
afterEach(async () => {
  const insights = await findDocuments('insights', { authorId: author.id });
  await Promise.all(insights.map(({ id }) => removeDocument(`insights/${id}`)));
});

const callPublishInsight = (fields = {}, user = author) =>
  runCallable(publishInsight, user, { ...request, ...fields });
const callDeleteInsight = (user = author) =>
  runCallable(deleteInsight, user, { insightId: request.insightId });
const readInsight = () => readDocument(`insights/${request.insightId}`);
const updateInsight = (fields) => writeDocument(`insights/${request.insightId}`, fields);

async function uploadPhoto(scope = 'public', uid = author.id) {
  const mediaId = generateMediaId(scope, uid);
  await putObject(mediaId, new Uint8Array([1]), 'image/jpeg');
  return { mediaId, type: 'photo' };
}

describe('publishInsight', () => {
  test('stores a published insight with its author, city and rank score', async () => {
    expect(await callPublishInsight()).toEqual({ insightId: request.insightId });
    const insight = await readInsight();
    expect(insight).toMatchObject({
      status: 'published',
      author: { id: author.id, username: author.username },
      city: { name: 'Lisbon' },
      visitedMonth: null,
      rankScore: computeRankScore(insight.createdAt.toMillis(), 0),
    });
  });

  test('ignores server-written and unknown fields in the request', async () => {
    await callPublishInsight({ saveCount: 99, sponsored: true });
    const { saveCount, sponsored } = await readInsight();
    expect({ saveCount, sponsored }).toEqual({ saveCount: 0, sponsored: undefined });
  });

  test('creates nothing for a 10-character body', async () => {
    await expect(callPublishInsight({ body: 'Very good.' })).rejects.toThrow(
      'at least 30 characters',
    );
    expect(await readInsight()).toBeNull();
  });

  test('stores one insight for two concurrent calls', async () => {
    const media = [await uploadPhoto()];
    await Promise.all([callPublishInsight({ media }), callPublishInsight({ media })]);
    expect(await findDocuments('insights', { authorId: author.id })).toHaveLength(1);
  });

  test('keeps the creation time and saves through an edit', async () => {
    await callPublishInsight();
    await updateInsight({ saveCount: 3 });
    const { createdAt } = await readInsight();
    await callPublishInsight({ title: 'Edited' });
    expect(await readInsight()).toMatchObject({ title: 'Edited', saveCount: 3, createdAt });
  });

  test('keeps an edited insight hidden', async () => {
    await callPublishInsight();
    await updateInsight({ status: 'hidden' });
    await callPublishInsight({ title: 'Edited' });
    expect((await readInsight()).status).toBe('hidden');
  });

  test('refuses to edit a deleted insight', async () => {
    await callPublishInsight();
    await callDeleteInsight();
    await expect(callPublishInsight()).rejects.toMatchObject({ code: 'failed-precondition' });
  });

  test("refuses to edit another author's insight", async () => {
    await callPublishInsight();
    await expect(callPublishInsight({}, await createTestUser())).rejects.toMatchObject({
      code: 'permission-denied',
    });
  });

  test('refuses a new insight, but not an edit, above the daily limit', async () => {
    await callPublishInsight();
    await enforceRateLimit(author.id, 'createInsight', NEW_INSIGHT_RATE_LIMIT, 49);
    await expect(callPublishInsight({ insightId: createTestId() })).rejects.toMatchObject({
      code: 'resource-exhausted',
    });
    await expect(callPublishInsight({ title: 'Edited' })).resolves.toEqual({
      insightId: request.insightId,
    });
  });
});

describe('media', () => {
  test.each([
    ['private media', () => uploadPhoto('private')],
    ["another user's media", () => uploadPhoto('public', createTestId())],
  ])('refuses %s', async (_, createMedia) => {
    await expect(callPublishInsight({ media: [await createMedia()] })).rejects.toMatchObject({
      code: 'permission-denied',
    });
  });

  test('refuses media that was not uploaded', async () => {
    const mediaId = generateMediaId('public', author.id);
    await expect(callPublishInsight({ media: [{ mediaId, type: 'photo' }] })).rejects.toMatchObject(
      {
        details: { mediaId },
      },
    );
  });

  test('refuses media of another insight', async () => {
    const media = [await uploadPhoto()];
    await callPublishInsight({ insightId: createTestId(), media });
    await expect(callPublishInsight({ media })).rejects.toMatchObject({ code: 'already-exists' });
  });

  test("refuses the author's avatar", async () => {
    const avatar = await uploadPhoto();
    await writeDocument(`users/${author.id}`, { avatarMediaId: avatar.mediaId });
    await expect(callPublishInsight({ media: [avatar] })).rejects.toMatchObject({
      code: 'already-exists',
    });
  });

  test('deletes only the media that an edit removes', async () => {
    const [kept, removed] = await Promise.all([uploadPhoto(), uploadPhoto()]);
    await callPublishInsight({ media: [kept, removed] });
    await callPublishInsight({ media: [kept] });
    expect([await hasObject(kept.mediaId), await hasObject(removed.mediaId)]).toEqual([
      true,
      false,
    ]);
  });
});

describe('deleteInsight', () => {
  test('erases the content and the media', async () => {
    const photo = await uploadPhoto();
    await callPublishInsight({ media: [photo] });
    await callDeleteInsight();
    expect(await readInsight()).toEqual({
      id: request.insightId,
      authorId: author.id,
      status: 'deleted',
      createdAt: expect.anything(),
    });
    expect(await hasObject(photo.mediaId)).toBe(false);
  });

  test('succeeds when it is repeated', async () => {
    await callPublishInsight();
    await callDeleteInsight();
    await expect(callDeleteInsight()).resolves.toEqual({});
  });

  test("refuses another author's insight", async () => {
    await callPublishInsight();
    await expect(callDeleteInsight(await createTestUser())).rejects.toMatchObject({
      code: 'permission-denied',
    });
  });
});

describe('visitedMonth', () => {
  test('is the month of the first photo in the city on a trip that spans months', async () => {
    await seedTrip(author.id, { visibility: 'public' }, [
      { city: PORTO, localDateTime: '2025-04-29T09:00:00' },
      { city: LISBON, localDateTime: '2025-05-02T09:00:00' },
    ]);
    await callPublishInsight({ showsVisit: true });
    expect((await readInsight()).visitedMonth).toBe('2025-05');
  });

  test('stays null without the opt-in', async () => {
    await seedTrip(author.id, { visibility: 'public' });
    await callPublishInsight();
    expect((await readInsight()).visitedMonth).toBeNull();
  });

  test.each([
    ['private', { visibility: 'private' }],
    ['to another city', { visibility: 'public', cities: [PORTO] }],
    ['in the future', { visibility: 'public', startDate: '2999-01-01', endDate: '2999-01-02' }],
  ])('is refused when the only trip is %s', async (_, tripFields) => {
    await seedTrip(author.id, tripFields);
    await expect(callPublishInsight({ showsVisit: true })).rejects.toMatchObject({
      details: { field: 'showsVisit' },
    });
  });

  test('is cleared when the trip becomes private', async () => {
    const { trip } = await seedTrip(author.id, { visibility: 'public' });
    await callPublishInsight({ showsVisit: true });
    await writeDocument(`trips/${trip.id}`, { visibility: 'private' });
    await waitUntil(async () => expect((await readInsight()).visitedMonth).toBeNull());
  });

  test('moves to an earlier public trip when the latest becomes private', async () => {
    const earlierDates = { startDate: '2024-03-01', endDate: '2024-03-05' };
    await seedTrip(author.id, { visibility: 'public', ...earlierDates });
    const { trip } = await seedTrip(author.id, { visibility: 'public' });
    await callPublishInsight({ showsVisit: true });
    await writeDocument(`trips/${trip.id}`, { visibility: 'private' });
    await recomputeVisits(trip.id);
    expect((await readInsight()).visitedMonth).toBe('2024-03');
  });
});

test('updates the embedded author after a rename', async () => {
  await callPublishInsight();
  const username = createTestId('u');
  await writeDocument(`users/${author.id}`, { username });
  await waitUntil(async () => expect((await readInsight()).author.username).toBe(username));
});

test('lists hidden insights for their author only', async () => {
  await Promise.all(
    ['published', 'hidden', 'deleted'].map((status) => seedInsight(author, { status })),
  );
  const listStatuses = async (viewer) => {
    const { items } = await fetchAuthorInsightPage(
      await createTestBackend(viewer),
      author.id,
      null,
    );
    return items.map(({ status }) => status).sort();
  };
  expect(await listStatuses(author)).toEqual(['hidden', 'published']);
  expect(await listStatuses(await createTestUser())).toEqual(['published']);
});

test('lists a posted place once, however its name was typed', async () => {
  const city = { ...LISBON, id: createTestId() };
  await seedInsight(author, { city, placeName: 'Café Jardim', rankScore: 3 });
  await seedInsight(author, { city, placeName: 'cafe jardim', rankScore: 2 });
  await seedInsight(author, { city, placeName: 'Miradouro', rankScore: 1 });
  const places = await fetchPostedPlaces(await createTestBackend(author), city.id);
  expect(places.map(({ placeName }) => placeName)).toEqual(['Café Jardim', 'Miradouro']);
});

test('a posted place links its best insight, so that a plan shows the tip', async () => {
  const city = { ...LISBON, id: createTestId() };
  const best = await seedInsight(author, { city, rankScore: 2 });
  await seedInsight(author, { city, rankScore: 1 });
  const places = await fetchPostedPlaces(await createTestBackend(author), city.id);
  expect(places).toMatchObject([{ insightId: best.id }]);
});
