import { useQuery } from '@tanstack/react-query';
import type { Trip } from '@wayleaf/domain';

import { useDependencies } from '@/hooks/common/useDependencies';
import { useStoredValue } from '@/hooks/common/useStoredValue';
import { createQueryKey } from '@/services/common/queryKeys';
import { fetchReviewSuggestions, type ReviewSuggestion } from '@/services/plans/tripReviews';

interface ReviewSuggestions {
  suggestions: ReviewSuggestion[];
  /** Call before offering the stops: more of their photos may have finished uploading. */
  refreshSuggestions: () => void;
  dismissSuggestions: () => void;
}

export function useReviewSuggestions(trip: Trip): ReviewSuggestions {
  const { backend } = useDependencies();
  const dismissal = useStoredValue<boolean>(`planReviewDismissed:${trip.id}`);
  const isOffered = trip.photoCount > 0 && !dismissal.isLoading && !dismissal.value;
  const { data = [], refetch } = useQuery({
    queryKey: createQueryKey('reviewSuggestions', { tripId: trip.id, updatedAt: trip.updatedAt }),
    queryFn: () => fetchReviewSuggestions(backend, trip),
    enabled: isOffered,
  });
  return {
    suggestions: isOffered ? data : [],
    refreshSuggestions: () => void refetch(),
    dismissSuggestions: () => dismissal.setValue(true),
  };
}
