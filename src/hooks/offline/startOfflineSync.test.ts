import { focusManager, MutationObserver, onlineManager, QueryClient } from '@tanstack/react-query';

import { startOfflineSync } from './startOfflineSync';
import { syncMirror } from './syncMirror';

jest.mock('./syncMirror', () => ({ syncMirror: jest.fn() }));

let queryClient;
let stopSync;

beforeEach(async () => {
  jest.useFakeTimers();
  syncMirror.mockResolvedValue();
  onlineManager.setOnline(true);
  queryClient = new QueryClient();
  stopSync = startOfflineSync({ queryClient });
  await jest.advanceTimersByTimeAsync(3000);
});

afterEach(() => {
  stopSync();
  queryClient.clear();
  syncMirror.mockReset();
  jest.useRealTimers();
});

const saveEdit = () => new MutationObserver(queryClient, { mutationFn: async () => {} }).mutate();

async function countSyncsWithin(durationMs) {
  syncMirror.mockClear();
  await jest.advanceTimersByTimeAsync(durationMs);
  return syncMirror.mock.calls.length;
}

test('syncs once after start-up', async () => {
  await jest.advanceTimersByTimeAsync(600_000);
  expect(syncMirror).toHaveBeenCalledTimes(1);
});

test('syncs 3 s after a reconnection', async () => {
  onlineManager.setOnline(false);
  onlineManager.setOnline(true);
  expect(await countSyncsWithin(3000)).toBe(1);
});

test('syncs 3 s after a return to the app', async () => {
  focusManager.setFocused(false);
  focusManager.setFocused(true);
  expect(await countSyncsWithin(3000)).toBe(1);
});

test('syncs a series of edits once, 15 s after the last', async () => {
  await saveEdit();
  expect(await countSyncsWithin(10_000)).toBe(0);
  await saveEdit();
  expect(await countSyncsWithin(14_999)).toBe(0);
  expect(await countSyncsWithin(1)).toBe(1);
});

test('does not sync while offline', async () => {
  await saveEdit();
  onlineManager.setOnline(false);
  expect(await countSyncsWithin(600_000)).toBe(0);
});

test('repeats a failed sync after a minute', async () => {
  syncMirror.mockRejectedValueOnce(new Error('The server is unreachable.'));
  await saveEdit();
  await jest.advanceTimersByTimeAsync(15_000);
  expect(await countSyncsWithin(60_000)).toBe(1);
});

test('does not sync after it is stopped', async () => {
  await saveEdit();
  stopSync();
  expect(await countSyncsWithin(600_000)).toBe(0);
});
