import { formatVideoDuration, type DraftMedia } from '@wayleaf/domain';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { LocalMediaImage } from '@/components/media/LocalMediaImage';
import { MediaImage } from '@/components/media/MediaImage';
import { Icon, MediaBadge, ProgressBar, Text, Touchable } from '@/components/ui';
import type { MediaUploadState } from '@/hooks/media/useMediaUploads';

interface MediaTileProps {
  item: DraftMedia;
  /** Such as "photo 2". */
  name: string;
  upload: MediaUploadState | undefined;
  onPress: () => void;
  onRetry: () => void;
  onRemove: () => void;
}

function StatusBadge({ item }: Pick<MediaTileProps, 'item'>): ReactElement | null {
  if (!item.isUploaded) return <MediaBadge label="Waiting" />;
  if (item.type === 'photo') return null;
  const label = item.durationSeconds ? formatVideoDuration(item.durationSeconds) : 'Video';
  return <MediaBadge icon="videocam" label={label} />;
}

export function MediaTile({
  item,
  name,
  upload,
  onPress,
  onRetry,
  onRemove,
}: MediaTileProps): ReactElement {
  const isFailed = upload?.status === 'failed';
  return (
    <View className="h-20 w-20 overflow-hidden rounded-xl">
      <Touchable
        aria-label={isFailed ? `Retry ${name}` : `Options for ${name}`}
        className="flex-1"
        onPress={isFailed ? onRetry : onPress}
      >
        {item.file ? (
          <LocalMediaImage file={item.file} className="flex-1" />
        ) : (
          <MediaImage mediaId={item.mediaId} variant="thumbnail" className="flex-1" />
        )}
        {isFailed && (
          <View className="absolute inset-0 items-center justify-end gap-0.5 bg-scrim pb-3">
            <Icon name="refresh" size={22} tone="onMedia" />
            <Text variant="badge" tone="onMedia">
              Retry
            </Text>
          </View>
        )}
      </Touchable>
      <View pointerEvents="none" className="absolute inset-x-1.5 bottom-1.5">
        {upload?.status === 'uploading' ? (
          <ProgressBar progress={upload.progress} label={`Uploading ${name}`} />
        ) : (
          !isFailed && <StatusBadge item={item} />
        )}
      </View>
      <Touchable
        aria-label={`Remove ${name}`}
        className="absolute right-0 top-0 h-11 w-11 items-end p-1.5"
        onPress={() => onRemove()}
      >
        <View className="h-6 w-6 items-center justify-center rounded-full bg-scrim">
          <Icon name="close" size={15} tone="onMedia" />
        </View>
      </Touchable>
    </View>
  );
}
