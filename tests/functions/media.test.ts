import { DAILY_UPLOAD_QUOTA } from '@wayleaf/domain';

import { getErrorText } from '@/services/common/errors';
import { resolveImageSource } from '@/services/media/imageSource';
import { syncOfflineThumbnails } from '@/services/media/offlineThumbnails';

import { setMediaFault } from '../../dev/fakes/mediaFaults';
import { enforceRateLimit } from '../../functions/src/common/rateLimit';
import { signMediaUpload } from '../../functions/src/media/callables';
import {
  deleteObject,
  hasObject,
  listObjects,
  putObject,
} from '../../functions/src/media/objectStore';
import { sweepMediaPage } from '../../functions/src/media/sweep';
import { runCallable } from '../support/callables';
import { createTestId, removeDocument, writeDocument } from '../support/database';
import { buildPhoto, seedPhoto, seedTrip } from '../support/fixtures/trips';
import { callFunction } from '../support/mediaCallables';
import { writeTemporaryFile } from '../support/mediaFiles';
import { createMediaClient } from '../support/mediaStore';
import { waitUntil } from '../support/waitUntil';

jest.mock('@/services/common/callFunction', () => jest.requireActual('../support/mediaCallables'));

const DAY_MS = 24 * 60 * 60 * 1000;
const DENIED = { code: 'permission-denied' };

let owner;
beforeEach(async () => {
  owner = await createMediaClient();
  callFunction.mockClear();
});

describe('signed URLs', () => {
  let viewer;
  beforeAll(async () => {
    viewer = await createMediaClient();
  });

  async function seedTripPhoto(tripFields) {
    const { trip, photos } = await seedTrip(owner.uid, tripFields, [{}]);
    return { trip, mediaId: photos[0].mediaId };
  }

  test('are signed for a photo of a public trip', async () => {
    const { mediaId } = await seedTripPhoto({ visibility: 'public' });
    expect(await viewer.mediaStore.url(mediaId)).toContain('X-Amz-Expires=600');
  });

  test('are refused for a photo of a private trip', async () => {
    const { mediaId } = await seedTripPhoto({ visibility: 'private' });
    await expect(viewer.mediaStore.url(mediaId, 'thumbnail')).rejects.toMatchObject(DENIED);
  });

  test('are refused after a public trip turns private', async () => {
    const { trip, mediaId } = await seedTripPhoto({ visibility: 'public' });
    await viewer.mediaStore.url(mediaId);
    await writeDocument(`trips/${trip.id}`, { visibility: 'private' });
    await expect(viewer.mediaStore.url(mediaId)).rejects.toMatchObject(DENIED);
  });

  test('are refused for a trip that a moderator hid', async () => {
    const { mediaId } = await seedTripPhoto({ visibility: 'public', moderationStatus: 'hidden' });
    await expect(viewer.mediaStore.url(mediaId)).rejects.toMatchObject(DENIED);
  });

  test('are refused when the owner is suspended', async () => {
    const { mediaId } = await seedTripPhoto({ visibility: 'public' });
    await writeDocument(`users/${owner.uid}`, { status: 'suspended' });
    await expect(viewer.mediaStore.url(mediaId)).rejects.toMatchObject(DENIED);
  });

  test("are refused when another user's public trip has the photo's trip id", async () => {
    const { trip } = await seedTrip(viewer.uid, { visibility: 'public' });
    const photo = buildPhoto(owner.uid, { tripId: trip.id });
    await seedPhoto(photo);
    await expect(viewer.mediaStore.url(photo.mediaId)).rejects.toMatchObject(DENIED);
  });

  test('are refused for an unassigned photo', async () => {
    const photo = buildPhoto(owner.uid);
    await seedPhoto(photo);
    await expect(viewer.mediaStore.url(photo.mediaId)).rejects.toMatchObject(DENIED);
  });

  test('are signed for 100 photos in one request', async () => {
    const mediaIds = Array.from({ length: 100 }, () => owner.mediaStore.createId('private'));
    await Promise.all(mediaIds.map((mediaId) => owner.mediaStore.url(mediaId, 'thumbnail')));
    expect(callFunction).toHaveBeenCalledTimes(1);
  });
});

describe('upload errors', () => {
  async function getUploadErrorText(fields) {
    const file = await owner.mediaDevice.createPhoto(fields);
    const mediaId = owner.mediaStore.createId('private');
    return owner.mediaStore.upload({ ...file, mediaId }).catch(getErrorText);
  }

  test('name an oversized file before any request', async () => {
    expect(await getUploadErrorText({ name: 'pano.jpg', sizeBytes: 26 * 1024 ** 2 })).toBe(
      'pano.jpg is too large. Photos can be up to 25 MB.',
    );
    expect(callFunction).not.toHaveBeenCalled();
  });

  test('name an unreadable file', async () => {
    const fields = { name: 'notes.jpg', uri: writeTemporaryFile('not an image') };
    expect(await getUploadErrorText(fields)).toMatch(/^notes\.jpg couldn't be read/);
  });

  test('report a refusal by the store', async () => {
    await setMediaFault({ uid: owner.uid, isRefusing: true });
    expect(await getUploadErrorText()).toBe("The upload wasn't accepted. Please try again later.");
  });

  test('report the daily quota', async () => {
    await enforceRateLimit(owner.uid, 'uploadBytes', DAILY_UPLOAD_QUOTA, 5 * 1024 ** 3);
    expect(await getUploadErrorText()).toBe(
      "You've reached today's upload limit. Try again tomorrow.",
    );
  });

  test('count a copy against the daily quota', async () => {
    const mediaId = owner.mediaStore.createId('private');
    await putObject(mediaId, Buffer.from('photo'), 'image/jpeg');
    await enforceRateLimit(owner.uid, 'uploadBytes', DAILY_UPLOAD_QUOTA, 5 * 1024 ** 3);
    await expect(owner.mediaStore.copyToPublic(mediaId)).rejects.toThrow('uploadBytes exceeded');
  });

  test('refuse to copy an object above the size of a photo', async () => {
    const mediaId = owner.mediaStore.createId('private');
    await putObject(mediaId, Buffer.alloc(25 * 1024 ** 2 + 1), 'application/zip');
    await expect(owner.mediaStore.copyToPublic(mediaId)).rejects.toThrow('sizeBytes=26214401');
    await deleteObject(mediaId);
  });

  test.each([
    ['image/jpeg', 25 * 1024 ** 2 + 1],
    ['video/mp4', 100 * 1024 ** 2 + 1],
    ['text/html', 10],
  ])('refuse to sign %s of %d bytes', async (contentType, sizeBytes) => {
    const mediaId = owner.mediaStore.createId('public');
    const request = { mediaId, display: { contentType, sizeBytes }, thumbnailSizeBytes: 10 };
    await expect(runCallable(signMediaUpload, owner.user, request)).rejects.toMatchObject({
      code: 'invalid-argument',
    });
  });
});

describe('removal', () => {
  const waitUntilRemoved = (mediaId) =>
    waitUntil(async () => expect((await listObjects(mediaId)).objects).toEqual([]));

  test("deletes a deleted photo's media", async () => {
    const photo = buildPhoto(owner.uid, { mediaId: await owner.uploadPhoto('private') });
    await seedPhoto(photo);
    await removeDocument(`photos/${photo.id}`);
    await waitUntilRemoved(photo.mediaId);
  });

  test('deletes a replaced avatar and keeps the new one', async () => {
    const [firstId, secondId] = await Promise.all(['public', 'public'].map(owner.uploadPhoto));
    await writeDocument(`users/${owner.uid}`, { avatarMediaId: firstId });
    await writeDocument(`users/${owner.uid}`, { avatarMediaId: secondId });
    await waitUntilRemoved(firstId);
    expect(await hasObject(secondId)).toBe(true);
  });

  test('is refused for media that a document refers to', async () => {
    const mediaId = await owner.uploadPhoto('private');
    await seedPhoto(buildPhoto(owner.uid, { mediaId }));
    await expect(owner.mediaStore.remove(mediaId)).rejects.toMatchObject({
      code: 'failed-precondition',
    });
  });

  test.each(['remove', 'copyToPublic'])(
    "%s is refused for another user's media",
    async (method) => {
      const otherUser = await createMediaClient();
      const mediaId = await owner.uploadPhoto('private');
      await expect(otherUser.mediaStore[method](mediaId)).rejects.toMatchObject(DENIED);
    },
  );
});

describe('sweep', () => {
  async function sweepAfterDays(dayCount) {
    const now = Date.now() + dayCount * DAY_MS;
    const prefixes = [`public/${owner.uid}/`, `private/${owner.uid}/`];
    await Promise.all(prefixes.map((prefix) => sweepMediaPage({ prefix, now })));
    const pages = await Promise.all(prefixes.map((prefix) => listObjects(prefix)));
    return pages.flatMap(({ objects }) => objects).length;
  }

  test('keeps unreferenced media for 7 days', async () => {
    await owner.uploadPhoto('public');
    await sweepAfterDays(0);
    expect(await sweepAfterDays(6.9)).toBe(2);
  });

  test('deletes unreferenced media after 7 days', async () => {
    await Promise.all(['public', 'private'].map(owner.uploadPhoto));
    await sweepAfterDays(0);
    expect(await sweepAfterDays(7.1)).toBe(0);
  });

  test('counts the 7 days from the last reference', async () => {
    const mediaId = await owner.uploadPhoto('public');
    const insightPath = `insights/${createTestId()}`;
    await sweepAfterDays(0);
    await writeDocument(insightPath, {
      authorId: owner.uid,
      status: 'hidden',
      mediaIds: [mediaId],
    });
    await sweepAfterDays(10);
    await writeDocument(insightPath, { mediaIds: [] });

    expect(await sweepAfterDays(11)).toBe(2);
    expect(await sweepAfterDays(17.9)).toBe(2);
    expect(await sweepAfterDays(18.1)).toBe(0);
  });

  test('keeps marked media that was uploaded again within 7 days', async () => {
    await owner.uploadPhoto('public');
    await sweepAfterDays(-10);
    expect(await sweepAfterDays(1)).toBe(2);
  });

  test('keeps the media of photos, avatars and insights', async () => {
    const [photoId, avatarMediaId, insightMediaId] = await Promise.all(
      ['private', 'public', 'public'].map(owner.uploadPhoto),
    );
    await seedPhoto(buildPhoto(owner.uid, { mediaId: photoId }));
    await writeDocument(`users/${owner.uid}`, { avatarMediaId });
    await writeDocument(`insights/${createTestId()}`, {
      authorId: owner.uid,
      status: 'hidden',
      mediaIds: [insightMediaId],
    });
    await sweepAfterDays(0);
    expect(await sweepAfterDays(30)).toBe(6);
  });
});

describe('offline thumbnails', () => {
  test('resolve to a local file without a request', async () => {
    const mediaId = await owner.uploadPhoto('private');
    await syncOfflineThumbnails(owner, [mediaId]);
    callFunction.mockClear();

    expect((await resolveImageSource(owner, mediaId, 'thumbnail')).uri).toMatch(/^file:/);
    expect(callFunction).not.toHaveBeenCalled();
  });

  test('stand in for the display copy when the server is unreachable', async () => {
    const mediaId = await owner.uploadPhoto('private');
    await syncOfflineThumbnails(owner, [mediaId]);
    callFunction.mockRejectedValueOnce({ code: 'timeout' });

    expect(await resolveImageSource(owner, mediaId, 'display')).toMatchObject({
      isFallback: true,
    });
  });

  test('are deleted when a later sync omits them', async () => {
    await syncOfflineThumbnails(owner, [await owner.uploadPhoto('private')]);
    await syncOfflineThumbnails(owner, []);
    expect(await owner.mediaDevice.listDirectory(`${owner.uid}/thumbnails`)).toEqual([]);
  });

  test('are downloaded also when one of them is missing', async () => {
    const mediaIds = [owner.mediaStore.createId('private'), await owner.uploadPhoto('private')];
    await syncOfflineThumbnails(owner, mediaIds);
    expect(await owner.mediaDevice.listDirectory(`${owner.uid}/thumbnails`)).toHaveLength(1);
  });
});
