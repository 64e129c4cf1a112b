import type { ReactElement } from 'react';
import { View } from 'react-native';

import { StaleDataBanner } from '@/components/ui';
import type { MapInsights } from '@/hooks/discoverMap/useMapInsights';

export function MapErrorBanner({ results }: { results: MapInsights }): ReactElement {
  const hasPins = results.insights.length > 0;
  return (
    <View pointerEvents="box-none" className="mx-4 overflow-hidden rounded-xl">
      <StaleDataBanner
        error={results.error}
        onRetry={results.retry}
        errorTitle={hasPins ? undefined : "The pins didn't load."}
        offlineMessage={hasPins ? 'Showing pins you saw before.' : 'Pins load when you reconnect.'}
      />
    </View>
  );
}
