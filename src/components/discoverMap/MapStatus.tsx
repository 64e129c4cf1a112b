import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Icon, Spinner, Text, Touchable } from '@/components/ui';
import { FLOATING_SHADOW } from '@/constants/theme';
import type { MapArea } from '@/hooks/discoverMap/useMapArea';
import type { MapInsights } from '@/hooks/discoverMap/useMapInsights';

interface MapStatusProps {
  area: MapArea;
  results: MapInsights;
}

function StatusPill({ text, isBusy = false }: { text: string; isBusy?: boolean }): ReactElement {
  return (
    <View
      aria-live="polite"
      pointerEvents="none"
      className="mx-4 min-h-9 flex-row items-center gap-2 self-center rounded-full bg-surface px-4"
      style={FLOATING_SHADOW}
    >
      {isBusy && <Spinner />}
      <Text variant="label" tone="body" className="shrink">
        {text}
      </Text>
    </View>
  );
}

/** The pill under the filters: "Search here", progress, or a note that results were left out. */
export function MapStatus({ area, results }: MapStatusProps): ReactElement | null {
  if (area.hasMoved) {
    return (
      <Touchable
        aria-label="Search here"
        className="min-h-11 flex-row items-center gap-2 self-center rounded-full bg-primary px-4"
        style={FLOATING_SHADOW}
        onPress={() => area.searchVisibleRegion()}
      >
        <Icon name="refresh" size={18} tone="onPrimary" />
        <Text variant="label" tone="onPrimary">
          Search here
        </Text>
      </Touchable>
    );
  }
  if (!area.isInitialAreaResolved) return <StatusPill text="Finding your location…" isBusy />;
  if (results.isLoading) return <StatusPill text="Finding insights…" isBusy />;
  return results.isTruncated ? <StatusPill text="Top picks. Zoom in for more." /> : null;
}
