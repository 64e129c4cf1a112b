import type { Preview } from '../../../tests/support/preview';
import type { Scene } from '../scene';

const LISBON = { id: '2267057', name: 'Lisbon', countryCode: 'PT', lat: 38.72, lng: -9.15 };
const HOBART = { id: '2163355', name: 'Hobart', countryCode: 'AU', lat: -42.88, lng: 147.33 };

async function openWithPermission(preview: Preview, permission: string): Promise<void> {
  await preview.page.evaluate(
    `wayleafPreview.dependencies.device.location.setPermission('${permission}')`,
  );
  await preview.navigate('DiscoverMap');
}

async function openNearbyPreview(preview: Preview): Promise<void> {
  await openWithPermission(preview, 'granted');
  const map = preview.page.getByRole('group', { name: 'Map of insights' });
  const pin = map.getByRole('button', { name: /, (Food|Cafes|Art|Outdoors)$/ }).first();
  await pin.dispatchEvent('click');
  await map.getByRole('button', { name: 'Zoom out' }).click();
  await preview.page.getByText('Search here').waitFor();
}

export const scenes: Scene[] = [
  { name: 'city', route: ['DiscoverMap', { city: LISBON }], hasNetworkStates: true },
  { name: 'preview', prepare: openNearbyPreview },
  { name: 'empty', route: ['DiscoverMap', { city: HOBART }] },
  { name: 'location-refused', prepare: (preview) => openWithPermission(preview, 'blocked') },
];
