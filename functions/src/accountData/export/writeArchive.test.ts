import { setImmediate } from 'node:timers/promises';

import { TextWriter, Uint8ArrayReader, ZipReader } from '@zip.js/zip.js';

import { openObject } from '../../media/objectStore';
import { fetchExportRecords } from './exportRecords';
import { writeArchive } from './writeArchive';

jest.mock('../../media/objectStore', () => ({ openObject: jest.fn() }));
jest.mock('../userRecords', () => ({ OWN_RECORDS: { photos: null } }));
jest.mock('./exportRecords', () => ({
  fetchExportProfile: async () => ({}),
  fetchExportRecords: jest.fn(),
}));

const MEDIA_IDS = Array.from({ length: 40 }, (_, index) => {
  return `private/owner/${String(index).padStart(32, '0')}`;
});

/** The content of each object is its own id. */
function createObject(mediaId) {
  const body = new Blob([mediaId]).stream();
  return { body, sizeBytes: mediaId.length, contentType: 'image/jpeg' };
}

async function createArchive() {
  const chunks = [];
  const output = new WritableStream({ write: (chunk) => void chunks.push(chunk) });
  await writeArchive('owner', output, async () => {});
  return new Uint8Array(Buffer.concat(chunks));
}

beforeEach(() => {
  fetchExportRecords.mockResolvedValue(MEDIA_IDS.map((mediaId) => ({ mediaId })));
  openObject.mockReset().mockImplementation(async (mediaId) => createObject(mediaId));
});

test('stores each object under its own name', async () => {
  const reader = new Uint8ArrayReader(await createArchive());
  const entries = await new ZipReader(reader, { useWebWorkers: false }).getEntries();
  const files = [];
  for (const entry of entries.filter(({ filename }) => filename.startsWith('media/'))) {
    files.push([entry.filename, await entry.getData(new TextWriter())]);
  }
  expect(files).toEqual(MEDIA_IDS.map((id) => [`media/${id.replace('owner/', '')}.jpg`, id]));
});

test('downloads 16 objects at a time', async () => {
  const startedCount = await new Promise((resolve) => {
    openObject.mockImplementationOnce(async () => {
      await setImmediate();
      resolve(openObject.mock.calls.length);
      return new Promise(() => {});
    });
    void createArchive();
  });
  expect(startedCount).toBe(16);
});

test('rejects when a download fails before its turn', async () => {
  openObject.mockImplementation(async (mediaId) => {
    if (mediaId === MEDIA_IDS[10]) throw new Error('The store failed.');
    return createObject(mediaId);
  });
  await expect(createArchive()).rejects.toThrow('The store failed.');
});
