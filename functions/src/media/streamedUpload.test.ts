import { setImmediate } from 'node:timers/promises';

import { sendStoreRequest } from './objectStore';
import { PART_SIZE_BYTES, uploadObjectStream } from './streamedUpload';

jest.mock('./objectStore', () => ({ sendStoreRequest: jest.fn() }));

const RESULT_XML =
  '<InitiateMultipartUploadResult><UploadId>1</UploadId></InitiateMultipartUploadResult>' +
  '<CompleteMultipartUploadResult></CompleteMultipartUploadResult>';

/** `storePart` receives the part number, and the store responds when it resolves. */
function uploadSixParts(storePart) {
  sendStoreRequest.mockReset().mockImplementation(async (path, { method }) => {
    if (method === 'PUT') await storePart(Number(path.split('partNumber=')[1]));
    return new Response(RESULT_XML);
  });
  return uploadObjectStream('key', {}, async (output) => {
    const writer = output.getWriter();
    for (let index = 0; index < 6; index += 1) await writer.write(Buffer.alloc(PART_SIZE_BYTES));
  });
}

const getLastRequest = () => sendStoreRequest.mock.lastCall[1];

test('uploads four parts at a time', async () => {
  let activeCount = 0;
  let maxActiveCount = 0;
  await uploadSixParts(async () => {
    activeCount += 1;
    maxActiveCount = Math.max(maxActiveCount, activeCount);
    await setImmediate();
    activeCount -= 1;
  });
  expect(maxActiveCount).toBe(4);
});

test('lists the parts in order when the first finishes last', async () => {
  await uploadSixParts((partNumber) => partNumber === 1 && setImmediate());
  expect(getLastRequest().body.match(/\d/g).join('')).toBe('123456');
});

test.each([1, 6])('aborts the upload when part %i fails', async (failingPartNumber) => {
  const upload = uploadSixParts((partNumber) => {
    if (partNumber === failingPartNumber) throw new Error('The store failed.');
  });
  await expect(upload).rejects.toThrow('The store failed.');
  expect(getLastRequest().method).toBe('DELETE');
});
