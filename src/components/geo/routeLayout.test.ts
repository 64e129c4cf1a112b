import { layOutRoute } from './routeLayout';

const SIZE = { width: 358, height: 160 };
const TOKYO = { lat: 35.69, lng: 139.69, label: 'Tokyo' };
const HONOLULU = { lat: 21.31, lng: -157.86, label: 'Honolulu' };
const KYOTO = { lat: 35.02, lng: 135.75, label: 'Kyoto' };

test('draws Honolulu east of Tokyo, across the Pacific', () => {
  const [tokyo, honolulu] = layOutRoute([TOKYO, HONOLULU], SIZE).pins;
  expect(honolulu.x).toBeGreaterThan(tokyo.x);
});

test('labels a city once on a round trip', () => {
  const { labels } = layOutRoute([TOKYO, KYOTO, TOKYO], SIZE);
  expect(labels.map(({ text }) => text)).toEqual(['Tokyo', 'Kyoto']);
});

test('centres a single stop', () => {
  expect(layOutRoute([KYOTO], SIZE).pins).toEqual([{ x: 179, y: expect.closeTo(80, -1) }]);
});

test('omits the coastlines of a walk within a city', () => {
  expect(layOutRoute([KYOTO, { lat: 35, lng: 135.77 }], SIZE).landPath).toBeNull();
});
