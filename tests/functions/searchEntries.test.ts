import { deleteInsight, publishInsight } from '../../functions/src/compose';
import { createInsightIndex } from '../../functions/src/search/insightIndex';
import { rebuildSearchEntries } from '../../functions/src/search/rebuildSearchEntries';
import { searchEntries } from '../../functions/src/search/searchEntries';
import { runCallable } from '../support/callables';
import { readDocument, removeDocument, writeDocument } from '../support/database';
import { buildPublishRequest } from '../support/fixtures/insights';
import { createTestUser } from '../support/users';
import { waitUntil } from '../support/waitUntil';

/** No other test or seed has insights in this city. */
const GRAZ = { cityId: '2778067', lat: 47.07, lng: 15.45 };

const index = createInsightIndex(GRAZ.cityId);
const insightIds = [];
let user;

beforeAll(async () => {
  user = await createTestUser();
});
afterAll(() => Promise.all(insightIds.map((id) => removeDocument(`insights/${id}`))));

async function publishInGraz(fields) {
  const request = buildPublishRequest({ ...GRAZ, ...fields });
  const { insightId } = await runCallable(publishInsight, user, request);
  insightIds.push(insightId);
  return insightId;
}

const fetchIds = async (term) => (await index.fetchEntries(term, 10)).map(({ id }) => id);
const waitForIds = (term, expectedIds) =>
  waitUntil(async () => expect(await fetchIds(term)).toEqual(expectedIds));

test('an edit replaces the terms', async () => {
  const insightId = await publishInGraz({ title: 'Oboe' });
  await publishInGraz({ insightId, title: 'Tuba' });

  expect([await fetchIds('obo'), await fetchIds('tuba')]).toEqual([[], [insightId]]);
});

test("a city's index omits the insights of other cities", async () => {
  await publishInGraz({ title: 'Banjo', cityId: '2761369', lat: 48.21, lng: 16.37 });

  expect(await fetchIds('banjo')).toEqual([]);
});

test.each(['constructor', '東京'])('the term "%s" is a valid field name', async (term) => {
  const insightId = await publishInGraz({ title: term });

  expect(await fetchIds(term)).toEqual([insightId]);
});

test('a new rank score reorders equal matches', async () => {
  const olderId = await publishInGraz({ title: 'Cello' });
  const newerId = await publishInGraz({ title: 'Cello' });
  const { rankScore } = await readDocument(`insights/${newerId}`);

  await writeDocument(`insights/${olderId}`, { rankScore: rankScore + 1 });

  await waitForIds('cello', [olderId, newerId]);
});

test('an insight leaves the index while it is hidden', async () => {
  const insightId = await publishInGraz({ title: 'Harp' });

  await writeDocument(`insights/${insightId}`, { status: 'hidden' });
  await waitForIds('harp', []);

  await writeDocument(`insights/${insightId}`, { status: 'published' });
  await waitForIds('harp', [insightId]);
});

test('an entry that was read before a deletion yields no insight', async () => {
  const insightId = await publishInGraz({ title: 'Organ' });
  const entries = await index.fetchEntries('organ', 10);

  await runCallable(deleteInsight, user, { insightId });

  expect(entries).toHaveLength(1);
  expect(await index.fetchInsights(entries)).toEqual([]);
});

test('a deletion removes the entry with its text', async () => {
  const insightId = await publishInGraz({ title: 'Drum' });

  await runCallable(deleteInsight, user, { insightId });

  await waitUntil(async () => expect(await readDocument(`searchEntries/${insightId}`)).toBeNull());
});

test('rebuildSearchEntries replaces stale terms with those of the current text', async () => {
  const insightId = await publishInGraz({ title: 'Viola' });
  await searchEntries.doc(insightId).update({ termScores: { [GRAZ.cityId]: { stale: 1 } } });

  await rebuildSearchEntries();

  expect([await fetchIds('stale'), await fetchIds('viola')]).toEqual([[], [insightId]]);
});
