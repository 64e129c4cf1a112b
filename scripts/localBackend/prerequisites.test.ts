import { once } from 'node:events';
import { createServer } from 'node:net';

import { assertPortFree } from './prerequisites';

test('names the port and the service when the port is busy', async () => {
  const server = createServer().listen(0, '127.0.0.1');
  await once(server, 'listening');
  const { port } = server.address();

  await expect(assertPortFree('firestore', port)).rejects.toThrow(
    `Port ${port} (firestore) is busy: stop what is using it.`,
  );
  server.close();
});
