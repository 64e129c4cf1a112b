import type { Page } from 'playwright-core';

import { TEST_LOGINS } from '../../../dev/testLogins';
import type { Preview } from '../../../tests/support/preview';
import type { Scene } from '../scene';
import { pressButtons, pressControl, scrollToText } from '../steps';

const LISBON = { id: '2267057', name: 'Lisbon', countryCode: 'PT', lat: 38.73, lng: -9.15 };
const SEOUL = { id: '1835848', name: 'Seoul', countryCode: 'KR', lat: 37.57, lng: 126.98 };
const HOBART = { id: '2163355', name: 'Hobart', countryCode: 'AU', lat: -42.88, lng: 147.33 };
const ASSISTANT: Scene['route'] = ['Assistant', { city: LISBON }];

async function sendQuestion(page: Page, text: string): Promise<void> {
  await page.getByLabel('Your question').fill(text);
  await pressButtons(page, 'Send');
}

/** Asks only if the history lacks the question, so that repeated runs keep within the daily limit. */
async function showAnswers(page: Page, texts: string[]): Promise<void> {
  await page.getByLabel('Your question').waitFor();
  await page.locator('[aria-busy=true]:visible').first().waitFor({ state: 'hidden' });
  for (const text of texts) {
    if ((await page.getByText(text, { exact: true }).count()) > 0) continue;
    await sendQuestion(page, text);
    await page.getByText('Looking it up…').waitFor({ state: 'hidden' });
  }
}

export const scenes: Scene[] = [
  { name: 'welcome', login: TEST_LOGINS.newUser, route: ASSISTANT, hasNetworkStates: true },
  {
    name: 'insights',
    route: ASSISTANT,
    async prepare({ page }: Preview): Promise<void> {
      await showAnswers(page, ['Where can I get a quiet breakfast?']);
      await page.getByRole('button', { name: 'Add to itinerary' }).last().waitFor();
    },
  },
  {
    name: 'guide',
    login: TEST_LOGINS.moderator,
    route: ASSISTANT,
    prepare: ({ page }) =>
      showAnswers(page, ['50 euros in yen', 'Is there a castle?', 'Who won the cup?']),
  },
  {
    name: 'question-failed',
    route: ASSISTANT,
    async prepare({ page }: Preview): Promise<void> {
      await page.route('**/askAssistant', (route) =>
        route.fulfill({ json: {}, headers: { 'access-control-allow-origin': '*' } }),
      );
      await sendQuestion(page, 'Where is a good sunset?');
      await page.getByRole('button', { name: 'Retry' }).first().waitFor();
    },
  },
  { name: 'itinerary', route: ['BuildItinerary', { city: LISBON }], hasNetworkStates: true },
  {
    name: 'itinerary-ran-out',
    route: ['BuildItinerary', { city: SEOUL }],
    prepare: ({ page }) => scrollToText(page, /^\d stops?/),
  },
  { name: 'itinerary-empty', route: ['BuildItinerary', { city: HOBART }] },
  { name: 'no-city', login: TEST_LOGINS.newUser, route: ['Assistant'] },
  {
    name: 'itinerary-free-day',
    route: ['BuildItinerary', { city: SEOUL, dayCount: 5 }],
    async prepare({ page }: Preview): Promise<void> {
      await pressControl(page, 'radio', 'Day 5');
      await scrollToText(page, 'Day 5 is free');
    },
  },
  {
    name: 'itinerary-no-interests',
    route: ['BuildItinerary', { city: LISBON }],
    async prepare({ page }: Preview): Promise<void> {
      const selectedInterests = page.getByRole('checkbox', { checked: true });
      await selectedInterests.first().waitFor();
      while ((await selectedInterests.count()) > 0) await selectedInterests.first().click();
      await page.getByText('Choose at least one interest.').waitFor();
    },
  },
];
