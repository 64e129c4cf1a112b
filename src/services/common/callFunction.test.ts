import { deleteAccountContract } from '@wayleaf/domain';
import { initializeApp } from 'firebase/app';
import { getFunctions } from 'firebase/functions';

import { callFunction } from './callFunction';
import { getErrorText } from './errors';

const functions = getFunctions(initializeApp({ projectId: 'demo-call-function' }));

const fetchErrorText = () =>
  callFunction({ functions }, deleteAccountContract, {}).catch(getErrorText);

afterEach(() => jest.restoreAllMocks());

test('reports a network failure as offline', async () => {
  jest.spyOn(globalThis, 'fetch').mockRejectedValue(new TypeError('Network request failed'));
  expect(await fetchErrorText()).toBe("You're offline");
});

test("does not report a function's own failure as offline", async () => {
  const body = { error: { status: 'INTERNAL', message: 'INTERNAL' } };
  jest.spyOn(globalThis, 'fetch').mockResolvedValue(Response.json(body, { status: 500 }));
  expect(await fetchErrorText()).toBe('Something went wrong. Please try again.');
});
