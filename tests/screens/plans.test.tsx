import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { listDayItems } from '@wayleaf/domain';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { navigationRef } from '@/navigation/navigationRef';
import * as planService from '@/services/plans/plans';
import * as sharedPlans from '@/services/plans/sharedPlans';

import { createTestId, findDocuments, removeDocument } from '../support/database';
import { LISBON } from '../support/fixtures/cities';
import { seedInsight } from '../support/fixtures/insights';
import { seedPlan } from '../support/fixtures/plans';
import { seedTrip } from '../support/fixtures/trips';
import { openOwnPlan, STOPS } from '../support/flows/plans';
import {
  fillField,
  LINK_ORIGIN,
  navigate,
  press,
  renderApp,
  setOnline,
} from '../support/renderApp';
import { createTestUser } from '../support/users';
import { waitUntil } from '../support/waitUntil';

const listShownStops = () =>
  screen.getAllByText(/^(West|Middle|East)$/).map((text) => text.props.children);
const waitForShownStops = (names) => waitFor(() => expect(listShownStops()).toEqual(names));

function waitForStoredStops(plan, names) {
  return waitUntil(async () => {
    const items = await findDocuments(`plans/${plan.id}/items`);
    expect(listDayItems(items, 1).map(({ placeName }) => placeName)).toEqual(names);
  });
}

afterEach(() => jest.restoreAllMocks());

test('a visitor follows the owner to open a link, and copies the plan', async () => {
  const [owner, viewer] = await Promise.all([createTestUser(), createTestUser()]);
  const shareToken = createTestId();
  await seedPlan(owner.id, { visibility: 'shared', shareToken }, STOPS);
  await renderApp({ user: viewer, link: `${LINK_ORIGIN}/plans/shared/${shareToken}` });

  await press('Follow');
  await press('Copy to my plans');

  await screen.findByRole('button', { name: 'Add a place' });
  const [copy] = await findDocuments('plans', { ownerId: viewer.id });
  await waitForStoredStops(copy, ['West', 'East', 'Middle']);
});

test('"Shared with me" says when it did not load', async () => {
  const fetchPage = jest.spyOn(sharedPlans, 'fetchSharedPlanPage');
  fetchPage.mockRejectedValue({ code: 'timeout' });
  await renderApp({ user: await createTestUser() });

  await navigate('Tabs', { screen: 'Plans' });

  expect(await screen.findByText(/Shared plans didn't load/)).toBeOnTheScreen();
});

test('a dragged stop is stored in its new position', async () => {
  const { plan } = await openOwnPlan();
  for (const index of STOPS.keys()) {
    const layout = { y: index * 100, height: 100 };
    fireEvent(screen.getByTestId(`stop-item-${index}`), 'layout', { nativeEvent: { layout } });
  }

  fireGestureHandler(getByGestureTestId('drag-item-0'), [{ translationY: 190 }]);

  await waitForStoredStops(plan, ['East', 'Middle', 'West']);
});

test('shortening a route reports the saving and can be undone', async () => {
  const { plan } = await openOwnPlan();

  await press('Shorten route');
  await screen.findByText(/^Route shortened by (1.7 km|1.1 mi)$/);
  expect(listShownStops()).toEqual(['West', 'Middle', 'East']);

  await press('Undo');
  await waitForStoredStops(plan, ['West', 'East', 'Middle']);
});

test('a refused move rolls back with a message', async () => {
  const { plan } = await openOwnPlan();
  await removeDocument(`plans/${plan.id}/items/item-2`);

  await press('Shorten route');

  await screen.findByText(/^That wasn't saved. The plan may have been changed/);
  await waitForShownStops(['West', 'East']);
});

test('a stop can be reordered without dragging', async () => {
  const { plan } = await openOwnPlan();

  await press(/^West/);
  await press('Move later');

  await waitForStoredStops(plan, ['East', 'West', 'Middle']);
});

test('reordered stops keep their order after a restart', async () => {
  const { backend, plan } = await openOwnPlan();
  await press(/^West/);
  await press('Move later');
  await waitForStoredStops(plan, ['East', 'West', 'Middle']);
  screen.unmount();

  await renderApp({ backend });
  await navigate('PlanDetail', { planId: plan.id });

  await waitForShownStops(['East', 'West', 'Middle']);
});

test('an opened plan shows its tips and route after an offline restart', async () => {
  const insight = await seedInsight(await createTestUser());
  const { backend, plan } = await openOwnPlan({}, [{ ...STOPS[0], insightId: insight.id }]);
  await press('By interest', 'tab');
  await screen.findByText(insight.title);
  screen.unmount();

  await setOnline(false);
  await renderApp({ backend });
  await navigate('PlanDetail', { planId: plan.id });

  await screen.findByLabelText('Route map: 1 stop');
  await press(/^West/);
  expect(await screen.findByText(insight.body)).toBeOnTheScreen();
});

test('a first save creates a named plan in the sheet', async () => {
  const user = await createTestUser();
  const insight = await seedInsight(user);
  await renderApp({ user });
  await navigate('InsightDetail', { insightId: insight.id });

  await press('Save to plan');
  await fillField('Plan name', ' Coffee crawl ');
  await press('Save');

  await screen.findByText('Saved to Coffee crawl');
  expect(await findDocuments('plans', { ownerId: user.id })).toMatchObject([{ days: 3 }]);
});

test("the save sheet preselects the city's most recently changed plan", async () => {
  const user = await createTestUser();
  const insight = await seedInsight(user);
  await seedPlan(user.id, { name: 'Upcoming', startDate: '2099-05-01', updatedAt: new Date(0) });
  await seedPlan(user.id, { name: 'Just started' });
  await renderApp({ user });
  await navigate('InsightDetail', { insightId: insight.id });

  await press('Save to plan');
  await press('Save');

  expect(await screen.findByText('Saved to Just started')).toBeOnTheScreen();
});

test('the list shows a new plan and its place count before a refetch', async () => {
  const user = await createTestUser();
  const insight = await seedInsight(user);
  await renderApp({ user });
  await press(/^Plans/, 'tab');
  await screen.findByText('No plans yet');
  jest.spyOn(planService, 'fetchPlanPage').mockReturnValue(new Promise(() => {}));
  await navigate('InsightDetail', { insightId: insight.id });

  await press('Save to plan');
  await press('Save');
  await screen.findByText('Saved to Trip to Lisbon');
  await press('Back');

  expect(await screen.findByText('3 days · 1 place · Private')).toBeOnTheScreen();
});

test('a trip offers to review the stop that its photo was taken near', async () => {
  const user = await createTestUser();
  const photoFields = [{ localDateTime: '2026-05-02T10:00:00' }];
  const { trip, photos } = await seedTrip(user.id, {}, photoFields);
  await seedPlan(user.id, { startDate: '2026-05-01' }, STOPS);
  await renderApp({ user });
  await navigate('TripDetail', { tripId: trip.id });

  await press(/Review 1 stop from your plan/);
  await press(/^West/);

  expect(navigationRef.getCurrentRoute()).toMatchObject({
    name: 'ComposeInsight',
    params: { place: { placeName: 'West' }, photoMediaIds: [photos[0].mediaId] },
  });
});

test('New plan stores the name, city, start date and length', async () => {
  const user = await createTestUser();
  await renderApp({ user });
  await navigate('PlanForm', { city: LISBON });

  await fillField('Plan name', 'Tiles and trams');
  await press(/^Start date/);
  fireEvent.changeText(screen.getByLabelText('Date picker'), '2099-05-01');
  await press('Increase Length');
  await press('Create plan');

  await screen.findByText('No places yet');
  expect(await findDocuments('plans', { ownerId: user.id })).toMatchObject([
    { name: 'Tiles and trams', cityId: LISBON.id, startDate: '2099-05-01', days: 4 },
  ]);
});
