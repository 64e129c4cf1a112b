import { seedInsight } from '../../../tests/support/fixtures/insights';
import type { Preview } from '../../../tests/support/preview';
import { createTestUser } from '../../../tests/support/users';
import type { Scene } from '../scene';
import { pressButtons, scrollDown, signIn, waitForText } from '../steps';

const DISCOVER: Scene['route'] = ['Tabs', { screen: 'Discover' }];

async function searchInTab({ page }: Preview, text: string, tab: string): Promise<void> {
  await page.getByRole('searchbox').fill(text);
  await page.getByRole('tab', { name: tab }).click();
  await page.getByRole('progressbar').waitFor({ state: 'hidden' });
}

async function openHiddenInsight({ page, navigate }: Preview): Promise<void> {
  const author = await createTestUser();
  const insight = await seedInsight(author, { status: 'hidden' });
  await signIn(page, author.email);
  await navigate('InsightDetail', { insightId: insight.id });
  await waitForText(page, 'This insight is hidden');
}

function createDetailScene(name: string, insightId: string): Scene {
  return { name, route: ['InsightDetail', { insightId }] };
}

export const scenes: Scene[] = [
  { name: 'feed', route: DISCOVER, hasNetworkStates: true },
  {
    name: 'ranking',
    route: DISCOVER,
    prepare: async (preview: Preview): Promise<void> => {
      await pressButtons(preview.page, /^Options for/);
      await pressButtons(preview.page, /^Why am I seeing this/);
      await preview.page.getByText('Nothing else counts').waitFor();
    },
  },
  { ...createDetailScene('detail', 'insight-1'), hasNetworkStates: true },
  createDetailScene('detail-video', 'insight-2'),
  createDetailScene('detail-no-media', 'insight-21'),
  createDetailScene('detail-long-text', 'insight-84'),
  createDetailScene('detail-unavailable', 'missing'),
  {
    ...createDetailScene('detail-full-screen', 'insight-1'),
    prepare: (preview) => pressButtons(preview.page, /^View full screen/),
  },
  {
    ...createDetailScene('detail-author-menu', 'insight-2'),
    prepare: async (preview: Preview): Promise<void> => {
      await preview.page.getByRole('button', { name: 'Pause video' }).waitFor();
      await pressButtons(preview.page, /^Options for/);
    },
  },
  { name: 'search', route: ['Search'] },
  {
    name: 'search-insights',
    route: ['Search'],
    prepare: (preview) => searchInTab(preview, 'coffee', 'Insights'),
  },
  {
    name: 'search-cities',
    route: ['Search'],
    prepare: (preview) => searchInTab(preview, 'porto', 'Cities'),
  },
  {
    name: 'search-travelers',
    route: ['Search'],
    prepare: (preview) => searchInTab(preview, 'ma', 'Travelers'),
  },
  {
    name: 'search-no-results',
    route: ['Search'],
    prepare: (preview) => searchInTab(preview, '温泉旅館', 'Insights'),
  },
  { name: 'detail-hidden', login: null, prepare: openHiddenInsight },
  {
    ...createDetailScene('detail-place', 'insight-1'),
    async prepare({ page }: Preview): Promise<void> {
      await page
        .getByRole('button', { name: /^View full screen/ })
        .first()
        .waitFor();
      await scrollDown(page, 2000);
    },
  },
  {
    name: 'search-no-cities',
    route: ['Search'],
    prepare: (preview) => searchInTab(preview, 'qqqq', 'Cities'),
  },
];
