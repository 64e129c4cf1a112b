import type { FlashListProps } from '@shopify/flash-list';
import type { InsightMedia } from '@wayleaf/domain';
import { useMemo, useState } from 'react';

const VIEWABILITY_CONFIG = { itemVisiblePercentThreshold: 60, minimumViewTime: 100 };

type ViewabilityProps<Row> = Pick<
  FlashListProps<Row>,
  'viewabilityConfig' | 'onViewableItemsChanged'
>;

interface Autoplay<Row> {
  /** The one row whose video may play. */
  playingId: string | null;
  viewabilityProps: ViewabilityProps<Row>;
}

const isVideo = (media?: InsightMedia): boolean => media?.type === 'video';

/** Chooses among the rows that are at least 60% visible; a row that opens on a video comes first. */
export function useAutoplay<Row extends { id: string }>(
  rows: readonly Row[] | undefined,
  getMedia: (row: Row) => readonly InsightMedia[],
): Autoplay<Row> {
  // Indexes, not ids: the list reports nothing when a refresh replaces the rows in view.
  const [visibleIndexes, setVisibleIndexes] = useState<number[]>([]);
  const viewabilityProps = useMemo<ViewabilityProps<Row>>(
    () => ({
      viewabilityConfig: VIEWABILITY_CONFIG,
      onViewableItemsChanged: ({ viewableItems }) =>
        setVisibleIndexes(viewableItems.flatMap(({ index }) => index ?? [])),
    }),
    [],
  );
  const visibleRows = visibleIndexes.flatMap((index): Row[] => rows?.slice(index, index + 1) ?? []);
  const playingRow =
    visibleRows.find((row) => isVideo(getMedia(row)[0])) ??
    visibleRows.find((row) => getMedia(row).some(isVideo));
  return { playingId: playingRow?.id ?? null, viewabilityProps };
}
