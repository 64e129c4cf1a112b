import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useCallback } from 'react';

import { createQueryKey } from '@/services/common/queryKeys';

import { useAccount } from './useAccount';

interface StoredValue<Value> {
  /** Null when nothing is stored, and while loading. */
  value: Value | null;
  isLoading: boolean;
  /** Null removes the stored value. */
  setValue: (value: Value | null) => void;
}

/**
 * A JSON value in the account's on-device storage, such as a draft or a search history. Updates
 * render asynchronously, so keep a text field's value in form state and copy it here.
 */
export function useStoredValue<Value>(key: string): StoredValue<Value> {
  const { storage } = useAccount();
  const queryClient = useQueryClient();
  const { data, isPending } = useQuery({
    queryKey: createQueryKey('storedValue', { key }),
    queryFn: async (): Promise<Value | null> => JSON.parse((await storage.getItem(key)) ?? 'null'),
    staleTime: Infinity,
  });
  const setValue = useCallback(
    (value: Value | null) => {
      queryClient.setQueryData(createQueryKey('storedValue', { key }), value);
      void (value === null ? storage.removeItem(key) : storage.setItem(key, JSON.stringify(value)));
    },
    [key, queryClient, storage],
  );
  return { value: data ?? null, isLoading: isPending, setValue };
}
