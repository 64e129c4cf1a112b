import { createClusterIndex, listClusteredMarkers } from './markerClusters';

const createMarker = (id, lat, lng) => ({
  id,
  coordinate: { lat, lng },
  accessibilityLabel: id,
  appearance: { type: 'city' },
});
const listMarkers = (markers, region, onClusterPress = jest.fn()) =>
  listClusteredMarkers(createClusterIndex(markers), region, onClusterPress);
const listLabels = (markers) => markers.map((marker) => marker.accessibilityLabel).sort();

const PORTUGAL = { lat: 39, lng: -9, latDelta: 6, lngDelta: 6 };
const SAME_SPOT = [createMarker('a', 38.71, -9.14), createMarker('b', 38.71, -9.14)];

test('merges markers that would overlap', () => {
  const markers = [...SAME_SPOT, createMarker('Porto', 41.15, -8.61)];
  expect(listLabels(listMarkers(markers, PORTUGAL))).toEqual(['2 places', 'Porto']);
});

test('pressing a cluster leads to a region in which markers at one spot are separate', () => {
  const onClusterPress = jest.fn();
  listMarkers(SAME_SPOT, PORTUGAL, onClusterPress)[0].onPress();
  const markers = listMarkers(SAME_SPOT, onClusterPress.mock.calls[0][0]);
  expect(markers.map(({ coordinate }) => coordinate.lng).sort()).toEqual([
    expect.closeTo(-9.1397, 5),
    expect.closeTo(-9.1403, 5),
  ]);
});

test('shows markers on both sides of the antimeridian', () => {
  const markers = [createMarker('east', -17, -178.5), createMarker('west', -17, 177.5)];
  const region = { lat: -17, lng: 179.5, latDelta: 5, lngDelta: 5 };
  expect(listLabels(listMarkers(markers, region))).toEqual(['east', 'west']);
});
