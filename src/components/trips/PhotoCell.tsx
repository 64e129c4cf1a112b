import type { MediaVariant, Photo } from '@wayleaf/domain';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { MediaImage } from '@/components/media/MediaImage';
import { Artwork, Badge, Icon, SelectionMark, Touchable } from '@/components/ui';
import { usePhotoUpload } from '@/hooks/trips/usePhotoUpload';

import { getPhotoLabel } from './photoText';

export interface PhotoCellProps {
  photo: Photo;
  variant: MediaVariant;
  /** Undefined outside selection mode. */
  isSelected?: boolean;
  onPress: () => void;
  onLongPress?: () => void;
}

/** A photo that fills its cell in a PhotoGridRow. */
export function PhotoCell({
  photo,
  variant,
  isSelected,
  ...handlers
}: PhotoCellProps): ReactElement {
  const { hasFailed } = usePhotoUpload(photo);
  const isSelectable = isSelected !== undefined;
  return (
    <Touchable
      role={isSelectable ? 'checkbox' : 'button'}
      aria-checked={isSelected}
      aria-label={`${getPhotoLabel(photo)}${hasFailed ? ', upload failed' : ''}`}
      className="flex-1 bg-primary-tint"
      {...handlers}
    >
      <MediaImage
        mediaId={photo.mediaId}
        variant={variant}
        className={`absolute ${isSelected ? 'inset-2 rounded-xl' : 'inset-0'}`}
        fallback={
          <Artwork
            seed={photo.id}
            countryCode={photo.countryCode ?? undefined}
            className="h-full w-full"
          />
        }
      />
      {isSelectable && (
        <View className="absolute right-1.5 top-1.5 rounded-full bg-surface p-px">
          <SelectionMark isSelected={isSelected} />
        </View>
      )}
      <View className="absolute inset-x-1.5 bottom-1.5 flex-row">
        {hasFailed && <Badge label="Failed" icon="cloud-offline" accent="danger" />}
        {!hasFailed && !!photo.caption && (
          <View className="rounded-full bg-scrim p-1.5">
            <Icon name="chatbox-ellipses" size={12} tone="onMedia" />
          </View>
        )}
      </View>
    </Touchable>
  );
}
