import {
  BYTES_PER_MEGABYTE,
  INSIGHT_MEDIA_MAX_COUNT,
  PHOTO_MAX_BYTES,
  VIDEO_MAX_BYTES,
  VIDEO_MAX_SECONDS,
  type DraftMedia,
} from '@wayleaf/domain';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import {
  ActionSheet,
  FieldError,
  Icon,
  Spinner,
  Text,
  Touchable,
  type SheetAction,
} from '@/components/ui';
import type { DraftMediaEditor } from '@/hooks/compose/useDraftMedia';

import { MediaTile } from './MediaTile';

const LIMITS_TEXT =
  `Photos up to ${PHOTO_MAX_BYTES / BYTES_PER_MEGABYTE} MB, videos up to ${VIDEO_MAX_SECONDS} ` +
  `seconds and ${VIDEO_MAX_BYTES / BYTES_PER_MEGABYTE} MB. Their location data is removed.`;

export function MediaField({ editor }: { editor: DraftMediaEditor }): ReactElement {
  const { media, uploads, isAdding, addItems, uploadItem, removeItem, moveItemToFront } = editor;
  const [selectedMediaId, setSelectedMediaId] = useState<string | null>(null);
  const selectedItem = media.find(({ mediaId }) => mediaId === selectedMediaId);
  const uploadErrorText = media.map(({ mediaId }) => uploads[mediaId]?.errorText).find(Boolean);

  function listActions(item: DraftMedia): SheetAction[] {
    const coverActions: SheetAction[] = [
      { label: 'Use as cover', icon: 'image-outline', onPress: () => moveItemToFront(item) },
    ];
    return [
      ...(item === media[0] ? [] : coverActions),
      {
        label: 'Remove',
        icon: 'trash-outline',
        isDestructive: true,
        onPress: () => removeItem(item),
      },
    ];
  }

  return (
    <View className="gap-1.5">
      <View className="flex-row flex-wrap items-center gap-2">
        {media.map((item, index) => (
          <MediaTile
            key={item.mediaId}
            item={item}
            name={`${item.type} ${index + 1}`}
            upload={uploads[item.mediaId]}
            onPress={() => setSelectedMediaId(item.mediaId)}
            onRetry={() => void uploadItem(item)}
            onRemove={() => removeItem(item)}
          />
        ))}
        {media.length < INSIGHT_MEDIA_MAX_COUNT && (
          <Touchable
            aria-label="Add photos or videos"
            disabled={isAdding}
            className="h-20 w-20 items-center justify-center gap-0.5 rounded-xl border border-dashed border-primary-outline bg-primary-wash"
            onPress={() => addItems()}
          >
            {isAdding ? <Spinner /> : <Icon name="add" size={26} tone="primary" />}
            <Text variant="badge" tone="primary">
              {`${media.length} of ${INSIGHT_MEDIA_MAX_COUNT}`}
            </Text>
          </Touchable>
        )}
        {media.length === 0 && (
          <View className="flex-1 gap-0.5 pl-1">
            <Text variant="label">Add photos or videos</Text>
            <Text variant="caption" tone="muted">
              {LIMITS_TEXT}
            </Text>
          </View>
        )}
      </View>
      <FieldError message={uploadErrorText} />
      <ActionSheet
        isOpen={!!selectedItem}
        onClose={() => setSelectedMediaId(null)}
        title={selectedItem?.type === 'video' ? 'Video' : 'Photo'}
        actions={selectedItem ? listActions(selectedItem) : []}
      />
    </View>
  );
}
