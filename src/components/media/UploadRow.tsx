import type { ReactElement } from 'react';
import { View } from 'react-native';

import { IconButton, ProgressBar, Text } from '@/components/ui';
import { useAppSelector } from '@/hooks/common/useAppStore';
import { useRetryUploads } from '@/hooks/media/useUploadQueue';
import type { UploadEntry } from '@/store/uploadQueueSlice';

import { MediaImage } from './MediaImage';

interface UploadRowProps {
  entry: UploadEntry;
  onRemove: (entry: UploadEntry) => void;
}

export function UploadRow({ entry, onRemove }: UploadRowProps): ReactElement {
  const { photoId, mediaId, name, errorText } = entry;
  const progress = useAppSelector(({ uploadQueue }) => uploadQueue.progressByMediaId[mediaId]);
  const retryUploads = useRetryUploads();
  return (
    <View className="flex-row items-center gap-3 py-2">
      <MediaImage mediaId={mediaId} variant="thumbnail" className="h-14 w-14 rounded-xl" />
      <View className="flex-1 gap-1">
        <Text weight="semibold" numberOfLines={1} ellipsizeMode="middle">
          {name}
        </Text>
        {errorText || progress === undefined ? (
          <Text variant="caption" tone={errorText ? 'danger' : 'muted'}>
            {errorText ?? 'Waiting'}
          </Text>
        ) : (
          <ProgressBar progress={progress} label={`Uploading ${name}`} className="my-1.5" />
        )}
      </View>
      {!!errorText && (
        <View className="flex-row">
          <IconButton
            icon="refresh"
            tone="primary"
            label={`Retry ${name}`}
            onPress={() => retryUploads([photoId])}
          />
          <IconButton
            icon="close"
            tone="muted"
            label={`Stop uploading ${name}`}
            onPress={() => onRemove(entry)}
          />
        </View>
      )}
    </View>
  );
}
