import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { findDocuments } from '../database';
import { createTestDevice } from '../device';
import { createTestPhotoFile } from '../mediaFiles';
import { navigate, press, renderApp } from '../renderApp';
import { createTestUser } from '../users';

let photoUri;
beforeAll(async () => {
  photoUri = (await createTestPhotoFile()).uri;
});

export function buildLibraryPhoto(day, hour, city, fields = {}) {
  const localDateTime = `2026-05-${String(day).padStart(2, '0')}T${hour}:00:00`;
  const coordinate = city && { lat: city.lat, lng: city.lng };
  return {
    id: localDateTime,
    uri: photoUri,
    fileName: `IMG_${day}_${hour}.jpg`,
    localDateTime,
    coordinate,
    ...fields,
  };
}

export async function openAppWithLibrary(libraryPhotos, access = 'full') {
  const user = await createTestUser();
  const device = createTestDevice();
  device.photoLibrary.setLibrary([...libraryPhotos].reverse(), access);
  await renderApp({ user, device });
  return { user, device };
}

export async function importPhotos(photos, params) {
  await navigate('ImportPhotos', params);
  for (const { fileName } of photos) fireEvent.press(await screen.findByLabelText(fileName));
  await press(/^Import \d+ photo/);
  await screen.findByText('Review trips');
}

export async function saveReview(label) {
  await press(label);
  await waitFor(() => expect(screen.queryByText('Review trips')).not.toBeOnTheScreen());
}

export const findTrips = (user) => findDocuments('trips', { ownerId: user.id });
