import { screen, waitFor } from '@testing-library/react-native';
import { getDocFromServer, getDocsFromServer, onSnapshot } from 'firebase/firestore';

import { createAccountStorage } from '@/services/common/accountStorage';
import { getMirror } from '@/services/common/mirror';
import { createQueryKey } from '@/services/common/queryKeys';

import { createTestBackend } from '../support/backend';
import { readDocument } from '../support/database';
import { createUserInOnboarding } from '../support/fixtures/accounts';
import { LISBON, ROME } from '../support/fixtures/cities';
import { seedPlan } from '../support/fixtures/plans';
import { seedTrip } from '../support/fixtures/trips';
import { fillField, navigate, press, renderApp, setOnline } from '../support/renderApp';
import { createTestUser } from '../support/users';
import { waitUntil } from '../support/waitUntil';

jest.mock('firebase/firestore', () => {
  const firestore = jest.requireActual('firebase/firestore');
  return {
    ...firestore,
    getDocFromServer: jest.fn(firestore.getDocFromServer),
    getDocsFromServer: jest.fn(firestore.getDocsFromServer),
    onSnapshot: jest.fn(firestore.onSnapshot),
  };
});

describe('after one sync and a restart', () => {
  let user;
  let trip;
  let plan;
  let app;

  beforeAll(async () => {
    // The shared setup does this before each test, which is later than this hook.
    globalThis.IS_REACT_ACT_ENVIRONMENT = false;
    user = await createTestUser();
    [{ trip }, plan] = await Promise.all([
      seedTrip(user.id, { title: 'Tiles and trams', story: 'We rode the 28.' }, [{}]),
      seedPlan(user.id, {}, [{ placeName: 'Torre de Belém' }]),
    ]);
    const backend = await createTestBackend(user);
    const storage = createAccountStorage(backend.auth, user.id);
    await storage.setItem('savedGuides', JSON.stringify([ROME]));
    app = await renderApp({ backend });
    // The guide of a plan's city is the last entry that a sync writes.
    const lastKey = createQueryKey('cityGuide', { cityId: LISBON.id });
    await waitUntil(async () =>
      expect(await getMirror(storage).getRevision(lastKey)).toBeDefined(),
    );
    screen.unmount();
  });

  async function restartOffline() {
    await setOnline(false);
    await renderApp(app);
  }

  test('shows the profile offline', async () => {
    await restartOffline();
    expect(await screen.findByRole('button', { name: /^Tiles and trams/ })).toBeOnTheScreen();
    expect(screen.getAllByText(new RegExp(user.username))).not.toHaveLength(0);
  });

  test('shows a trip that was never opened offline', async () => {
    await restartOffline();
    await navigate('TripDetail', { tripId: trip.id });
    expect(await screen.findByText('We rode the 28.')).toBeOnTheScreen();
    expect(await screen.findByRole('button', { name: /^Photo.*Lisbon/ })).toBeOnTheScreen();
  });

  test('shows a plan that was never opened offline', async () => {
    await restartOffline();
    await navigate('PlanDetail', { planId: plan.id });
    expect(await screen.findByText('Torre de Belém')).toBeOnTheScreen();
  });

  test('shows a saved guide offline', async () => {
    await restartOffline();
    await navigate('CityGuide', { cityId: ROME.id });
    expect(await screen.findByRole('button', { name: 'Culture' })).toBeOnTheScreen();
  });

  describe('with a server that never answers', () => {
    const firestore = jest.requireActual('firebase/firestore');
    beforeEach(() => {
      getDocFromServer.mockImplementation(() => new Promise(() => {}));
      getDocsFromServer.mockImplementation(() => new Promise(() => {}));
      onSnapshot.mockImplementation(() => () => {});
    });
    afterEach(() => {
      getDocFromServer.mockImplementation(firestore.getDocFromServer);
      getDocsFromServer.mockImplementation(firestore.getDocsFromServer);
      onSnapshot.mockImplementation(firestore.onSnapshot);
    });

    test('leaves the mirror intact', async () => {
      await renderApp(app);
      await navigate('PlanDetail', { planId: plan.id });
      await screen.findByText("Couldn't refresh.");
      screen.unmount();

      await restartOffline();
      await navigate('PlanDetail', { planId: plan.id });

      expect(await screen.findByText('Torre de Belém')).toBeOnTheScreen();
    });
  });
});

test('lets a suspended user download their archive', async () => {
  const user = await createTestUser({ status: 'suspended' });
  const { device } = await renderApp({ user });
  await press('Export my data');
  await waitFor(() =>
    expect(screen.getByRole('button', { name: 'Prepare my archive' })).toBeEnabled(),
  );

  await press('Prepare my archive');
  await press('Download archive');

  const { mediaId } = await readDocument(`dataExports/${user.id}`);
  await waitFor(() =>
    expect(device.sharing.openUrl).toHaveBeenCalledWith(expect.stringContaining(mediaId)),
  );
});

test('deletes the account after a new sign-in and a confirmation, and signs out', async () => {
  const user = await createTestUser();
  const { backend } = await renderApp({ user });
  await navigate('DeleteAccount');

  await press('Delete my account');
  await fillField('Current password', user.password);
  await press('Confirm');
  await press('Delete for good');

  expect(await screen.findByRole('button', { name: 'Sign in' })).toBeOnTheScreen();
  expect(await createAccountStorage(backend.auth, user.id).listKeys()).toEqual([]);
  await waitUntil(async () => expect(await readDocument(`users/${user.id}`)).toBeNull());
});

test('lets a user delete the account during onboarding', async () => {
  const user = await createUserInOnboarding();
  await renderApp({ user });

  await press('Delete account');
  await fillField('Current password', user.password);
  await press('Confirm');
  await press('Delete for good');

  await waitUntil(async () => expect(await readDocument(`users/${user.id}`)).toBeNull());
});
