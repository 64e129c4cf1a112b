import { randomBytes } from 'node:crypto';

import { LOOPBACK_HOST } from '../../dev/environment';
import { startMediaServer } from '../../dev/fakes/mediaServer';
import { hasObject, signGetUrl } from '../../functions/src/media/objectStore';
import { PART_SIZE_BYTES, uploadObjectStream } from '../../functions/src/media/streamedUpload';
import { createTestId } from '../support/database';
import { readObjectBytes } from '../support/fixtures/storedObjects';
import { MEDIA_STORES } from '../support/mediaStores';

const HEADERS = {
  'content-type': 'application/zip',
  'content-disposition': 'attachment; filename="a.zip"',
};

// The fake keeps objects in memory, so these large ones go to an instance that ends with the file.
let fakeServer;
beforeAll(async () => {
  fakeServer = await startMediaServer({ host: LOOPBACK_HOST, port: 0 });
});
afterAll(() => fakeServer.close());

describe.each(MEDIA_STORES)('streamed upload to %s', (name, settings) => {
  let key;
  beforeEach(() => {
    const bucketUrl = new URL(settings.MEDIA_BUCKET_URL);
    if (name === 'the fake') bucketUrl.port = fakeServer.port;
    Object.assign(process.env, settings, { MEDIA_BUCKET_URL: bucketUrl.href });
    key = `private/${createTestId()}/archive`;
  });

  const uploadBytes = (bytes) =>
    uploadObjectStream(key, HEADERS, (output) => output.getWriter().write(bytes));

  test.each([
    ['less than one part', 100],
    ['exactly two parts', 2 * PART_SIZE_BYTES],
    ['one byte more than a part', PART_SIZE_BYTES + 1],
  ])('stores a body of %s', async (_, sizeBytes) => {
    const bytes = randomBytes(sizeBytes);
    expect(await uploadBytes(bytes)).toBe(sizeBytes);
    expect(bytes.equals(await readObjectBytes(key))).toBe(true);
  });

  test('serves a multipart object with its file name', async () => {
    await uploadBytes(Buffer.alloc(PART_SIZE_BYTES + 1));
    const response = await fetch(await signGetUrl(key));
    await response.body.cancel();
    expect(response.headers.get('content-disposition')).toBe('attachment; filename="a.zip"');
  });

  test('stores nothing when the body fails after its first part', async () => {
    const upload = uploadObjectStream(key, HEADERS, async (output) => {
      await output.getWriter().write(Buffer.alloc(PART_SIZE_BYTES + 1));
      throw new Error('The source failed.');
    });
    await expect(upload).rejects.toThrow('The source failed.');
    expect(await hasObject(key)).toBe(false);
  });
});
