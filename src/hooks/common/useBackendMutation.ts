import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import type { Backend } from '@/services/common/backend';

import { useDependencies } from './useDependencies';

/**
 * Runs a service call as a mutation. `onSuccess` also runs after the component has unmounted,
 * which signing in causes.
 */
export function useBackendMutation<Result, Input = void>(
  callService: (backend: Backend, input: Input) => Promise<Result>,
  onSuccess?: (result: Result, input: Input) => unknown,
): UseMutationResult<Result, Error, Input> {
  const { backend } = useDependencies();
  return useMutation({
    mutationFn: (input: Input) => callService(backend, input),
    onSuccess: (result, input) => onSuccess?.(result, input),
    // The input may be a password, which should not stay in the cache.
    gcTime: 0,
  });
}
