import { TEST_LOGINS } from '../../../dev/testLogins';
import { createTestId } from '../../../tests/support/database';
import { seedPlan } from '../../../tests/support/fixtures/plans';
import { seedFollow } from '../../../tests/support/fixtures/social';
import type { Preview } from '../../../tests/support/preview';
import { createTestUser } from '../../../tests/support/users';
import type { Scene } from '../scene';
import { pressControl, signIn, waitForText } from '../steps';

const LIST_ROUTE: Scene['route'] = ['Tabs', { screen: 'Plans' }];
const PLAN_ROUTE: Scene['route'] = ['PlanDetail', { planId: 'maya-lisbon' }];
const LINK_ROUTE: Scene['route'] = ['SharedPlan', { shareToken: 'kenji-tokyo-link' }];

type Step = [role: 'button' | 'radio' | 'tab', name: string | RegExp];

/** Presses the controls in order, then waits for `text`. */
function pressAndWait(steps: Step[], text: string | RegExp): NonNullable<Scene['prepare']> {
  return async ({ page }: Preview) => {
    for (const [role, name] of steps) await pressControl(page, role, name);
    await waitForText(page, text);
  };
}

const LONG_NAME = '東京と京都を路面電車でゆっくり巡る、とても長い名前の旅 Straßenbahnrundfahrt';
const LONG_TEXT_STOPS = [
  {
    placeName: 'Museu Nacional do Azulejo e Convento da Madre de Deus',
    note: 'Билеты лучше купить заранее: по выходным очередь тянется вокруг всего здания.',
  },
  { placeName: 'مقهى الساحة القديمة', category: 'cafes', lat: 38.71, lng: -9.13 },
];

function createOwnPlanScene(name: string, planName: string, stops: object[]): Scene {
  async function openPlan({ page, navigate }: Preview): Promise<void> {
    const { id, email } = await createTestUser();
    const plan = await seedPlan(id, { name: planName }, stops);
    await signIn(page, email);
    await navigate('PlanDetail', { planId: plan.id });
    await waitForText(page, planName);
  }
  return { name, login: null, prepare: openPlan };
}

export const scenes: Scene[] = [
  {
    name: 'list',
    route: LIST_ROUTE,
    prepare: pressAndWait([], 'Shared with me'),
    hasNetworkStates: true,
  },
  {
    name: 'list-empty',
    login: TEST_LOGINS.newUser,
    route: LIST_ROUTE,
    prepare: pressAndWait([], 'No plans yet'),
  },
  {
    name: 'form',
    route: ['PlanForm', { planId: 'maya-lisbon' }],
    prepare: pressAndWait([['button', /^Decrease Length/]], /^Stops after day 2/),
  },
  { name: 'day', route: PLAN_ROUTE, prepare: pressAndWait([], 'Sunset'), hasNetworkStates: true },
  {
    name: 'interests',
    route: PLAN_ROUTE,
    prepare: pressAndWait([['tab', 'By interest']], 'Food'),
  },
  { name: 'map', route: PLAN_ROUTE, prepare: pressAndWait([['tab', 'Map']], 'Day 1') },
  {
    name: 'stop',
    route: PLAN_ROUTE,
    prepare: pressAndWait([['button', /^Miradouro/]], /^Tip from/),
  },
  {
    name: 'menu',
    route: PLAN_ROUTE,
    prepare: pressAndWait([['button', 'Plan options']], 'Delete plan'),
  },
  {
    name: 'share',
    route: PLAN_ROUTE,
    prepare: pressAndWait([['button', 'Share plan']], 'Revoke link'),
  },
  {
    name: 'save',
    route: ['InsightDetail', { insightId: 'insight-2' }],
    prepare: pressAndWait(
      [
        ['button', 'Save to plan'],
        ['radio', /^Day 2/],
      ],
      'New plan in Lisbon',
    ),
  },
  {
    name: 'save-new-plan',
    route: ['InsightDetail', { insightId: 'insight-40' }],
    prepare: pressAndWait([['button', 'Save to plan']], 'Plan name'),
  },
  {
    name: 'link',
    route: LINK_ROUTE,
    prepare: pressAndWait([], 'Go hungry'),
    hasNetworkStates: true,
  },
  {
    name: 'link-follow',
    login: TEST_LOGINS.newUser,
    route: LINK_ROUTE,
    prepare: pressAndWait([], /^Follow$/),
  },
  {
    name: 'link-revoked',
    route: ['SharedPlan', { shareToken: 'revoked' }],
    prepare: pressAndWait([], 'Link no longer valid'),
  },
  createOwnPlanScene('day-empty', 'Lisbon weekend', []),
  createOwnPlanScene('day-long-text', LONG_NAME, LONG_TEXT_STOPS),
  { name: 'form-new', route: ['PlanForm'] },
  { name: 'unavailable', route: ['PlanDetail', { planId: 'missing' }] },
  {
    name: 'day-without-stops',
    login: null,
    async prepare({ page, navigate }: Preview): Promise<void> {
      const { id, email } = await createTestUser();
      const plan = await seedPlan(id, { days: 2 }, [{ day: 1 }]);
      await signIn(page, email);
      await navigate('PlanDetail', { planId: plan.id });
      await page.getByText('Day 2').first().click();
      await waitForText(page, 'Nothing on day 2 yet');
    },
  },
  {
    name: 'link-empty',
    login: null,
    async prepare({ page, navigate }: Preview): Promise<void> {
      const shareToken = createTestId();
      const [owner, viewer] = await Promise.all([createTestUser(), createTestUser()]);
      await seedPlan(owner.id, { visibility: 'shared', shareToken });
      await seedFollow(viewer.id, owner.id);
      await signIn(page, viewer.email);
      await navigate('SharedPlan', { shareToken });
      await waitForText(page, 'No places yet');
    },
  },
];
