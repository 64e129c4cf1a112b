import sharp from 'sharp';

import { signMediaUpload } from '../../functions/src/media/callables';
import { listObjects, putObject } from '../../functions/src/media/objectStore';
import { deleteMedia, deleteUserMedia } from '../../functions/src/media/storedMedia';
import { runCallable } from '../support/callables';
import { TEST_VIDEO_LOCATION, writeTemporaryFile } from '../support/mediaFiles';
import { createMediaClient } from '../support/mediaStore';
import { MEDIA_STORES } from '../support/mediaStores';

jest.mock('@/services/common/callFunction', () => jest.requireActual('../support/mediaCallables'));

const fetchStatus = async (url, init) => (await fetch(url, init)).status;
const fetchBytes = async (url) => Buffer.from(await (await fetch(url)).arrayBuffer());
const listKeys = async (prefix) => (await listObjects(prefix)).objects.map(({ key }) => key);

describe.each(MEDIA_STORES)('media contract against %s', (_, settings) => {
  let client;
  beforeEach(async () => {
    Object.assign(process.env, settings);
    client = await createMediaClient();
  });

  async function signFourBytePut(mediaId = client.mediaStore.createId('private')) {
    const { urls } = await runCallable(signMediaUpload, client.user, {
      mediaId,
      display: { contentType: 'image/jpeg', sizeBytes: 4 },
      thumbnailSizeBytes: 4,
    });
    return urls.display;
  }

  const sendPut = (url, body, contentType = 'image/jpeg') =>
    fetchStatus(url, { method: 'PUT', body, headers: { 'content-type': contentType } });

  test('stores a rotated photo as an upright display copy and thumbnail', async () => {
    const original = await sharp({
      create: { width: 4000, height: 3000, channels: 3, background: 'teal' },
    })
      .withMetadata({ orientation: 6 })
      .jpeg()
      .toBuffer();
    const file = await client.mediaDevice.createPhoto({ uri: writeTemporaryFile(original) });
    const mediaId = client.mediaStore.createId('private');

    await client.mediaStore.upload({ ...file, mediaId });

    const readMetadata = async (variant) =>
      sharp(await fetchBytes(await client.mediaStore.url(mediaId, variant))).metadata();
    expect(await readMetadata('display')).toMatchObject({ width: 1200, height: 1600 });
    expect(await readMetadata('thumbnail')).toMatchObject({ width: 360, height: 480 });
  });

  test('stores a video without its location', async () => {
    const mediaId = client.mediaStore.createId('public');
    await client.mediaStore.upload({ ...(await client.mediaDevice.createVideo()), mediaId });

    const response = await fetch(await client.mediaStore.url(mediaId));
    const content = await response.text();
    expect(response.headers.get('content-type')).toBe('video/mp4');
    expect(content).toContain('frames');
    expect(content).not.toContain(TEST_VIDEO_LOCATION);
  });

  test('reports progress up to 1', async () => {
    const onProgress = jest.fn();
    const mediaId = client.mediaStore.createId('private');
    await client.mediaStore.upload(
      { ...(await client.mediaDevice.createPhoto()), mediaId },
      onProgress,
    );
    expect(onProgress).toHaveBeenLastCalledWith(1);
  });

  test('serves a byte range of a public object without a signature', async () => {
    const url = await client.mediaStore.url(await client.uploadPhoto('public'));
    const response = await fetch(url, { headers: { range: 'bytes=0-1' } });
    expect(response.status).toBe(206);
    expect([...new Uint8Array(await response.arrayBuffer())]).toEqual([0xff, 0xd8]);
  });

  test('refuses an unsigned GET of a private object', async () => {
    const mediaId = await client.uploadPhoto('private');
    expect(await fetchStatus(`${settings.MEDIA_BUCKET_URL}/${mediaId}`)).toBe(403);
  });

  test('refuses an unsigned listing', async () => {
    const url = `${settings.MEDIA_BUCKET_URL}/?list-type=2&prefix=public/`;
    expect(await fetchStatus(url)).toBe(403);
  });

  test('refuses an unsigned PUT', async () => {
    const url = await client.mediaStore.url(client.mediaStore.createId('public'));
    expect(await sendPut(url, 'four')).toBe(403);
  });

  test('accepts a PUT with the signed length and type', async () => {
    expect(await sendPut(await signFourBytePut(), 'four')).toBe(200);
  });

  test('refuses a PUT with another length', async () => {
    expect(await sendPut(await signFourBytePut(), 'seven!!')).toBe(403);
  });

  test('refuses a PUT with another type', async () => {
    expect(await sendPut(await signFourBytePut(), 'four', 'text/html')).toBe(403);
  });

  test("refuses a signed PUT that is redirected to another owner's key", async () => {
    const url = (await signFourBytePut()).replace(client.uid, 'otherUser');
    expect(await sendPut(url, 'four')).toBe(403);
  });

  test("signs no PUT for another owner's key", async () => {
    await expect(signFourBytePut(`private/otherUser/${'a'.repeat(32)}`)).rejects.toMatchObject({
      code: 'permission-denied',
    });
  });

  test('copies a private photo to a public id', async () => {
    const privateId = await client.uploadPhoto('private');
    const publicId = await client.mediaStore.copyToPublic(privateId);

    expect(await listKeys(`public/${client.uid}/`)).toEqual([publicId, `${publicId}_thumbnail`]);
    expect(await fetchBytes(await client.mediaStore.url(publicId))).toEqual(
      await fetchBytes(await client.mediaStore.url(privateId)),
    );
  });

  test('removes an object with its thumbnail', async () => {
    await client.mediaStore.remove(await client.uploadPhoto('private'));
    expect(await listKeys(`private/${client.uid}/`)).toEqual([]);
  });

  test('deletes a missing object without an error', async () => {
    await expect(deleteMedia(client.mediaStore.createId('private'))).resolves.toBeUndefined();
  });

  test('lists the objects after a cursor', async () => {
    const prefix = `private/${client.uid}/`;
    await Promise.all(
      ['a', 'b'].map((name) => putObject(prefix + name, Buffer.from('abc'), 'a/b')),
    );
    expect(await listObjects(prefix, `${prefix}a`)).toEqual({
      objects: [{ key: `${prefix}b`, sizeBytes: 3, lastModified: expect.any(Number) }],
      isTruncated: false,
    });
  });

  test("deletes all of one user's media and no other user's", async () => {
    const otherClient = await createMediaClient();
    const otherId = await otherClient.uploadPhoto('public');
    await Promise.all([client.uploadPhoto('public'), client.uploadPhoto('private')]);

    await deleteUserMedia(client.uid);

    expect(await listKeys(`public/${client.uid}/`)).toEqual([]);
    expect(await listKeys(`private/${client.uid}/`)).toEqual([]);
    expect(await listKeys(otherId)).toHaveLength(2);
  });
});
