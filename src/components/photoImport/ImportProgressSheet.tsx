import { formatCount, formatQuantity } from '@wayleaf/domain';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Banner, Button, IconDisc, ProgressBar, Sheet, Text } from '@/components/ui';
import type { ImportRun } from '@/hooks/photoImport/useStartImport';
import { getErrorText } from '@/services/common/errors';

/** The part of the bar that reading fills; the rest stands for the requests that follow. */
const READING_SHARE = 0.9;

function RunProgress({ readCount, totalCount }: ImportRun): ReactElement {
  const isReading = readCount < totalCount;
  return (
    <>
      <View className="flex-row items-center gap-3">
        <IconDisc icon={isReading ? 'images-outline' : 'map-outline'} />
        <View className="flex-1">
          <Text variant="headline">
            {isReading ? 'Reading dates and places' : 'Finding the cities'}
          </Text>
          <Text variant="secondary" tone="muted">
            {formatCount(readCount)} of {formatQuantity(totalCount, 'photo')}
          </Text>
        </View>
      </View>
      <ProgressBar label="Import progress" progress={(READING_SHARE * readCount) / totalCount} />
    </>
  );
}

/** Open while `run` is not null. Closing it cancels the import and keeps the selection. */
export function ImportProgressSheet({ run }: { run: ImportRun | null }): ReactElement {
  return (
    <Sheet isOpen={run !== null} onClose={() => run?.cancel()} title="Building your trips">
      {run?.error ? (
        <>
          <Banner
            title={getErrorText(run.error)}
            message="Your photos are still selected."
            icon="alert-circle-outline"
          />
          <Button label="Retry" onPress={run.retry} />
        </>
      ) : (
        run && <RunProgress {...run} />
      )}
      <Button label="Cancel" variant="neutral" onPress={() => run?.cancel()} />
    </Sheet>
  );
}
