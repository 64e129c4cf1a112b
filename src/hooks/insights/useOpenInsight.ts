import { useNavigation } from '@react-navigation/native';
import { useQueryClient } from '@tanstack/react-query';
import type { Insight } from '@wayleaf/domain';

import { getInsightQueryKey } from './insightQueries';

/** Opens the detail screen with the list's copy, so that it shows at once and works offline. */
export function useOpenInsight(): (insight: Insight) => void {
  const navigation = useNavigation();
  const queryClient = useQueryClient();
  return (insight) => {
    queryClient.setQueryData(getInsightQueryKey(insight.id), insight);
    navigation.navigate('InsightDetail', { insightId: insight.id });
  };
}
