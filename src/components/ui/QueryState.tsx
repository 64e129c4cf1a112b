import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { EmptyState } from './EmptyState';
import { ErrorState } from './ErrorState';
import { ListSkeleton } from './Skeleton';
import { StaleDataBanner } from './StaleDataBanner';

export interface QueryLike<Data> {
  /** Undefined until the first result; null for a missing document. */
  data: Data | undefined;
  error: unknown;
  refetch: () => unknown;
}

export interface QueryStateOptions {
  skeleton?: ReactNode;
  empty?: ReactNode;
  /** False for a secondary section, so that a screen shows one banner. */
  hasBanner?: boolean;
  offlineMessage?: string;
}

interface QueryStateProps<Data> extends QueryStateOptions {
  query: QueryLike<Data>;
  isEmpty?: (data: NonNullable<Data>) => boolean;
  children: (data: NonNullable<Data>) => ReactNode;
}

const DEFAULT_EMPTY = (
  <EmptyState
    icon="leaf-outline"
    title="Nothing here"
    message="It may have been removed or made private."
  />
);

const isEmptyArray = (data: unknown): boolean => Array.isArray(data) && data.length === 0;

/** Renders the loading, error, offline, empty or content state of `query`. */
export function QueryState<Data>({
  query: { data, error, refetch },
  skeleton = <ListSkeleton />,
  empty = DEFAULT_EMPTY,
  isEmpty = isEmptyArray,
  hasBanner = true,
  offlineMessage,
  children,
}: QueryStateProps<Data>): ReactElement {
  const retry = (): void => void refetch();
  if (data === undefined) {
    if (error) return <ErrorState error={error} onRetry={retry} />;
    return (
      <View
        accessible
        role="progressbar"
        aria-label="Loading"
        aria-busy
        className="shrink grow overflow-hidden"
      >
        {skeleton}
      </View>
    );
  }
  return (
    <>
      {hasBanner && (
        <StaleDataBanner error={error} onRetry={retry} offlineMessage={offlineMessage} />
      )}
      {data === null || isEmpty(data) ? empty : children(data)}
    </>
  );
}
