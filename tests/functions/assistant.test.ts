import { askAssistant, proposeItinerary } from '../../functions/src/assistant';
import { publishInsight } from '../../functions/src/compose';
import { searchInsights } from '../../functions/src/insights';
import { updateSearchEntry } from '../../functions/src/search/searchEntries';
import { runCallable } from '../support/callables';
import { createTestId, findDocuments, readDocument, removeDocument } from '../support/database';
import { LISBON } from '../support/fixtures/cities';
import { buildPublishRequest, seedInsight } from '../support/fixtures/insights';
import { seedBlock } from '../support/fixtures/social';
import { createTestUser } from '../support/users';

/** No other test or seed has insights in these cities. */
const OSAKA = { id: '1853909', name: 'Osaka', countryCode: 'JP', lat: 34.69, lng: 135.5 };
const BRAGA_ID = '2742032';

const seededIds = [];
afterEach(() => Promise.all(seededIds.splice(0).map((id) => removeDocument(`insights/${id}`))));

async function seedOsakaInsight(author, fields) {
  const insight = await seedInsight(author, { city: OSAKA, ...fields });
  seededIds.push(insight.id);
  await updateSearchEntry(insight.id);
  return insight;
}

const sendQuestion = (user, fields = {}) =>
  runCallable(askAssistant, user, {
    messageId: createTestId(),
    cityId: LISBON.id,
    text: 'What time is it?',
    ...fields,
  });

async function fetchReply(user, fields) {
  const { replyId } = await sendQuestion(user, fields);
  return readDocument(`chatMessages/${replyId}`);
}

const countUserDocuments = async (name, user) =>
  (await findDocuments(name, { userId: user.id })).length;

describe('askAssistant', () => {
  test('cites only published insights without a block in either direction', async () => {
    const [user, author, blocked, blocker] = await Promise.all(
      [1, 2, 3, 4].map(() => createTestUser()),
    );
    const fields = { title: 'Lockers for suitcases' };
    const [visible] = await Promise.all([
      seedOsakaInsight(author, fields),
      seedOsakaInsight(author, { ...fields, status: 'hidden' }),
      seedOsakaInsight(author, { ...fields, status: 'deleted' }),
      seedOsakaInsight(blocked, fields),
      seedOsakaInsight(blocker, fields),
      seedBlock(user.id, blocked.id),
      seedBlock(blocker.id, user.id),
    ]);

    const reply = await fetchReply(user, {
      cityId: OSAKA.id,
      text: 'Where can I leave my luggage?',
    });

    expect(reply).toMatchObject({ topic: 'recommendation', insightIds: [visible.id] });
  });

  test('cites at most 3 insights', async () => {
    const user = await createTestUser();
    await Promise.all(
      ['A', 'B', 'C', 'D'].map((placeName) =>
        seedOsakaInsight(user, { placeName, title: 'Lockers for suitcases' }),
      ),
    );

    const reply = await fetchReply(user, {
      cityId: OSAKA.id,
      text: 'Where can I leave my luggage?',
    });

    expect(reply.insightIds).toHaveLength(3);
  });

  test('completes a follow-up from the stored reply', async () => {
    const user = await createTestUser();
    await sendQuestion(user, { text: '50 euros in yen' });
    expect((await fetchReply(user, { text: 'and in pounds?' })).text).toMatch(/^50 EUR .* GBP/);
  });

  test('answers exactly 30 of 40 concurrent requests', async () => {
    const user = await createTestUser();

    const results = await Promise.allSettled(Array.from({ length: 40 }, () => sendQuestion(user)));

    const refusals = results.filter(({ status }) => status === 'rejected');
    expect(refusals.map(({ reason }) => reason.details)).toEqual(
      Array(10).fill({
        userMessage: 'Daily limit reached',
        resetsAt: new Date().setUTCHours(24, 0, 0, 0),
      }),
    );
    expect(await countUserDocuments('chatMessages', user)).toBe(60);
  });

  test('answers and counts a repeated messageId once', async () => {
    const user = await createTestUser();
    const responses = await Promise.all(
      [1, 2, 3].map(() => sendQuestion(user, { messageId: 'same' })),
    );

    expect(new Set(responses.map(({ replyId }) => replyId)).size).toBe(1);
    expect(await countUserDocuments('assistantQuotaSlots', user)).toBe(1);
  });

  test.each([
    ['not-found', { cityId: 'unknown' }],
    ['invalid-argument', { text: '   ' }],
    ['invalid-argument', { text: 'a'.repeat(501) }],
  ])('fails with %s and uses no quota (case %#)', async (code, fields) => {
    const user = await createTestUser();
    await expect(sendQuestion(user, fields)).rejects.toMatchObject({ code });
    expect(await countUserDocuments('assistantQuotaSlots', user)).toBe(0);
  });
});

describe('proposeItinerary', () => {
  test('takes insights before sights, and each place once', async () => {
    const user = await createTestUser();
    const placeNames = ['Ami', 'Ami', 'Bento', 'Kuromon Market'];
    await Promise.all(
      placeNames.map((placeName) => seedOsakaInsight(user, { placeName, category: 'food' })),
    );

    const {
      stopsByDay: [stops],
      hasRunOut,
    } = await runCallable(proposeItinerary, user, {
      cityId: OSAKA.id,
      dayCount: 1,
      interests: ['food'],
    });

    expect(stops.map(({ placeName, insightId }) => [placeName, insightId !== null]).sort()).toEqual(
      [
        ['Ami', true],
        ['Bento', true],
        ['Kuromon Market', true],
        ['Shinsekai', false],
      ],
    );
    expect(hasRunOut).toBe(false);
  });

  test('fills every stop from one category when the other interests have no insights', async () => {
    const user = await createTestUser();
    await Promise.all(
      ['A', 'B', 'C', 'D'].map((placeName) =>
        seedOsakaInsight(user, { placeName, category: 'food' }),
      ),
    );

    const { stopsByDay } = await runCallable(proposeItinerary, user, {
      cityId: OSAKA.id,
      dayCount: 1,
      interests: ['food', 'art', 'outdoors', 'nightlife'],
    });

    expect(stopsByDay[0].map(({ placeName }) => placeName).sort()).toEqual(['A', 'B', 'C', 'D']);
  });

  test('invents no stop for a city without insights or sights', async () => {
    const request = { cityId: BRAGA_ID, dayCount: 2, interests: ['art'] };
    expect(await runCallable(proposeItinerary, await createTestUser(), request)).toEqual({
      stopsByDay: [[], []],
      hasRunOut: true,
    });
  });
});

test('searchInsights finds an insight that was just published', async () => {
  const user = await createTestUser();
  const request = buildPublishRequest({ title: 'A shop full of harmonicas' });
  seededIds.push(request.insightId);
  await runCallable(publishInsight, user, request);

  const { insights } = await runCallable(searchInsights, user, { query: 'harmonica' });

  expect(insights.map(({ id }) => id)).toEqual([request.insightId]);
});
