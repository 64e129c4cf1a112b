import { useMutation, useQueryClient, type UseMutationResult } from '@tanstack/react-query';

import { playHaptic, showErrorToast, showToast } from '@/components/ui';
import { useDependencies } from '@/hooks/common/useDependencies';
import type { Backend } from '@/services/common/backend';

import { invalidateTripQueries } from './tripQueries';

export type TripWrite<Input> = UseMutationResult<void, Error, Input>;

interface TripWriteOptions<Input> {
  write: (backend: Backend, input: Input) => Promise<void>;
  getSuccessText: (input: Input) => string;
  /** The query resources that the write changes. Defaults to trips and photos. */
  resources?: string[];
  /** Runs even when the write has unmounted the caller. */
  onSuccess?: (input: Input) => void;
}

/** The invalidation and feedback that every edit of a trip or photo shares. */
export function useTripWrite<Input>(options: TripWriteOptions<Input>): TripWrite<Input> {
  const { backend } = useDependencies();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (input: Input) => options.write(backend, input),
    onSuccess(_, input) {
      playHaptic('success');
      showToast(options.getSuccessText(input));
      options.onSuccess?.(input);
    },
    onError: (error) => showErrorToast(error),
    // A write that timed out may still have been applied.
    onSettled: () => void invalidateTripQueries(queryClient, options.resources),
  });
}
