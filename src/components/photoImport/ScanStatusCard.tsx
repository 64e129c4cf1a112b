import { formatCount, formatQuantity } from '@wayleaf/domain';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Banner, Button, Card, ProgressBar, Skeleton, Text } from '@/components/ui';
import type { LibraryScan } from '@/hooks/photoImport/useLibraryScan';
import { getErrorText } from '@/services/common/errors';

function getControls({ status, stopScan, resumeScan, restartScan }: LibraryScan) {
  if (status === 'scanning') return { title: 'Searching…', label: 'Stop', onPress: stopScan };
  if (status === 'complete')
    return { title: 'Search finished', label: 'Search again', onPress: restartScan };
  return { title: 'Search stopped', label: 'Resume', onPress: resumeScan };
}

export function ScanStatusCard({ scan }: { scan: LibraryScan }): ReactElement {
  const { title, label, onPress } = getControls(scan);
  const { scannedCount, totalCount, journeys, error } = scan;
  return (
    <View className="gap-3 p-4 pb-3">
      <Card className="gap-3">
        <View className="flex-row items-center gap-3">
          <View className="flex-1">
            <Text variant="headline">{title}</Text>
            <Text variant="secondary" tone="muted">
              {formatCount(scannedCount)} of {formatQuantity(totalCount, 'photo')}
            </Text>
          </View>
          <Button label={label} variant="tinted" size="medium" onPress={onPress} />
        </View>
        <ProgressBar
          label="Search progress"
          progress={totalCount > 0 ? scannedCount / totalCount : 1}
        />
      </Card>
      {error && <Banner icon="alert-circle-outline" message={getErrorText(error)} />}
      {scan.status === 'scanning' && journeys.length === 0 && (
        <Skeleton shape="card" className="h-40 w-full" />
      )}
      {journeys.length > 0 && (
        <Text variant="section" role="heading" className="mt-1">
          {formatQuantity(journeys.length, 'trip')} to review
        </Text>
      )}
    </View>
  );
}
