import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import { useEffect, type ReactElement, type ReactNode, type Ref } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { PagedQuery } from '@/hooks/common/usePagedQuery';
import { useHeroScrollHandler } from '@/hooks/ui/useHeroScrollHandler';
import { usePullToRefresh } from '@/hooks/ui/usePullToRefresh';

import { PagedListFooter } from './PagedListFooter';
import { QueryState, type QueryStateOptions } from './QueryState';
import { StaleDataBanner } from './StaleDataBanner';

type PagedListProps<Item> = QueryStateOptions &
  Omit<FlashListProps<Item>, 'data' | 'onRefresh'> & {
    header?: ReactNode;
    footer?: ReactNode;
    /** Space between rows, in dp. */
    gap?: number;
    /** Adds side padding to the rows, but not to `header`. */
    isPadded?: boolean;
    /** Runs with the query's refetch on a pull. */
    onRefresh?: () => unknown;
    ref?: Ref<FlashListRef<Item>>;
  } & (
    | { query: PagedQuery<Item>; items?: undefined }
    // `items` replaces the query's rows, for a filtered or regrouped list.
    | { query: PagedQuery<unknown>; items: readonly Item[] | undefined }
  );

export function PagedList<Item extends { id: string }>({
  query,
  items,
  renderItem,
  header,
  footer,
  skeleton,
  empty,
  hasBanner = true,
  offlineMessage,
  gap = 0,
  isPadded = false,
  onRefresh,
  ...listProps
}: PagedListProps<Item>): ReactElement {
  const { bottom } = useSafeAreaInsets();
  const onScroll = useHeroScrollHandler();
  const pullToRefresh = usePullToRefresh(() => Promise.all([query.refetch(), onRefresh?.()]));
  const rows = query.data && (items ?? (query.data as Item[]));

  // A filter can remove every loaded row, and an empty list never reports reaching its end.
  const isSkippingPage = rows?.length === 0 && query.hasNextPage;
  useEffect(() => {
    if (isSkippingPage && !query.error) query.loadNextPage();
  }, [isSkippingPage, query]);

  return (
    <View className="flex-1">
      {hasBanner && rows && (
        <StaleDataBanner
          error={query.isFetchNextPageError ? null : query.error}
          offlineMessage={offlineMessage}
          onRetry={() => void query.refetch()}
        />
      )}
      <FlashList
        data={rows}
        keyExtractor={(item) => item.id}
        renderItem={(info) => (
          <View className={isPadded ? 'px-4' : ''} style={{ paddingTop: gap }}>
            {renderItem?.(info)}
          </View>
        )}
        ListHeaderComponent={<>{header}</>}
        ListEmptyComponent={
          <QueryState
            query={{ ...query, data: isSkippingPage ? undefined : rows }}
            skeleton={skeleton}
            empty={empty}
            hasBanner={false}
          >
            {() => null}
          </QueryState>
        }
        ListFooterComponent={
          <View style={{ paddingBottom: bottom + 16 }}>
            {!isSkippingPage && <PagedListFooter query={query} />}
            {footer}
          </View>
        }
        // Lets the empty and error states centre themselves in the space under the header.
        contentContainerStyle={rows?.length ? undefined : { flexGrow: 1 }}
        // The default anchors the first visible row, which hides rows that a refresh prepends.
        maintainVisibleContentPosition={{ disabled: true }}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        onEndReached={query.isFetchNextPageError ? undefined : query.loadNextPage}
        onEndReachedThreshold={1}
        onScroll={onScroll}
        {...pullToRefresh}
        {...listProps}
      />
    </View>
  );
}
