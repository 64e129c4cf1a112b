import {
  getCurrentPositionAsync,
  getForegroundPermissionsAsync,
  getLastKnownPositionAsync,
} from 'expo-location';

import { phoneLocation } from './location';

jest.mock('react-native', () => ({ Linking: {} }));
jest.mock('expo-location', () => ({
  Accuracy: { High: 4 },
  getCurrentPositionAsync: jest.fn(),
  getForegroundPermissionsAsync: jest.fn(),
  getLastKnownPositionAsync: jest.fn(),
}));

const createFix = (latitude, longitude) => ({
  coords: { latitude, longitude, accuracy: 12, altitude: null, heading: null, speed: null },
  timestamp: 1_777_000_000_000,
});

test.each([
  ['undetermined', true, 'undetermined'],
  ['granted', true, 'granted'],
  ['denied', true, 'denied'],
  ['denied', false, 'blocked'],
])('maps status=%s with canAskAgain=%s to %s', async (status, canAskAgain, expected) => {
  getForegroundPermissionsAsync.mockResolvedValue({ status, canAskAgain, expires: 'never' });
  expect(await phoneLocation.getPermission()).toBe(expected);
});

test('returns a recent fix without waiting for a new one', async () => {
  getLastKnownPositionAsync.mockResolvedValue(createFix(38.71, -9.14));
  getCurrentPositionAsync.mockReturnValue(new Promise(() => {}));
  expect(await phoneLocation.getCoordinate()).toEqual({ lat: 38.71, lng: -9.14 });
});

test('requests a new fix when there is no recent one', async () => {
  getLastKnownPositionAsync.mockResolvedValue(null);
  getCurrentPositionAsync.mockResolvedValue(createFix(41.89, 12.51));
  expect(await phoneLocation.getCoordinate()).toEqual({ lat: 41.89, lng: 12.51 });
});
