import { screen, waitFor } from '@testing-library/react-native';
import { createRegion } from '@wayleaf/domain';
import { collection, doc, getDocFromServer, getDocsFromServer } from 'firebase/firestore';

import { findDocuments } from '../support/database';
import { removeInsights, seedInsight, seedTopInsights } from '../support/fixtures/insights';
import { seedPlan } from '../support/fixtures/plans';
import { removeModerationRecords, seedFollow } from '../support/fixtures/social';
import { getQuestionField, openAssistant, sendQuestion } from '../support/flows/assistant';
import { fillText, PREFILL } from '../support/flows/compose';
import {
  EAST,
  EAST_CAFE_PIN,
  openMap,
  seedMapInsights,
  waitForPins,
  WEST_CAFE_PIN,
  WEST_CITY,
  WEST_GALLERY_PIN,
} from '../support/flows/discoverMap';
import {
  openReportQueue,
  reportInsightAsNewUser,
  waitForRemoval,
} from '../support/flows/moderation';
import { openOwnPlan } from '../support/flows/plans';
import { navigate, press, renderApp, setOnline } from '../support/renderApp';
import { createTestUser } from '../support/users';

let author;
let seededInsights = [];

beforeAll(async () => {
  author = await createTestUser();
});
// Other files read the same feed, map and moderator queue.
afterEach(async () => {
  await Promise.all([removeInsights(seededInsights), removeModerationRecords(author.id)]);
  seededInsights = [];
});

async function openFeed() {
  await renderApp({ user: await createTestUser() });
  await navigate('Tabs', { screen: 'Discover' });
}

test('acceptance check 5: the food chip lists only food insights', async () => {
  seededInsights = await seedTopInsights(author, [{ category: 'art' }, { category: 'food' }]);
  const [art, food] = seededInsights;
  await openFeed();
  await screen.findByText(art.title);
  await press('Food', 'radio');
  await screen.findByText(food.title);
  expect(screen.queryByText(art.title)).toBeNull();
});

test('acceptance check 6: after panning, "Search here" refreshes the pins to the viewport', async () => {
  seededInsights = await seedMapInsights(author);
  const { device } = await openMap({ city: WEST_CITY });
  await waitForPins(device, [WEST_CAFE_PIN, WEST_GALLERY_PIN]);
  expect(screen.queryByText('Search here')).toBeNull();

  // The western pins stay close enough to be drawn, so only the search can remove them.
  await device.map.moveToRegion(createRegion(EAST, 0.9));
  await press('Search here');

  await waitForPins(device, [EAST_CAFE_PIN]);
  expect(screen.queryByText('Search here')).toBeNull();
});

test('acceptance check 7: a 10-character body shows "at least 30 characters" and creates nothing', async () => {
  const user = await createTestUser();
  await renderApp({ user });
  await navigate('ComposeInsight', PREFILL);
  await fillText('So good!!!');
  await press('Post');
  expect(await screen.findByText(/at least 30 characters/)).toBeOnTheScreen();
  expect(await findDocuments('insights', { authorId: user.id })).toEqual([]);
});

test('acceptance check 8: an insight saved to day 2 appears under day 2 and on the map', async () => {
  const user = await createTestUser();
  const [insight, plan] = await Promise.all([seedInsight(author), seedPlan(user.id, {}, [{}])]);
  await renderApp({ user });
  await navigate('InsightDetail', { insightId: insight.id });

  await press('Save to plan');
  await press('Day 2', 'radio');
  await press('Save');
  await screen.findByRole('button', { name: 'Saved to plan' });

  await navigate('PlanDetail', { planId: plan.id });
  await press('Day 2', 'radio');
  expect(await screen.findByRole('button', { name: /^Jardim Coffee Room/ })).toBeOnTheScreen();
  await press('Map', 'tab');
  expect(await screen.findByLabelText('Stop 1: Jardim Coffee Room')).toBeOnTheScreen();
});

test('acceptance check 9: a follower opens the link read-only until it is revoked', async () => {
  const { user: owner, plan, device, backend: ownerBackend } = await openOwnPlan();
  const viewer = await createTestUser();
  await seedFollow(viewer.id, owner.id);
  await press('Share plan');
  await press(/^Shared/, 'radio');
  await screen.findByText(/plans\/shared/);
  await waitFor(() => expect(screen.getByRole('button', { name: 'Send link' })).toBeEnabled());
  await press('Send link');
  const [{ url: link }] = device.sharing.shareLink.mock.lastCall;
  screen.unmount();

  const { backend } = await renderApp({ user: viewer, link });
  await press(/^West/);
  await screen.findByRole('button', { name: 'Open in Maps' });
  expect(screen.queryByRole('button', { name: /^(Add a|Remove|Move|Shorten)/ })).toBeNull();
  screen.unmount();

  await renderApp({ backend: ownerBackend });
  await navigate('PlanDetail', { planId: plan.id });
  await press('Share plan');
  await press('Revoke link');
  await screen.findByText('Link revoked. The plan is private.');
  screen.unmount();

  await renderApp({ backend, link });
  expect(await screen.findByText('Link no longer valid')).toBeOnTheScreen();
  const planReference = doc(backend.firestore, 'plans', plan.id);
  const refusal = { code: 'permission-denied' };
  await expect(getDocFromServer(planReference)).rejects.toMatchObject(refusal);
  await expect(getDocsFromServer(collection(planReference, 'items'))).rejects.toMatchObject(
    refusal,
  );
});

test("acceptance check 10: a question asked offline shows You're offline and is preserved", async () => {
  await openAssistant();
  await setOnline(false);

  await sendQuestion('Which plug do I need?');

  await screen.findByText('Your question is kept until you reconnect.');
  expect(screen.getByText("You're offline")).toBeOnTheScreen();
  expect(getQuestionField()).toHaveDisplayValue('Which plug do I need?');
});

test('acceptance check 11: three reports move an insight from the feed to the moderator queue', async () => {
  seededInsights = await seedTopInsights(author, [{}]);
  const [insight] = seededInsights;
  await Promise.all([reportInsightAsNewUser(insight), reportInsightAsNewUser(insight)]);
  await openFeed();
  await press(`Options for ${insight.title}`);
  await press('Report');
  await press('Offensive', 'radio');
  await press('Send report');
  await screen.findByText('Thanks. Your report was sent.');
  await waitForRemoval(insight.title);

  screen.unmount();
  await openReportQueue();
  expect(await screen.findByText(insight.title)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: `Restore: ${insight.title}` })).toBeOnTheScreen();
});
