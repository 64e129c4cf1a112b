import { useQuery } from '@tanstack/react-query';
import {
  proposeItineraryContract,
  type CallableInput,
  type ItineraryProposal,
} from '@wayleaf/domain';
import { useDebounce } from 'use-debounce';

import type { QueryLike } from '@/components/ui/QueryState';
import { useDependencies } from '@/hooks/common/useDependencies';
import { callFunction } from '@/services/common/callFunction';
import { createQueryKey } from '@/services/common/queryKeys';

const DEBOUNCE_MS = 350;

/** `data` always belongs to `request`. It is fetched once `request` has stopped changing. */
export function useItineraryProposal(
  request: CallableInput<typeof proposeItineraryContract>,
): QueryLike<ItineraryProposal> {
  const { backend } = useDependencies();
  const requestText = JSON.stringify(request);
  const [debouncedRequestText] = useDebounce(requestText, DEBOUNCE_MS);
  return useQuery({
    queryKey: createQueryKey('itineraryProposal', request),
    queryFn: () => callFunction(backend, proposeItineraryContract, request),
    enabled: request.interests.length > 0 && requestText === debouncedRequestText,
    refetchOnWindowFocus: false,
  });
}
