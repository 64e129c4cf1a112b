import { screen, waitFor, within } from '@testing-library/react-native';

import { seedInsight } from '../support/fixtures/insights';
import { fillField, navigate, press, renderApp, setOnline } from '../support/renderApp';
import { createTestUser } from '../support/users';

const TOKYO_ID = '1850147';
const LISBON_ID = '2267057';
const SYDNEY = { id: '2147714', name: 'Sydney', countryCode: 'AU', lat: -33.87, lng: 151.21 };

async function openGuide(cityId, homeCountry = 'GB') {
  const app = await renderApp({ user: await createTestUser({ homeCountry }) });
  await navigate('CityGuide', { cityId });
  await screen.findByRole('button', { name: 'Culture' });
  return app;
}

async function enterOwnRate(text) {
  await press('Use my own rate');
  await fillField('JPY for 1 GBP', text);
  await press('Use this rate');
}

const expectAmount = (currencyCode, expected) =>
  waitFor(() =>
    expect(screen.getByLabelText(`Amount in ${currencyCode}`)).toHaveDisplayValue(expected),
  );

test('opens the guide of a city found by search', async () => {
  await renderApp({ user: await createTestUser() });
  await navigate('Tabs', { screen: 'Guides' });

  await press('Search for a city');
  await fillField('Search cities', 'coimbra');
  await press(/^Coimbra.*Portugal$/);

  expect(await screen.findByText(/haven't written about Coimbra's sights/)).toBeOnTheScreen();
});

test("a city's tile shows the photo of its best insight", async () => {
  const user = await createTestUser();
  const mediaId = `public/${user.id}/${'a'.repeat(32)}`;
  await seedInsight(user, { city: SYDNEY, media: [{ mediaId, type: 'photo' }] });
  await renderApp({ user });
  await navigate('Tabs', { screen: 'Guides' });

  const tile = await screen.findByRole('button', { name: 'Sydney, Australia' });
  const image = await within(tile).findByTestId('media-image', { includeHiddenElements: true });
  expect(JSON.stringify(image.props.source)).toContain(mediaId);
});

test("converts in both directions at the user's own rate", async () => {
  await openGuide(TOKYO_ID);
  await enterOwnRate('200');

  await fillField('Amount in GBP', '1.234,50');
  await expectAmount('JPY', '246,900');
  await fillField('Amount in JPY', '2,000');
  await expectAmount('GBP', '10');
});

test('refuses an own rate of zero', async () => {
  await openGuide(TOKYO_ID);

  await enterOwnRate('0');

  expect(await screen.findByText(/^Enter a rate above zero/)).toBeOnTheScreen();
});

test('dials an emergency number', async () => {
  const { device } = await openGuide(TOKYO_ID);

  await press('Emergency');
  await press('Call 119, Ambulance and fire');

  expect(device.sharing.openUrl).toHaveBeenCalledWith('tel:119');
});

test('shows a phrase full screen', async () => {
  await openGuide(TOKYO_ID);

  await press('Phrases');
  await press('Thank you: ありがとう');

  expect(await screen.findByRole('heading', { name: 'Japanese' })).toBeOnTheScreen();
});

test("states the treaty rule for the user's home country", async () => {
  await openGuide(LISBON_ID, 'DE');

  await press('Entry requirements');

  expect(screen.getByText(/^If you're a citizen.*free movement/)).toBeOnTheScreen();
});

test('opens a saved guide after an offline restart', async () => {
  const { backend } = await openGuide(TOKYO_ID);
  await press('Save guide');
  await screen.findByRole('button', { name: 'Remove from saved guides' });
  screen.unmount();

  await setOnline(false);
  await renderApp({ backend });
  await navigate('Tabs', { screen: 'Guides' });
  await screen.findByText('Saved guides');
  await navigate('CityGuide', { cityId: TOKYO_ID });

  expect(await screen.findByText('Police 110 · Ambulance and fire 119')).toBeOnTheScreen();
});

test("lists the city's insights as local tips, highest rank first", async () => {
  const city = { id: '1857910', name: 'Kyoto', countryCode: 'JP', lat: 35.02, lng: 135.75 };
  const author = await createTestUser();
  const newer = await seedInsight(author, { city, title: `Newer ${author.id}` });
  const higherRanked = await seedInsight(author, {
    city,
    title: `Higher ranked ${author.id}`,
    createdAt: newer.createdAt - 1000,
    rankScore: newer.rankScore + 1e-6,
  });
  await seedInsight(author, { title: `In Lisbon ${author.id}` });

  await openGuide(city.id);

  const tips = await screen.findAllByText(new RegExp(author.id));
  expect(tips.map(({ props }) => props.children)).toEqual([higherRanked.title, newer.title]);
});
