import { createNavigationContainerRef, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { createRef, useEffect, useImperativeHandle } from 'react';
import { Platform, View } from 'react-native';

import { createPhoneMap } from './map';

const mockAnimateToRegion = jest.fn();
const mockOnNativeMount = jest.fn();

function MockMapView({ ref, ...props }) {
  useImperativeHandle(ref, () => ({ animateToRegion: mockAnimateToRegion }));
  useEffect(() => void mockOnNativeMount(), []);
  return <View {...props} />;
}

jest.mock('react-native-maps', () => ({
  __esModule: true,
  default: MockMapView,
  Marker: 'Marker',
}));

const { MapView } = createPhoneMap('google');
const EUROPE = { lat: 45, lng: 5, latDelta: 20, lngDelta: 20 };
const NATIVE_EUROPE = { latitude: 45, longitude: 5, latitudeDelta: 20, longitudeDelta: 20 };

const createMap = (props) => <MapView accessibilityLabel="Map" initialRegion={EUROPE} {...props} />;
const getZIndex = (label) => screen.getByLabelText(label).props.zIndex;

function createMarker(name, isSelected = false) {
  const appearance = { type: 'city' };
  return { id: name, coordinate: EUROPE, accessibilityLabel: name, appearance, isSelected };
}

function renderMap(props) {
  render(createMap(props));
  return screen.getByLabelText('Map');
}

beforeEach(() => {
  jest.useFakeTimers();
  mockAnimateToRegion.mockClear();
  mockOnNativeMount.mockClear();
});
afterEach(() => jest.useRealTimers());

test('reports a positive delta when Android reports a negative one across the antimeridian', () => {
  const onRegionChange = jest.fn();
  const region = { latitude: -17, longitude: 179.5, latitudeDelta: 4, longitudeDelta: -355 };
  fireEvent(renderMap({ onRegionChange }), 'regionChangeComplete', region, { isGesture: true });
  expect(onRegionChange).toHaveBeenCalledWith(
    { lat: -17, lng: 179.5, latDelta: 4, lngDelta: 5 },
    { isGesture: true },
  );
});

test('reports a drag as a gesture when the provider has no isGesture', () => {
  const onRegionChange = jest.fn();
  const map = renderMap({ onRegionChange });
  fireEvent(map, 'panDrag');
  fireEvent(map, 'regionChangeComplete', NATIVE_EUROPE, {});
  expect(onRegionChange).toHaveBeenCalledWith(EUROPE, { isGesture: true });
});

test('defers an animation until the map is ready', () => {
  const ref = createRef();
  const map = renderMap({ ref });
  ref.current.animateToRegion(EUROPE);
  expect(mockAnimateToRegion).not.toHaveBeenCalled();
  fireEvent(map, 'mapReady');
  expect(mockAnimateToRegion).toHaveBeenCalledWith(NATIVE_EUROPE, expect.any(Number));
});

test('does not report a press on a marker as a press on the map', () => {
  const onPress = jest.fn();
  const nativeEvent = { action: 'marker-press', coordinate: { latitude: 1, longitude: 2 } };
  fireEvent.press(renderMap({ onPress }), { nativeEvent });
  expect(onPress).not.toHaveBeenCalled();
});

test('stops tracking the view of a marker once it is drawn', () => {
  renderMap({ markers: [createMarker('Lyon')] });
  act(() => jest.advanceTimersByTime(500));
  expect(screen.getByLabelText('Lyon').props.tracksViewChanges).toBe(false);
});

test('orders a new marker after the mounted ones, whatever its index', () => {
  renderMap({ markers: [createMarker('Lyon')] });
  screen.rerender(createMap({ markers: [createMarker('Arles'), createMarker('Lyon')] }));
  expect(getZIndex('Arles')).toBeGreaterThan(getZIndex('Lyon'));
});

test('draws a newly selected marker above the deselected one', () => {
  renderMap({ markers: [createMarker('Arles'), createMarker('Lyon', true)] });
  screen.rerender(createMap({ markers: [createMarker('Arles', true), createMarker('Lyon')] }));
  expect(getZIndex('Arles')).toBeGreaterThan(getZIndex('Lyon'));
});

describe('on a screen of a stack', () => {
  const Stack = createNativeStackNavigator();
  const navigation = createNavigationContainerRef();

  function renderStack(props) {
    render(
      <NavigationContainer ref={navigation}>
        <Stack.Navigator>
          <Stack.Screen name="Map">{() => createMap(props)}</Stack.Screen>
          <Stack.Screen name="Detail" component={View} />
        </Stack.Navigator>
      </NavigationContainer>,
    );
    return screen.getByLabelText('Map');
  }

  function coverAndReturn() {
    act(() => navigation.navigate('Detail'));
    act(() => navigation.goBack());
  }

  test('mounts one native map when the screen opens', () => {
    renderStack();
    expect(mockOnNativeMount).toHaveBeenCalledTimes(1);
  });

  test('replaces the native map after the screen was covered, on Android only', () => {
    renderStack();
    coverAndReturn();
    expect(mockOnNativeMount).toHaveBeenCalledTimes(Platform.select({ android: 2, ios: 1 }));
  });

  if (Platform.OS === 'android') {
    test('opens the replacement at the region that the user left', () => {
      const region = { latitude: 38, longitude: -9, latitudeDelta: 1, longitudeDelta: 1 };
      fireEvent(renderStack(), 'regionChangeComplete', region, { isGesture: true });
      coverAndReturn();
      expect(screen.getByLabelText('Map').props.initialRegion).toEqual(region);
    });

    test('defers an animation until the replacement is ready', () => {
      const ref = createRef();
      fireEvent(renderStack({ ref }), 'mapReady');
      coverAndReturn();
      ref.current.animateToRegion(EUROPE);
      expect(mockAnimateToRegion).not.toHaveBeenCalled();
    });
  }
});
