import type { Photo } from '@wayleaf/domain';
import { useState, type ReactElement } from 'react';
import { ScrollView, View } from 'react-native';

import { Banner, Button, Sheet, Text } from '@/components/ui';
import { useRetryUploads } from '@/hooks/media/useUploadQueue';
import { usePhotoUpload } from '@/hooks/trips/usePhotoUpload';

import { CaptionForm } from './CaptionForm';
import { formatPhotoFacts } from './photoText';

/** The caption, place, time and upload state under a photo in the viewer. */
export function PhotoDetails({ photo, isOwner }: { photo: Photo; isOwner: boolean }): ReactElement {
  const [isEditing, setIsEditing] = useState(false);
  const [hasSheetOpened, setHasSheetOpened] = useState(false);
  const { hasFailed, canRetry } = usePhotoUpload(photo);
  const retryUploads = useRetryUploads();

  function stopEditing(): void {
    setIsEditing(false);
    setHasSheetOpened(false);
  }

  return (
    <View className="gap-1 px-4 pt-3">
      {hasFailed && (
        <Banner
          accent="danger"
          icon="cloud-offline-outline"
          title="Upload failed"
          message={canRetry ? undefined : 'Import this photo again to finish.'}
          action={
            canRetry ? { label: 'Retry', onPress: () => retryUploads([photo.id]) } : undefined
          }
        />
      )}
      {!!photo.caption && (
        <ScrollView className="max-h-28">
          <Text>{photo.caption}</Text>
        </ScrollView>
      )}
      <View className="min-h-11 flex-row items-center gap-2">
        <Text variant="caption" tone="body" className="flex-1">
          {formatPhotoFacts(photo)}
        </Text>
        {isOwner && (
          <Button
            variant="text"
            size="medium"
            label={photo.caption ? 'Edit caption' : 'Add a caption'}
            onPress={() => setIsEditing(true)}
          />
        )}
      </View>
      <Sheet
        isOpen={isEditing}
        title="Photo caption"
        onOpened={() => setHasSheetOpened(true)}
        onClose={stopEditing}
      >
        <CaptionForm photo={photo} shouldFocus={hasSheetOpened} onSaved={stopEditing} />
      </Sheet>
    </View>
  );
}
