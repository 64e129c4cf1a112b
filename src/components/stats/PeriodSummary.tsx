import { getWorldSharePercent, listCountryCodes, type PeriodStats } from '@wayleaf/domain';
import { useMemo, type ReactElement } from 'react';
import { View } from 'react-native';

import { WorldOverview } from '@/components/geo/WorldOverview';
import { StatTile, Text } from '@/components/ui';
import { useDistanceUnit } from '@/hooks/accounts/useDistanceUnit';

import { getStatFigure, type StatMetric } from './statMetrics';

interface PeriodSummaryProps {
  stats: PeriodStats;
  year: string | null;
  /** The total that the heading states. */
  metric: StatMetric;
  hasMap: boolean;
}

export function PeriodSummary({ stats, year, metric, hasMap }: PeriodSummaryProps): ReactElement {
  const { distanceUnit } = useDistanceUnit();
  const countryCodes = useMemo(() => listCountryCodes(stats), [stats]);
  const total = getStatFigure(stats.totals, metric, distanceUnit);
  const days = getStatFigure(stats.totals, 'dayCount', distanceUnit);
  const distance = getStatFigure(stats.totals, 'distanceKm', distanceUnit);
  return (
    <View className="gap-3 px-4 py-3">
      <Text role="heading" variant="hero">
        {`${total.value} ${total.label}${year ? ` in ${year}` : ''}`}
      </Text>
      {hasMap && (
        <View className="overflow-hidden rounded-2xl bg-map-overview py-1.5">
          <WorldOverview countryCodes={countryCodes} cities={stats.cities} />
        </View>
      )}
      <View className="flex-row gap-2">
        <StatTile value={days.value} label={days.label} />
        <StatTile value={distance.value} label={`${distance.label} traveled`} />
        <StatTile value={`${getWorldSharePercent(countryCodes)}%`} label="of the world" />
      </View>
    </View>
  );
}
