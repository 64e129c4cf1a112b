import { InfiniteQueryObserver, onlineManager } from '@tanstack/react-query';
import { DAY_MS } from '@wayleaf/domain';

import { createMemoryStorage } from '../../../tests/support/memoryStorage';
import { waitUntil } from '../../../tests/support/waitUntil';
import { AppError } from './errors';
import { getMirror } from './mirror';
import { createMirrorStorage, MAX_ROW_LENGTH } from './mirrorStorage';
import { appendRemainingItems, getAllItemsKey, toPagedData } from './pagedData';
import { createQueryClient } from './queryClient';
import { createQueryKey, MIRRORED } from './queryKeys';

const KEY = createQueryKey('trips');
const toItems = (ids) => [...ids].map((id) => ({ id }));
const toPage = (ids) => ({ items: toItems(ids), nextCursor: ids.at(-1) });
const joinIds = (data) => data.pages.flatMap(({ items }) => items.map(({ id }) => id)).join('');
const rejectWith = (code) => () => Promise.reject(new AppError(code, code));

let storage;
let mirror;
let queryClient;
beforeEach(() => {
  storage = createMemoryStorage();
  mirror = getMirror(storage);
  queryClient = createQueryClient(storage);
  onlineManager.setOnline(true);
});
afterEach(() => {
  queryClient.clear();
  jest.restoreAllMocks();
});

describe('rows', () => {
  test('stores a 9 MB entry in rows below 2 MB', async () => {
    const text = '東'.repeat(3_000_000);
    await mirror.writeData(KEY, text, '1');

    const rowSizes = [...storage.rows.values()].map((row) => Buffer.byteLength(row));
    expect(Math.max(...rowSizes)).toBe(1_500_000);
    expect((await mirror.readData(KEY)) === text).toBe(true);
  });

  test('keeps a surrogate pair in one row', async () => {
    await createMirrorStorage(storage).setItem('key', `${'a'.repeat(MAX_ROW_LENGTH - 1)}🌍`);
    expect(storage.rows.get('mirrorRow:1:key')).toBe('🌍');
  });

  test('leaves no row of an entry that shrank and was removed', async () => {
    await mirror.writeData(KEY, 'a'.repeat(3 * MAX_ROW_LENGTH), '1');
    await mirror.writeData(KEY, 'a', '2');
    await mirror.removeEntry(KEY);
    expect(storage.rows.size).toBe(0);
  });
});

describe('eviction', () => {
  async function writeLargeEntries(names) {
    let time = 0;
    jest.spyOn(Date, 'now').mockImplementation(() => ++time);
    for (const name of names) await mirror.writeData([name], 'a'.repeat(4_000_000), '1');
  }
  const listNames = async () => (await mirror.listQueryKeys()).flat().sort();

  test('removes the least recently used entry above the bound', async () => {
    await writeLargeEntries(['first', 'second', 'third']);
    await mirror.readData(['first']);
    await mirror.evictEntries(() => false);
    expect(await listNames()).toEqual(['first', 'third']);
  });

  test('neither removes nor counts a pinned entry', async () => {
    await writeLargeEntries(['first', 'second', 'third']);
    await mirror.evictEntries(([name]) => name === 'first');
    expect(await listNames()).toEqual(['first', 'second', 'third']);
  });

  test('removes the entries of another version', async () => {
    await createMirrorStorage(storage).setItem('v0-["trips"]', '{}');
    await mirror.evictEntries(() => true);
    expect(storage.rows.size).toBe(0);
  });
});

test('restores an entry a week after it was written', async () => {
  await mirror.writeData(KEY, 'stored');
  jest.spyOn(Date, 'now').mockReturnValue(Date.now() + 7 * DAY_MS);
  expect(await mirror.readData(KEY)).toBe('stored');
});

describe('a failed refetch', () => {
  async function restoreAndFail(code) {
    await mirror.writeData(KEY, 'stored', '1');
    await queryClient.prefetchQuery({ queryKey: KEY, queryFn: rejectWith(code), meta: MIRRORED });
    await waitUntil(() => expect(queryClient.getQueryState(KEY).status).toBe('error'));
    return [queryClient.getQueryData(KEY), await mirror.readData(KEY)];
  }

  test('erases data that the server refuses from the cache and the mirror', async () => {
    expect(await restoreAndFail('permission-denied')).toEqual([undefined, undefined]);
  });

  test.each(['offline', 'timeout', 'functions/internal'])('keeps data after %s', async (code) => {
    expect(await restoreAndFail(code)).toEqual(['stored', 'stored']);
  });
});

describe('paged queries', () => {
  test('completes a list from the synced items when the server does not answer', async () => {
    await mirror.writeData(KEY, toPagedData(toPage('ab')), '1');
    await mirror.writeData(getAllItemsKey(KEY), toItems('abcde'), '1');
    const observer = new InfiniteQueryObserver(queryClient, {
      queryKey: KEY,
      queryFn: rejectWith('timeout'),
      initialPageParam: null,
      getNextPageParam: ({ nextCursor }) => nextCursor,
      meta: MIRRORED,
    });
    const unsubscribe = observer.subscribe(() => undefined);

    await waitUntil(() => expect(joinIds(observer.getCurrentResult().data)).toBe('abcde'));
    expect(observer.getCurrentResult()).toMatchObject({ hasNextPage: false, isError: true });
    unsubscribe();
  });

  test('neither skips nor revives an item when the loaded page is newer', () => {
    expect(joinIds(appendRemainingItems(toPagedData(toPage('xyb')), toItems('abcd')))).toBe(
      'xybcd',
    );
  });

  test.each([
    [true, 'ab'],
    [false, 'abcd'],
  ])('with isOnline=%s restores the items %s', async (isOnline, expectedIds) => {
    const data = { pages: [toPage('ab'), toPage('cd')], pageParams: [null, 'b'] };
    await mirror.writeData(KEY, data, '1');
    onlineManager.setOnline(isOnline);
    expect(joinIds(await mirror.readData(KEY))).toBe(expectedIds);
  });
});
