import { createServer } from 'node:http';
import { setImmediate } from 'node:timers/promises';
import { setFlagsFromString } from 'node:v8';
import { runInNewContext } from 'node:vm';

import { openObject } from './objectStore';

setFlagsFromString('--expose-gc');
const collectGarbage = runInNewContext('gc');

const server = createServer((_, response) => response.end('photo'));

beforeAll(async () => {
  await new Promise((resolve) => server.listen(0, '127.0.0.1', resolve));
  Object.assign(process.env, {
    MEDIA_BUCKET_URL: `http://127.0.0.1:${server.address().port}/bucket`,
    MEDIA_REGION: 'region',
    MEDIA_ACCESS_KEY_ID: 'key',
    MEDIA_SECRET_ACCESS_KEY: 'secret',
  });
});
afterAll(() => new Promise((resolve) => server.close(resolve)));

test('keeps the body of an opened object readable after a garbage collection', async () => {
  const { body } = await openObject('photo');
  // Finalizers run in a later task than the collection.
  for (let cycle = 0; cycle < 3; cycle += 1) {
    await setImmediate();
    collectGarbage();
  }
  expect(await new Response(body).text()).toBe('photo');
});
