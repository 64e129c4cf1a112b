import { createTestLocation } from '../../../tests/support/device/location';
import { locateUser } from './locateUser';

afterEach(() => jest.useRealTimers());

test('returns the position after the prompt grants the permission', async () => {
  expect(await locateUser(createTestLocation())).toEqual({ lat: 38.7107, lng: -9.1421 });
});

test('shows no prompt when the permission is already granted', async () => {
  const location = createTestLocation();
  location.setPermission('granted');
  await locateUser(location);
  expect(location.requestPermission).not.toHaveBeenCalled();
});

test.each(['denied', 'blocked'])('rejects when the prompt returns %s', async (permission) => {
  const location = createTestLocation();
  location.requestPermission.mockResolvedValue(permission);
  await expect(locateUser(location)).rejects.toMatchObject({ code: 'location/refused' });
});

test('rejects when location services are off', async () => {
  const location = createTestLocation();
  location.hasServicesEnabled.mockResolvedValue(false);
  await expect(locateUser(location)).rejects.toMatchObject({ code: 'location/services-off' });
});

test('rejects when no fix arrives within 8 seconds', async () => {
  jest.useFakeTimers();
  const location = createTestLocation();
  location.getCoordinate.mockReturnValue(new Promise(() => {}));
  const result = locateUser(location).catch((error) => error);
  await jest.advanceTimersByTimeAsync(8000);
  expect(await result).toMatchObject({ code: 'location/no-fix' });
});
