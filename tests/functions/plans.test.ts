import { QueryClient } from '@tanstack/react-query';
import { computeRankScore, listDayItems, movePlanItem, removePlanItem } from '@wayleaf/domain';
import { WriteBatch } from 'firebase/firestore';

import { applyItemEdit } from '@/hooks/plans/applyItemEdit';
import { getPlanItemsQueryOptions, getPlanTipQueryOptions } from '@/hooks/plans/planQueries';
import { fetchPlanItems } from '@/services/plans/plans';
import { createPlan, deletePlan, updatePlanDetails } from '@/services/plans/planWrites';
import { fetchSavedItems } from '@/services/plans/savedItems';

import { updateSaves } from '../../functions/src/plans/saves';
import { createTestBackend } from '../support/backend';
import {
  createTestId,
  findDocuments,
  readDocument,
  removeDocument,
  writeDocument,
} from '../support/database';
import { LISBON } from '../support/fixtures/cities';
import { seedInsight } from '../support/fixtures/insights';
import { buildPlace, seedPlan } from '../support/fixtures/plans';
import { createTestUser } from '../support/users';
import { waitUntil } from '../support/waitUntil';

const DETAILS = { name: 'Lisbon', city: LISBON, startDate: null, days: 30 };
let user, author, backend;

async function createTestPlan(placeFieldsList, planId = createTestId()) {
  const places = placeFieldsList.map((fields) => buildPlace({ day: 1, ...fields }));
  await createPlan(backend, user.id, { ...DETAILS, planId, places });
  return { ownerId: user.id, planId };
}
const fetchItems = ({ planId }) => fetchPlanItems(backend, user.id, planId);
const waitForFields = (path, fields) =>
  waitUntil(async () => expect(await readDocument(path)).toMatchObject(fields));
const waitForSaveCount = ({ id }, saveCount) => waitForFields(`insights/${id}`, { saveCount });

beforeAll(async () => {
  [user, author] = await Promise.all([createTestUser(), createTestUser()]);
  backend = await createTestBackend(user);
});
afterEach(() => jest.restoreAllMocks());

describe('writes', () => {
  test('a repeated creation writes one set of items', async () => {
    const key = await createTestPlan([{}, {}]);
    await waitForFields(`plans/${key.planId}`, { itemCount: 2 });
    await createTestPlan([{}, {}], key.planId);
    expect(await fetchItems(key)).toHaveLength(2);
  });

  test('a plan of 301 places is refused', async () => {
    await expect(createTestPlan(Array(301).fill({}))).rejects.toMatchObject({ code: 'plan-full' });
  });

  test('shortening a plan stores the later items without a day', async () => {
    const key = await createTestPlan([{ day: 3 }, { day: 4 }, { day: 5 }]);
    await updatePlanDetails(backend, key, { ...DETAILS, days: 3 });
    expect((await fetchItems(key)).map(({ day }) => day)).toEqual([3, null, null]);
  });

  test('the server deletes the items that a deleted plan leaves', async () => {
    const { planId } = await createTestPlan([{}]);
    await removeDocument(`plans/${planId}`);
    await waitUntil(async () => expect(await findDocuments(`plans/${planId}/items`)).toEqual([]));
  });
});

describe('a move in a 30-day plan with 300 items', () => {
  let key, queryClient, queryKey;
  const moveToFront = (index, day) =>
    applyItemEdit(backend, queryClient, key, (items) =>
      movePlanItem(items, `${key.planId}-${index}`, day, 0),
    );
  const getFirstName = (items, day) => listDayItems(items, day)[0].placeName;
  const getShownItems = () => queryClient.getQueryData(queryKey);

  beforeAll(async () => {
    key = await createTestPlan(
      Array.from({ length: 300 }, (_, index) => ({
        placeName: `P${index}`,
        day: (index % 30) + 1,
      })),
    );
    queryClient = new QueryClient({ defaultOptions: { queries: { gcTime: Infinity } } });
    ({ queryKey } = getPlanItemsQueryOptions(backend, user.id, key.planId));
  });

  test('shows before the write is sent', async () => {
    let nameAtCommit;
    jest.spyOn(WriteBatch.prototype, 'commit').mockImplementation(async () => {
      nameAtCommit = getFirstName(getShownItems(), 2);
    });
    await moveToFront(0, 2);
    expect(nameAtCommit).toBe('P0');
  });

  test('is stored by one batch', async () => {
    const commit = jest.spyOn(WriteBatch.prototype, 'commit');
    await moveToFront(2, 30);
    expect(commit).toHaveBeenCalledTimes(1);
    expect(getFirstName(await fetchItems(key), 30)).toBe('P2');
  });

  test('rolls back when the server refuses it', async () => {
    await removeDocument(`plans/${key.planId}/items/${key.planId}-4`);
    await expect(moveToFront(4, 10)).rejects.toMatchObject({ code: expect.any(String) });
    expect(getFirstName(getShownItems(), 10)).toBe('P9');
  });
});

describe('saves', () => {
  test('a save updates saveCount and rankScore together', async () => {
    const { id, createdAt } = await seedInsight(author);
    await createTestPlan([{ insightId: id }]);
    const rankScore = computeRankScore(createdAt, 1);
    await waitForFields(`insights/${id}`, { saveCount: 1, rankScore });
  });

  test('saveCount counts each other user once', async () => {
    const insight = await seedInsight(author);
    const otherUser = await createTestUser();
    for (const { id: ownerId } of [user, user, author, otherUser]) {
      const plan = await seedPlan(ownerId, {}, [{ insightId: insight.id }]);
      await waitForFields(`plans/${plan.id}`, { insightIds: [insight.id] });
      await updateSaves(ownerId, [insight.id]);
    }
    expect((await readDocument(`insights/${insight.id}`)).saveCount).toBe(2);
  });

  test.each([
    ['deleting the plan', (key) => deletePlan(backend, key)],
    [
      'removing the item',
      (key) =>
        applyItemEdit(
          backend,
          new QueryClient({ defaultOptions: { queries: { gcTime: Infinity } } }),
          key,
          (items) => removePlanItem(items, `${key.planId}-0`),
        ),
    ],
  ])('%s withdraws the save', async (_, removeSave) => {
    const insight = await seedInsight(author);
    const key = await createTestPlan([{ insightId: insight.id }]);
    await waitForSaveCount(insight, 1);
    await removeSave(key);
    await waitForSaveCount(insight, 0);
  });

  test('each place in a batch gets its own saved items', async () => {
    const insightId = createTestId();
    const { planId } = await createTestPlan([{ insightId }]);
    const results = await Promise.all(
      ['unsaved', insightId].map((placeKey) => fetchSavedItems(backend, placeKey)),
    );
    expect(results).toMatchObject([[], [{ planId }]]);
  });
});

describe('linked insights', () => {
  test('an item keeps its place when its insight is deleted', async () => {
    const { id } = await seedInsight(author);
    const { planId } = await createTestPlan([{ insightId: id }]);
    await writeDocument(`insights/${id}`, { status: 'deleted' });
    const expectedFields = { insightId: null, placeName: 'Sé', lat: 38.73, lng: -9.15 };
    await waitForFields(`plans/${planId}/items/${planId}-0`, expectedFields);
  });

  test('a hidden insight gives a plan no tip, even for its author', async () => {
    const { id } = await seedInsight(user, { status: 'hidden' });
    expect(await getPlanTipQueryOptions(backend, id).queryFn()).toBeNull();
  });
});
