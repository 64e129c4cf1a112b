import { setImmediate } from 'node:timers/promises';

import { runChangeHandlers } from './changeHandlers';

test("throws a handler's error only after the other handlers have finished", async () => {
  const finishHandler = jest.fn();
  const handlers = [
    () => Promise.reject(new Error('contention')),
    () => setImmediate().then(finishHandler),
  ];

  await expect(runChangeHandlers({}, handlers)).rejects.toThrow('contention');

  expect(finishHandler).toHaveBeenCalled();
});
