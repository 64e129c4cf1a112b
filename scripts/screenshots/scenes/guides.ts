import type { Preview } from '../../../tests/support/preview';
import type { Scene } from '../scene';
import { pressButtons, scrollToText } from '../steps';

const TOKYO: Scene['route'] = ['CityGuide', { cityId: '1850147' }];
const LISBON: Scene['route'] = ['CityGuide', { cityId: '2267057' }];
const NAIROBI: Scene['route'] = ['CityGuide', { cityId: '184745' }];
const HANOI: Scene['route'] = ['CityGuide', { cityId: '1581130' }];
const GUIDES_TAB: Scene['route'] = ['Tabs', { screen: 'Guides' }];

export const scenes: Scene[] = [
  { name: 'tab', route: GUIDES_TAB },
  {
    name: 'tab-search',
    route: GUIDES_TAB,
    async prepare({ page }: Preview): Promise<void> {
      await pressButtons(page, 'Search for a city');
      await page.getByRole('searchbox', { name: 'Search cities' }).fill('san');
      await page.getByText('San Francisco', { exact: true }).first().waitFor();
    },
  },
  { name: 'city-overview', route: TOKYO, hasNetworkStates: true },
  {
    name: 'city-phrases',
    route: TOKYO,
    async prepare({ page }: Preview): Promise<void> {
      await pressButtons(page, 'Phrases');
      await scrollToText(page, 'Yes');
    },
  },
  {
    name: 'city-entry',
    route: LISBON,
    async prepare({ page }: Preview): Promise<void> {
      await pressButtons(page, 'Entry requirements');
      await scrollToText(page, 'Passport');
    },
  },
  {
    name: 'city-emergency',
    route: LISBON,
    async prepare({ page }: Preview): Promise<void> {
      await pressButtons(page, 'Entry requirements', 'Emergency');
      await scrollToText(page, 'Open the official page');
    },
  },
  { name: 'city-sights', route: LISBON, prepare: ({ page }) => scrollToText(page, 'Sights') },
  {
    name: 'city-facts-only',
    route: NAIROBI,
    async prepare({ page }: Preview): Promise<void> {
      await pressButtons(page, 'Good to know');
      await scrollToText(page, 'Local tips');
    },
  },
  {
    name: 'city-own-rate',
    route: HANOI,
    async prepare({ page }: Preview): Promise<void> {
      await page.getByLabel('Amount in VND').fill('12,500,000');
      await pressButtons(page, 'Use my own rate');
    },
  },
  {
    name: 'phrase',
    route: TOKYO,
    async prepare({ page }: Preview): Promise<void> {
      await pressButtons(page, 'Phrases');
      await pressButtons(page, /Where is the station/);
    },
  },
];
