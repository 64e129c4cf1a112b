import { screen, waitFor } from '@testing-library/react-native';

import { createTestDevice } from '../device';
import { seedInsight } from '../fixtures/insights';
import { navigate, renderApp } from '../renderApp';
import { createTestUser } from '../users';

// In the Southern Ocean. The longitude separates concurrent files, and the latitude repeated runs.
export const WEST = {
  lat: -50 - Math.random() * 10,
  lng: -175 + 5 * Number(process.env.JEST_WORKER_ID),
};
export const EAST = { lat: WEST.lat, lng: WEST.lng + 1 };
export const WEST_CITY = { id: 'west', name: 'Westhaven', countryCode: 'NZ', ...WEST };
export const WEST_CAFE_PIN = 'West cafe, Cafes';
export const WEST_GALLERY_PIN = 'West gallery, Art';
export const EAST_CAFE_PIN = 'East cafe, Cafes';

export function seedMapInsights(author) {
  return Promise.all(
    [
      { ...WEST, placeName: 'West cafe', title: 'Coffee with a view' },
      { ...WEST, lat: WEST.lat + 0.04, placeName: 'West gallery', category: 'art' },
      { ...EAST, placeName: 'East cafe' },
    ].map((fields) => seedInsight(author, { createdAt: 0, ...fields })),
  );
}

export async function openMap({
  city,
  permission = 'undetermined',
  user,
  device = createTestDevice(),
}) {
  device.location.setPermission(permission);
  device.location.setCoordinate(EAST);
  const app = await renderApp({
    user: user ?? (await createTestUser({ homeCountry: 'IE' })),
    device,
  });
  await navigate('DiscoverMap', { city });
  await screen.findByLabelText('Map of insights');
  return app;
}

export function waitForPins({ map }, expectedLabels) {
  return waitFor(() =>
    expect(
      map
        .getProps()
        .markers.map((marker) => marker.accessibilityLabel)
        .sort(),
    ).toEqual(expectedLabels),
  );
}
