import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { PagedQuery } from '@/hooks/common/usePagedQuery';
import { getErrorText } from '@/services/common/errors';

import { Button } from './Button';
import { Spinner } from './Spinner';
import { Text } from './Text';

export function PagedListFooter({ query }: { query: PagedQuery<unknown> }): ReactElement | null {
  if (query.isFetchingNextPage) return <Spinner label="Loading more" className="py-6" />;
  if (!query.isFetchNextPageError) return null;
  return (
    <View className="items-center gap-2 p-4">
      <Text variant="secondary" tone="muted" className="text-center">
        {getErrorText(query.error)}
      </Text>
      <Button
        label="Load more"
        icon="refresh"
        variant="tinted"
        size="medium"
        onPress={query.loadNextPage}
      />
    </View>
  );
}
