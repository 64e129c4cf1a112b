import type { Page } from 'playwright-core';

import type { Preview } from '../../../tests/support/preview';
import type { Scene } from '../scene';
import { pressButtons } from '../steps';

const GUIDES_TAB: Scene['route'] = ['Tabs', { screen: 'Guides' }];

async function searchForCity(page: Page, text: string, expectedText: string): Promise<void> {
  await pressButtons(page, 'Search for a city');
  await page.locator('[role=searchbox]:focus').fill(text);
  await page.getByText(expectedText, { exact: true }).first().waitFor();
}

export const scenes: Scene[] = [
  {
    name: 'city-picker',
    route: GUIDES_TAB,
    prepare: ({ page }) => searchForCity(page, 'porto', 'Porto Alegre'),
  },
  {
    name: 'city-picker-no-results',
    route: GUIDES_TAB,
    prepare: ({ page }) => searchForCity(page, 'qqqq', 'No cities found'),
  },
  {
    name: 'country-picker',
    route: ['EditProfile'],
    async prepare({ page }: Preview): Promise<void> {
      await pressButtons(page, /^Home country/);
      await page.getByText('Afghanistan').waitFor();
    },
  },
  {
    name: 'country-picker-no-results',
    route: ['EditProfile'],
    async prepare({ page }: Preview): Promise<void> {
      await pressButtons(page, /^Home country/);
      await page.getByRole('searchbox').fill('qqqq');
      await page.getByText('No countries found').waitFor();
    },
  },
];
