import type { ReactElement } from 'react';

import { Button, PagedListFooter } from '@/components/ui';
import type { PagedQuery } from '@/hooks/common/usePagedQuery';

/** Loads the next page of a list that does not scroll by itself. */
export function ShowMoreButton({ query }: { query: PagedQuery<unknown> }): ReactElement | null {
  if (query.isFetchingNextPage || query.isFetchNextPageError) {
    return <PagedListFooter query={query} />;
  }
  if (!query.hasNextPage) return null;
  return <Button label="Show more" variant="text" size="medium" onPress={query.loadNextPage} />;
}
