import { listSharedPlans, openSharedPlan, setPlanSharing } from '../../functions/src/plans';
import { runCallable } from '../support/callables';
import { removeDocument, writeDocument } from '../support/database';
import { seedPlan } from '../support/fixtures/plans';
import { seedBlock, seedFollow } from '../support/fixtures/social';
import { createTestUser } from '../support/users';

let owner, viewer, plan, shareToken;

const setSharing = async (isShared, planId = plan.id) =>
  (await runCallable(setPlanSharing, owner, { planId, isShared })).shareToken;
const openLink = (user = viewer, token = shareToken) =>
  runCallable(openSharedPlan, user, { shareToken: token });
const listPlans = (cursor = null) => runCallable(listSharedPlans, viewer, { cursor });

beforeEach(async () => {
  [owner, viewer] = await Promise.all([createTestUser(), createTestUser()]);
  [plan] = await Promise.all([seedPlan(owner.id, {}, [{}]), seedFollow(viewer.id, owner.id)]);
  shareToken = await setSharing(true);
});

test('a token has 128 bits', () => {
  expect(shareToken).toMatch(/^[0-9a-f]{32}$/);
});

test('a repeated request to share keeps the token', async () => {
  expect(await setSharing(true)).toBe(shareToken);
});

test("a user cannot share another user's plan", async () => {
  const request = { planId: plan.id, isShared: true };
  await expect(runCallable(setPlanSharing, viewer, request)).rejects.toMatchObject({
    code: 'not-found',
  });
});

test('a follower gets the plan and its items', async () => {
  expect(await openLink()).toMatchObject({
    status: 'available',
    plan: { name: 'Lisbon weekend' },
    items: [{ placeName: 'Sé' }],
  });
});

test('a user who does not follow gets only the owner', async () => {
  expect(await openLink(await createTestUser())).toEqual({
    status: 'followRequired',
    owner: { id: owner.id, username: owner.username, avatarMediaId: null },
  });
});

test.each([
  ['going private', () => setSharing(false)],
  ['sharing again after a revocation', () => setSharing(false).then(() => setSharing(true))],
  ['deleting the plan', () => removeDocument(`plans/${plan.id}`)],
  ['a block by the owner', () => seedBlock(owner.id, viewer.id)],
  ['a block by the viewer', () => seedBlock(viewer.id, owner.id)],
  ["the owner's suspension", () => writeDocument(`users/${owner.id}`, { status: 'suspended' })],
])('the link gives nothing after %s', async (_, revokeAccess) => {
  await revokeAccess();
  expect(await openLink()).toEqual({ status: 'invalid' });
});

test('a plan that was opened twice is listed once', async () => {
  await openLink();
  await openLink();
  expect((await listPlans()).items).toMatchObject([{ id: plan.id, shareToken }]);
});

test('a revoked plan leaves the list, which reports its token', async () => {
  await openLink();
  await setSharing(false);
  expect(await listPlans()).toEqual({ items: [], nextCursor: null, revokedTokens: [shareToken] });
});

test("a plan is unlisted only for the duration of its owner's suspension", async () => {
  await openLink();
  await writeDocument(`users/${owner.id}`, { status: 'suspended' });
  expect((await listPlans()).items).toEqual([]);
  await writeDocument(`users/${owner.id}`, { status: 'active' });
  expect((await listPlans()).items).toMatchObject([{ id: plan.id }]);
});

test('the list continues from its cursor', async () => {
  await openLink();
  for (let index = 0; index < 10; index++) {
    await openLink(viewer, await setSharing(true, (await seedPlan(owner.id)).id));
  }
  const { nextCursor } = await listPlans();
  expect((await listPlans(nextCursor)).items).toMatchObject([{ id: plan.id }]);
});
