import { formatQuantity } from '@wayleaf/domain';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Chip, ChipRow, SegmentedControl, showToast, SwitchRow, Text } from '@/components/ui';

import { PeriodChips } from './PeriodChips';
import type { PosterFormat } from './poster/posterContent';
import { STAT_METRICS, type StatMetric } from './statMetrics';

const FORMATS = [
  { value: 'square', label: 'Square' },
  { value: 'story', label: 'Story' },
] as const;

export interface ShareSettings {
  format: PosterFormat;
  year: string | null;
  metrics: StatMetric[];
  includesPrivateTrips: boolean;
}

interface ShareOptionsProps {
  settings: ShareSettings;
  onChange: (settings: ShareSettings) => void;
  years: string[];
  /** The private trips of the selected period. */
  privateTripCount: number;
}

function describePrivateTrips(tripCount: number, isIncluded: boolean): string | undefined {
  if (tripCount <= 0) return undefined;
  const trips = formatQuantity(tripCount, 'private trip');
  return isIncluded
    ? `Anyone who gets this image sees the places and numbers of ${trips}.`
    : `These numbers are lower because they leave out ${trips}.`;
}

export function ShareOptions(props: ShareOptionsProps): ReactElement {
  const { settings, onChange, years, privateTripCount } = props;
  const { format, year, metrics, includesPrivateTrips } = settings;
  const updateSettings = (changes: Partial<ShareSettings>): void =>
    onChange({ ...settings, ...changes });

  function toggleMetric(metric: StatMetric): void {
    const otherMetrics = metrics.filter((other) => other !== metric);
    if (!metrics.includes(metric)) updateSettings({ metrics: [...metrics, metric] });
    else if (otherMetrics.length > 0) updateSettings({ metrics: otherMetrics });
    else showToast('Keep at least one stat on the image');
  }

  return (
    <>
      <SwitchRow
        label="Include private trips"
        description={describePrivateTrips(privateTripCount, includesPrivateTrips)}
        value={includesPrivateTrips}
        onValueChange={(value) => updateSettings({ includesPrivateTrips: value })}
      />
      <View className="gap-1">
        <Text role="heading" variant="label">
          Show
        </Text>
        <ChipRow isWrapping>
          {STAT_METRICS.map(({ metric, name }) => (
            <Chip
              key={metric}
              role="checkbox"
              label={name}
              icon={metrics.includes(metric) ? 'checkmark' : 'add'}
              isSelected={metrics.includes(metric)}
              onPress={() => toggleMetric(metric)}
            />
          ))}
        </ChipRow>
      </View>
      {years.length > 0 && (
        <View className="gap-1">
          <Text role="heading" variant="label">
            Period
          </Text>
          <PeriodChips
            years={years}
            year={year}
            onChange={(value) => updateSettings({ year: value })}
            className="-mx-4"
          />
        </View>
      )}
      <View className="gap-2">
        <Text role="heading" variant="label">
          Format
        </Text>
        <SegmentedControl
          options={FORMATS}
          value={format}
          onChange={(value) => updateSettings({ format: value })}
        />
      </View>
    </>
  );
}
