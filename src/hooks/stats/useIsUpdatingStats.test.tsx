import { act, renderHook } from '@testing-library/react-native';

import { useIsUpdatingStats } from './useIsUpdatingStats';
import { useStats } from './useStats';

jest.mock('@/hooks/common/useAccount', () => ({ useAccount: () => ({ uid: 'owner' }) }));
jest.mock('@/hooks/common/useDependencies', () => ({ useDependencies: () => ({}) }));
jest.mock('@/hooks/common/usePagedQuery', () => ({
  usePagedQuery: () => ({ data: [{ photoCount: 4 }] }),
}));
jest.mock('@/hooks/trips/tripQueries', () => ({ getTripsQueryOptions: () => ({}) }));
jest.mock('./useStats', () => ({ useStats: jest.fn() }));

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

function renderUpdatingState({ userId = 'owner', tripCount = 0, photoCount = 0 } = {}) {
  jest.mocked(useStats).mockReturnValue({ data: { totals: { tripCount, photoCount } } });
  return renderHook(() => useIsUpdatingStats(userId)).result;
}

describe('the updating state of stats', () => {
  test('is on while a trip is not counted', () => {
    expect(renderUpdatingState().current).toBe(true);
  });

  test('is off when all trips and photos are counted', () => {
    expect(renderUpdatingState({ tripCount: 1, photoCount: 4 }).current).toBe(false);
  });

  test("is off for another user's stats", () => {
    expect(renderUpdatingState({ userId: 'other' }).current).toBe(false);
  });

  test('times out after a minute', () => {
    const result = renderUpdatingState();
    act(() => jest.advanceTimersByTime(60_000));
    expect(result.current).toBe(false);
  });
});
