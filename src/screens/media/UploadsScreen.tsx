import { FlashList } from '@shopify/flash-list';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { UploadRow } from '@/components/media/UploadRow';
import { describeUploadStatus } from '@/components/media/uploadStatus';
import { UploadStatusCard } from '@/components/media/UploadStatusCard';
import {
  Button,
  Card,
  ConfirmDialog,
  Divider,
  EmptyState,
  Screen,
  ScreenHeader,
  SwitchRow,
} from '@/components/ui';
import {
  useRemoveUploads,
  useRetryUploads,
  useUploadEntries,
  useUploadSummary,
} from '@/hooks/media/useUploadQueue';
import { useWifiOnlyUploads } from '@/hooks/media/useWifiOnlyUploads';
import type { ScreenProps } from '@/navigation/types';
import type { UploadEntry } from '@/store/uploadQueueSlice';

const LIST_PADDING = 16;

function UploadControls(): ReactElement {
  const summary = useUploadSummary();
  const status = describeUploadStatus(summary);
  const retryUploads = useRetryUploads();
  const { isWifiOnly, setIsWifiOnly } = useWifiOnlyUploads();
  return (
    <View className="gap-3 pb-2">
      {status && <UploadStatusCard status={status} />}
      <Card isPadded={false} className="px-3.5 py-1">
        <SwitchRow
          icon="wifi"
          label="Upload on Wi-Fi only"
          description="Keeps trip photos off mobile data"
          value={isWifiOnly}
          onValueChange={setIsWifiOnly}
        />
      </Card>
      {summary.failedCount > 0 && (
        <Button label="Retry all" icon="refresh" size="medium" onPress={() => retryUploads()} />
      )}
    </View>
  );
}

export function UploadsScreen({ navigation }: ScreenProps<'Uploads'>): ReactElement {
  const entries = useUploadEntries();
  const removeUploads = useRemoveUploads();
  const [entryToRemove, setEntryToRemove] = useState<UploadEntry | null>(null);
  const { bottom: bottomInset } = useSafeAreaInsets();

  function confirmRemoval(): void {
    if (entryToRemove) removeUploads([entryToRemove.photoId]);
    setEntryToRemove(null);
  }

  return (
    <Screen>
      <ScreenHeader title="Uploads" />
      <FlashList
        data={entries}
        keyExtractor={({ mediaId }) => mediaId}
        renderItem={({ item }) => <UploadRow entry={item} onRemove={setEntryToRemove} />}
        ItemSeparatorComponent={Divider}
        ListHeaderComponent={UploadControls}
        ListEmptyComponent={
          <EmptyState
            icon="cloud-done"
            title="Nothing to upload"
            message="Photos upload here after you save a trip, while you keep using Wayleaf."
            action={{ label: 'Import photos', onPress: () => navigation.navigate('ImportPhotos') }}
          />
        }
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={{ padding: LIST_PADDING, paddingBottom: LIST_PADDING + bottomInset }}
      />
      <ConfirmDialog
        isOpen={entryToRemove !== null}
        title="Stop uploading this photo?"
        message="Its date and place stay in the trip, without the picture. Import it again to finish the upload."
        confirmLabel="Stop uploading"
        isDestructive
        onConfirm={confirmRemoval}
        onClose={() => setEntryToRemove(null)}
      />
    </Screen>
  );
}
