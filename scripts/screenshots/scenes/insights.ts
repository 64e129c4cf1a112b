import type { Preview } from '../../../tests/support/preview';
import type { Scene } from '../scene';

const DISCOVER: Scene['route'] = ['Tabs', { screen: 'Discover' }];

async function pressButton({ page }: Preview, name: string | RegExp): Promise<void> {
  await page.getByRole('button', { name }).filter({ visible: true }).first().click();
}

async function searchInTab({ page }: Preview, text: string, tab: string): Promise<void> {
  await page.getByRole('searchbox').fill(text);
  await page.getByRole('tab', { name: tab }).click();
  await page.getByRole('progressbar').waitFor({ state: 'hidden' });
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
      await pressButton(preview, /^Options for/);
      await pressButton(preview, 'Why am I seeing this?');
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
    prepare: (preview) => pressButton(preview, /^View full screen/),
  },
  {
    ...createDetailScene('detail-author-menu', 'insight-2'),
    prepare: async (preview: Preview): Promise<void> => {
      await preview.page.getByRole('button', { name: 'Pause video' }).waitFor();
      await pressButton(preview, /^Options for/);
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
];
