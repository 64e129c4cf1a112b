import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { EmptyState, QueryState } from '@/components/ui';
import { useInsightSearch } from '@/hooks/insights/useInsightSearch';

import { InsightRow } from './InsightRow';

export function InsightResults({ query }: { query: string }): ReactElement {
  const navigation = useNavigation();
  return (
    <QueryState
      query={useInsightSearch(query)}
      empty={
        <EmptyState
          icon="search-outline"
          title="No insights found"
          message="Try another word, or be the first to post about it."
          action={{
            label: 'Post an insight',
            onPress: () => navigation.navigate('ComposeInsight'),
          }}
        />
      }
    >
      {(insights) =>
        insights.map((insight) => (
          <InsightRow key={insight.id} insight={insight} className="mx-4 mt-3" />
        ))
      }
    </QueryState>
  );
}
